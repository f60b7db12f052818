import { paddedWidth } from './filters.js';

/** Writes ONNX's `[1, channels, rows]` as a signal, in the memory of `place`. */
export function timeFirst(workspace, { data, dims: [, channels, rows] }, place) {
  const width = paddedWidth(channels);
  const signal = { at: place.at, rows, channels: width };
  const values = workspace.valuesOf(signal).fill(0);
  for (let row = 0; row < rows; row++) {
    for (let c = 0; c < channels; c++) values[row * width + c] = data[c * rows + row];
  }
  return signal;
}

/** A signal's first `channels` channels as ONNX's `[1, channels, rows]`. */
export function channelsFirst(workspace, signal, channels) {
  const { rows, channels: width } = signal;
  const values = workspace.valuesOf(signal);
  const data = new Float32Array(channels * rows);
  for (let row = 0; row < rows; row++) {
    for (let c = 0; c < channels; c++) data[c * rows + row] = values[row * width + c];
  }
  return { data, dims: [1, channels, rows] };
}
