import type { InferenceSession } from 'onnxruntime-common';

export function getFloatOutput(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) throw new TypeError(`Model output "${name}" is not a float32 tensor`);
  return data;
}
