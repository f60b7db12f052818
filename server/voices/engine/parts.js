import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FILES } from './files.js';
import { loadGenerator } from './index.js';
import { packWeights } from './generator/weights.js';
import { cutModel } from './graph/cut.js';
import { multiplyInEightBits } from './graph/eight-bit.js';
import { dropRepeatedPitches, replaceStft } from './graph/harmonics.js';
import { decodeModel } from '../../models/graph/onnx.js';
import { saveOptimized } from '../../models/graph/save.js';
import { FRONT_SEAMS, isStyle, SEAMS } from './graph/seams.js';

// BERT's weights, the LSTMs, and the convolutions of the text, pitch, loudness and decoder.
const IN_EIGHT_BITS = /\/((query|key|value|dense|ffn)\w*|(cnn|F0|N|decode)\.\d|encode)\/|LSTM$/;

export const frontOutputsOf = ({ graph }) => [
  SEAMS.features,
  SEAMS.excitation,
  SEAMS.harmonics,
  ...graph.nodes.flatMap((node) => node.outputs).filter(isStyle),
];

/** Cuts Kokoro in three: text to features, features to a spectrum, and spectrum to waveform. */
export async function writeParts(modelPath, folder) {
  const model = decodeModel(await readFile(modelPath));
  dropRepeatedPitches(model.graph);
  replaceStft(model.graph);
  multiplyInEightBits(model.graph, IN_EIGHT_BITS);
  const generator = cutModel(model, { given: frontOutputsOf(model), outputs: [SEAMS.spectrum] });
  const back = cutModel(model, { given: [SEAMS.spectrum], outputs: ['waveform'] });

  for (const [stage, outputs] of [...FRONT_SEAMS, frontOutputsOf(model)].entries()) {
    const given = FRONT_SEAMS.slice(0, stage).flat();
    await saveOptimized(cutModel(model, { given, outputs }), join(folder, FILES.front[stage]));
  }
  await saveOptimized(back, join(folder, FILES.back));
  const { layers, weights } = await packWeights(generator.graph);
  await writeFile(join(folder, FILES.layers), JSON.stringify(layers));
  await writeFile(join(folder, FILES.weights), weights);
  const kernels = {};
  await loadGenerator(folder, kernels);
  await writeFile(join(folder, FILES.kernels), JSON.stringify(kernels));
}
