import { AppError } from '../errors/app-error';

/** Returns a function that runs `load` once. A failure becomes `embedding-unavailable`, and the next call retries. */
export function createModelLoader<Model>(load: () => Promise<Model>): () => Promise<Model> {
  let pendingModel: Promise<Model> | null = null;
  return () => {
    pendingModel ??= load().catch((cause: unknown) => {
      pendingModel = null;
      throw new AppError('embedding-unavailable', `Failed to load the ONNX model: ${String(cause)}`, {
        cause,
      });
    });
    return pendingModel;
  };
}
