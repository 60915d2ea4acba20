import { EMBEDDING_DIMENSION } from '../../src/domain/embedding/embedder';
import { createOnnxEmbedder } from '../../src/domain/embedding/onnx-embedder';
import type { OnnxRuntime } from '../../src/domain/embedding/onnx-runtime';
import { EMBEDDING_TEST_VECTOR } from '../../src/domain/embedding/test-vector';
import { tokenizeText } from '../../src/domain/embedding/tokenizer';
import { createOnnxVectorScorer } from '../../src/domain/search/vector-scorer';
import type { ContractCase } from './contract';

export const ONNX_RUNTIME_CONTRACT: ContractCase<OnnxRuntime>[] = [
  {
    name: "reproduces the model's test vector",
    async run(runtime) {
      const { queryText, leadingValues, tolerance } = EMBEDDING_TEST_VECTOR;
      const vector = await createOnnxEmbedder(runtime).embedQuery(tokenizeText(queryText));
      return leadingValues.every((value, index) => Math.abs(vector[index] - value) <= tolerance);
    },
    expected: true,
  },
  {
    name: 'computes the dot product of each row',
    async run(runtime) {
      const matrix = new Float32Array(2 * EMBEDDING_DIMENSION).fill(1).fill(-2, EMBEDDING_DIMENSION);
      const query = new Float32Array(EMBEDDING_DIMENSION).fill(0.5);
      return [...(await createOnnxVectorScorer(runtime).computeDotProducts(matrix, query))];
    },
    expected: [192, -384],
  },
];
