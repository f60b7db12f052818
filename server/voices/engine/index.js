import { readFile } from 'node:fs/promises';
import { Tensor } from 'onnxruntime-node';
import { loadGenerator } from './generator.js';
import { decodeModel } from './onnx.js';
import { partPath, SEAMS } from './parts.js';
import { freeNow, openSession } from './sessions.js';

/** Loads what `writeParts` wrote. The result takes the model's inputs and gives its waveform. */
export async function loadEngine(folder) {
  const front = await openSession(partPath(folder, 'front'));
  const back = await openSession(partPath(folder, 'back'));
  const file = await readFile(partPath(folder, 'generator'));
  const generate = await loadGenerator(decodeModel(file).graph);
  freeNow(file);
  return async (inputs) => {
    const features = await front.run(inputs);
    const { data, dims } = await generate(features);
    for (const tensor of Object.values(features)) freeNow(tensor.data);
    const { waveform } = await back.run({ [SEAMS.spectrum]: new Tensor('float32', data, dims) });
    return waveform.data;
  };
}
