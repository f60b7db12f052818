/** What parts.js derives from the published model. */
export const FILES = {
  // In stages, since the time that the runtime takes to open a graph grows as its size squared.
  front: ['words.onnx', 'timing.onnx', 'melody.onnx', 'features.onnx'],
  layers: 'generator.json',
  weights: 'generator.bin',
  kernels: 'kernels.json',
  back: 'back.onnx',
};
