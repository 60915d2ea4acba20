import type { ModelAssetName, OnnxRuntime } from '../../src/domain/embedding/onnx-runtime';
import { importVendorModule } from './vendor-module';

export function createBrowserOnnxRuntime(
  fetchAsset: (name: ModelAssetName | 'vocabulary') => Promise<Blob>,
): OnnxRuntime {
  return {
    async loadModel(name) {
      const [{ InferenceSession, Tensor, env }, model] = await Promise.all([
        importVendorModule<typeof import('onnxruntime-web')>('ort.wasm.bundle.min.mjs'),
        fetchAsset(name),
      ]);
      // Threads need cross-origin isolation, which Metro's server does not set up.
      env.wasm.numThreads = 1;
      return { session: await InferenceSession.create(await model.arrayBuffer()), Tensor };
    },
    readVocabulary: async () => (await fetchAsset('vocabulary')).text(),
  };
}
