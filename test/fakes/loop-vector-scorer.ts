import type { VectorScorer } from '../../src/domain/search/vector-scorer';

/** onnxruntime-node settles through setImmediate, which fake timers hold; this scorer needs no timer. */
export function createLoopVectorScorer(): VectorScorer {
  return {
    async computeDotProducts(matrix, query) {
      const dotProducts = new Float32Array(matrix.length / query.length);
      for (let row = 0; row < dotProducts.length; row++) {
        let sum = 0;
        for (let column = 0; column < query.length; column++) {
          sum += matrix[row * query.length + column] * query[column];
        }
        dotProducts[row] = sum;
      }
      return dotProducts;
    },
  };
}
