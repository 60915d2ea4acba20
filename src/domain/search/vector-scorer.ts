import { EMBEDDING_DIMENSION } from '../embedding/embedder';
import { createModelLoader } from '../embedding/model-loader';
import type { OnnxRuntime } from '../embedding/onnx-runtime';
import { getFloatOutput } from '../embedding/onnx-tensors';

export interface VectorScorer {
  /**
   * Returns the dot product of `query` with each row of the row-major `matrix`. The runtime reads `matrix`
   * in place, on another thread, so it must not change before the promise settles.
   */
  computeDotProducts(matrix: Float32Array, query: Float32Array): Promise<Float32Array>;
}

/** onnxruntime-react-native ignores `byteOffset` and reads a tensor from the start of its ArrayBuffer. */
function copyIfOffset(values: Float32Array): Float32Array {
  return values.byteOffset === 0 ? values : values.slice();
}

export function createOnnxVectorScorer(runtime: OnnxRuntime): VectorScorer {
  const loadScorer = createModelLoader(() => runtime.loadModel('scorer'));
  return {
    async computeDotProducts(matrix, query) {
      if (matrix.length === 0) return new Float32Array(0);
      const { session, Tensor } = await loadScorer();
      const rowCount = matrix.length / EMBEDDING_DIMENSION;
      const outputs = await session.run({
        matrix: new Tensor('float32', copyIfOffset(matrix), [rowCount, EMBEDDING_DIMENSION]),
        query: new Tensor('float32', copyIfOffset(query), [EMBEDDING_DIMENSION, 1]),
      });
      return getFloatOutput(outputs, 'dot_products');
    },
  };
}
