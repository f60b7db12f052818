import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Tensor } from 'onnxruntime-node';
import { FILES } from './files.js';
import { buildGenerator } from './generator/index.js';
import { freeNow, openMultiplier } from './graph/multiplier.js';
import { SAMPLES_A_FEATURE, SEAMS } from './graph/seams.js';
import { openOptimized } from '../../models/graph/sessions.js';
import { openWorkspace } from './kernels/workspace.js';

const readJson = async (folder, name) => JSON.parse(await readFile(join(folder, name), 'utf8'));

export async function loadGenerator(folder, kernels) {
  const file = await open(join(folder, FILES.weights));
  const { size } = await file.stat();
  const workspace = await openWorkspace(size, kernels);
  await file.read(workspace.bytes(workspace.weightsAt, size)).finally(() => file.close());
  const layers = await readJson(folder, FILES.layers);
  return buildGenerator({ ...workspace, multiply: await openMultiplier() }, layers);
}

/** Loads what `writeParts` wrote. */
export async function loadEngine(folder) {
  const front = await Promise.all(FILES.front.map((name) => openOptimized(join(folder, name))));
  const back = await openOptimized(join(folder, FILES.back));
  const generate = await loadGenerator(folder, await readJson(folder, FILES.kernels));

  /** Runs the front, a quarter of the work. Gives its outputs and the length of their waveform. */
  async function toFeatures({ tokens, style, speed }) {
    const known = {
      input_ids: new Tensor(BigInt64Array.from(tokens, BigInt), [1, tokens.length]),
      style: new Tensor(style, [1, style.length]),
      speed: new Tensor(Float32Array.of(speed)),
    };
    let features;
    for (const stage of front) features = await stage.run(Object.assign(known, features));
    return { features, sampleCount: features[SEAMS.features].dims[2] * SAMPLES_A_FEATURE };
  }

  /** Runs the rest, and frees the features. */
  async function toWaveform(features) {
    const { data, dims } = await generate(features);
    for (const tensor of Object.values(features)) freeNow(tensor.data);
    const { waveform } = await back.run({ [SEAMS.spectrum]: new Tensor(data, dims) });
    freeNow(data);
    return waveform.data;
  }

  return { toFeatures, toWaveform };
}
