import { NativeModules } from 'react-native';
import type { OnnxRuntime } from '../../domain/embedding/onnx-runtime';
import { loadAssetFile, readAssetText } from './device-assets';

export const deviceOnnxRuntime: OnnxRuntime = {
  async loadModel(name) {
    // The package throws while it is evaluated if its native module is missing, and Metro makes that fatal.
    if (!NativeModules.Onnxruntime) throw new Error('NativeModules.Onnxruntime is not linked');
    const { InferenceSession, Tensor } = await import('onnxruntime-react-native');
    // The library strips "file://" but does not decode percent escapes.
    const modelPath = decodeURIComponent((await loadAssetFile(name)).uri);
    // Each run is too small to gain from a thread pool.
    return { session: await InferenceSession.create(modelPath, { intraOpNumThreads: 1 }), Tensor };
  },
  readVocabulary: () => readAssetText('vocabulary'),
};
