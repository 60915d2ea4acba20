import type { Embedder, TokenizedText } from './embedder';
import { memoizeBounded } from './memoize-bounded';
import { createModelLoader } from './model-loader';
import type { OnnxRuntime } from './onnx-runtime';
import { getFloatOutput } from './onnx-tensors';
import { createHashBytes, HASH_BYTE_COUNT } from './term-hash';

const MODEL_NAME = 'glove-ridge-384-r1';

export function createOnnxEmbedder(runtime: OnnxRuntime): Embedder {
  const loadEncoder = createModelLoader(async () => {
    const [model, vocabulary] = await Promise.all([runtime.loadModel('encoder'), runtime.readVocabulary()]);
    const rowByTerm = new Map(vocabulary.split('\n').map((term, row) => [term, row]));
    const getFeatures = memoizeBounded((term) => {
      const row = rowByTerm.get(term);
      const prefix = row === undefined ? term.slice(0, 5) : term;
      return { row: row ?? rowByTerm.size, hashBytes: createHashBytes(term, prefix) };
    }, 50_000);
    return { ...model, getFeatures };
  });

  async function embedText({ terms }: TokenizedText): Promise<Float32Array> {
    const { session, Tensor, getFeatures } = await loadEncoder();
    const counts = new Map<string, number>();
    for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
    if (counts.size === 0) return new Float32Array(384);
    const rows = new Int32Array(counts.size);
    const hashBytes = new Uint8Array(counts.size * HASH_BYTE_COUNT);
    [...counts.keys()].forEach((term, index) => {
      const features = getFeatures(term);
      rows[index] = features.row;
      hashBytes.set(features.hashBytes, index * HASH_BYTE_COUNT);
    });
    const outputs = await session.run({
      term_rows: new Tensor(rows),
      term_counts: new Tensor(Float32Array.from(counts.values())),
      hash_bytes: new Tensor('uint8', hashBytes, [counts.size, HASH_BYTE_COUNT]),
    });
    return getFloatOutput(outputs, 'embedding');
  }

  return {
    modelName: MODEL_NAME,
    async load() {
      await loadEncoder();
    },
    async embedChunks(chunks) {
      const embeddings: Float32Array[] = [];
      for (const chunk of chunks) embeddings.push(await embedText(chunk));
      return embeddings;
    },
    embedQuery: embedText,
  };
}
