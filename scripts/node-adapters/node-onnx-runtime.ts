import { readFileSync } from 'node:fs';
import type { OnnxRuntime } from '../../src/domain/embedding/onnx-runtime';

// Relative to the repository root, which is the working directory of every npm script.
const MODEL_DIRECTORY = 'assets/model';

/** Runs on one thread, as on the phone. */
export function createNodeOnnxRuntime(): OnnxRuntime {
  return {
    async loadModel(name) {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads lazily; Jest does not support import()
      const { InferenceSession, Tensor }: typeof import('onnxruntime-node') = require('onnxruntime-node');
      const session = await InferenceSession.create(`${MODEL_DIRECTORY}/${name}.onnx`, {
        intraOpNumThreads: 1,
      });
      return { session, Tensor };
    },
    readVocabulary: async () => readFileSync(`${MODEL_DIRECTORY}/vocabulary.txt`, 'utf8'),
  };
}
