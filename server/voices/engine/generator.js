import { FLOAT_BYTES } from './assembler.js';
import { paddedWidth } from './filters.js';
import { layerBuilder } from './layers.js';
import { channelsFirst, timeFirst } from './layout.js';
import { SEAMS } from './parts.js';
import { openMultiplier } from './sessions.js';
import { signalWriter } from './signal-writer.js';
import { openWorkspace } from './workspace.js';

// The channels of the first stage, and of the second, which has UPSAMPLING times the rows.
const WIDE = 256;
const NARROW = 128;
const UPSAMPLING = 6;
const BLOCKS = 3;
const SPECTRUM_CHANNELS = 22;

/**
 * Kokoro's generator from its first upsampling to the spectrum: the same arithmetic as `graph`,
 * by fast convolutions. Takes the front's outputs by name and gives `{data, dims}`.
 */
export async function loadGenerator(graph) {
  const engine = { ...(await openWorkspace()), multiply: await openMultiplier() };
  const { plainLayer, residualBlock } = layerBuilder(engine, graph);

  async function loadStage(index, channels) {
    const excite = await residualBlock(`noise_res.${index}`);
    const blocks = [];
    for (let i = 0; i < BLOCKS; i++)
      blocks.push(await residualBlock(`resblocks.${BLOCKS * index + i}`));
    const { addTo } = signalWriter(engine, channels);

    /** Leaves the sum of the blocks in `excitation`'s place, and overwrites the other signals. */
    return async ({ features, excitation, spares: [spare, output], styles }) => {
      const excited = await excite(addTo(excitation), { output: excitation, spare, styles });
      const input = addTo(features, excited);
      const sum = await blocks[0](input, { output: excitation, spare, styles });
      for (const block of blocks.slice(1))
        addTo(sum, await block(input, { output, spare, styles }));
      return sum;
    };
  }

  const stages = [await loadStage(0, WIDE), await loadStage(1, NARROW)];
  // The blocks' results are averaged, which the layer after them does by its gain.
  const upsample = await plainLayer('ups.1/ConvTranspose', { gain: 1 / BLOCKS, slope: 0.1 });
  const spreadHarmonics = await plainLayer('noise_convs.1/Conv');
  const toSpectrum = await plainLayer('conv_post/Conv', { gain: 1 / BLOCKS, slope: 0.01 });

  return async function generate(front) {
    const frames = front[SEAMS.features].dims[2];
    const rows = UPSAMPLING * frames + 1;
    engine.forgetSignals();
    // Memory grows with the sentence, so four areas serve every layer in turn.
    const [a, b, c, d] = Array.from({ length: 4 }, () => engine.newSignal(rows, NARROW));
    const coarse = ({ at }) => ({ at, rows: frames, channels: WIDE });

    const first = await stages[0]({
      features: timeFirst(engine, front[SEAMS.features], b),
      excitation: timeFirst(engine, front[SEAMS.excitation], a),
      spares: [c, d].map(coarse),
      styles: front,
    });
    // The model adds a row in front, mirrored from the second.
    await upsample(first, {
      at: b.at + NARROW * FLOAT_BYTES,
      rows: frames,
      channels: UPSAMPLING * NARROW,
    });
    engine.valuesOf(b).copyWithin(0, 2 * NARROW, 3 * NARROW);
    const excitation = await spreadHarmonics(timeFirst(engine, front[SEAMS.harmonics], c), a);
    const second = await stages[1]({ features: b, excitation, spares: [c, d], styles: front });
    const spectrum = await toSpectrum(second, { ...b, channels: paddedWidth(SPECTRUM_CHANNELS) });
    return channelsFirst(engine, spectrum, SPECTRUM_CHANNELS);
  };
}
