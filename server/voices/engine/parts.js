import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { cutModel } from './cut.js';
import { decodeModel, encodeModel } from './onnx.js';

export const GENERATOR = '/decoder/decoder/generator';
const tensor = (node) => `${GENERATOR}/${node}_output_0`;

/** The tensors at which the published graph is cut. */
export const SEAMS = {
  features: tensor('ups.0/ConvTranspose'),
  excitation: tensor('noise_convs.0/Conv'),
  harmonics: tensor('Concat_3'),
  spectrum: tensor('conv_post/Conv'),
};

/** Each residual layer's gains and offsets, which depend only on the voice. */
export const styleOf = (block, layer) => tensor(`${block}/adain${layer}/fc/Gemm`);
const isStyle = (name) => name.startsWith(GENERATOR) && name.endsWith('/fc/Gemm_output_0');

export const partPath = (folder, part) => join(folder, `${part}.onnx`);

/**
 * Cuts Kokoro in three: `front` (text to features) and `back` (spectrum to waveform) run in ONNX
 * Runtime as they are, and `generator`, where most of the work is, is read for its weights.
 */
export async function writeParts(modelPath, folder) {
  const model = decodeModel(await readFile(modelPath));
  const styles = model.graph.nodes.flatMap((node) => node.outputs).filter(isStyle);
  const handedOver = [SEAMS.features, SEAMS.excitation, SEAMS.harmonics, ...styles];
  const cuts = {
    front: { outputs: handedOver },
    generator: { given: handedOver, outputs: [SEAMS.spectrum] },
    back: { given: [SEAMS.spectrum], outputs: ['waveform'] },
  };
  await mkdir(folder, { recursive: true });
  for (const [part, cut] of Object.entries(cuts)) {
    await writeFile(partPath(folder, part), encodeModel(cutModel(model, cut)), { flush: true });
  }
}
