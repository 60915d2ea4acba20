import type { InferenceSession, TensorConstructor } from 'onnxruntime-common';

export type ModelAssetName = 'encoder' | 'scorer';

interface OnnxModel {
  session: InferenceSession;
  Tensor: TensorConstructor;
}

/** Loads the platform's ONNX Runtime package and the bundled model files on first use. */
export interface OnnxRuntime {
  loadModel(name: ModelAssetName): Promise<OnnxModel>;
  readVocabulary(): Promise<string>;
}
