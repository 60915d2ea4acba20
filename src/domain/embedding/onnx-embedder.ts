import { EMBEDDING_DIMENSION, type Embedder, type TokenizedText } from './embedder';
import { createModelLoader } from './model-loader';
import type { OnnxRuntime } from './onnx-runtime';
import { getFloatOutput } from './onnx-tensors';
import { createTermEncoder } from './term-encoder';
import { CODE_BLOCK_COUNT } from './term-hash';

// Raise the revision whenever the model files, the tokenizer or the term hash change.
const MODEL_NAME = 'glove-ridge-384-r2';

export function createOnnxEmbedder(runtime: OnnxRuntime): Embedder {
  const loadEncoder = createModelLoader(async () => {
    const [model, vocabulary] = await Promise.all([runtime.loadModel('encoder'), runtime.readVocabulary()]);
    return { ...model, encodeTerms: createTermEncoder(vocabulary) };
  });

  async function embedText({ terms }: TokenizedText, kind: 'chunk' | 'query'): Promise<Float32Array> {
    const { session, Tensor, encodeTerms } = await loadEncoder();
    if (terms.length === 0) return new Float32Array(EMBEDDING_DIMENSION);
    const { termRows, termCounts, codeRows } = encodeTerms(terms);
    const outputs = await session.run({
      term_rows: new Tensor('int32', termRows, [termRows.length]),
      term_counts: new Tensor('float32', termCounts, [termRows.length]),
      code_rows: new Tensor('int32', codeRows, [termRows.length, CODE_BLOCK_COUNT]),
      is_query: new Tensor('int32', Int32Array.of(kind === 'query' ? 1 : 0), [1]),
    });
    return getFloatOutput(outputs, 'embedding');
  }

  return {
    modelName: MODEL_NAME,
    async load() {
      await loadEncoder();
    },
    // One run for each chunk needs no padding, and makes a vector independent of its batch.
    async embedChunks(chunks) {
      const embeddings: Float32Array[] = [];
      for (const chunk of chunks) embeddings.push(await embedText(chunk, 'chunk'));
      return embeddings;
    },
    embedQuery: (query) => embedText(query, 'query'),
  };
}
