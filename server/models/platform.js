import { Refusal } from '#core/refusal.js';

export const modelUnavailable = (message) =>
  new Refusal('model_unavailable', message, { status: 503 });

/** Refuses where onnxruntime-node has no binary, before any model is fetched in vain. */
export function requireRuntime({ platform, arch } = process) {
  if (platform !== 'darwin' || arch === 'arm64') return;
  throw modelUnavailable(
    'ONNX Runtime has no build for Intel Macs. Use Linux, or Apple Silicon with an arm64 Node.',
  );
}
