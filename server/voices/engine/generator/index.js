import { SEAMS } from '../graph/seams.js';
import { FLOAT_BYTES } from '../kernels/assembler.js';
import { layerBuilder } from './layers.js';
import { channelsFirst, timeFirst } from './layout.js';
import { omitRepeats, restoreRepeats } from './repeats.js';
import { signalWriter } from './signal-writer.js';

// The generator works at two rates: a coarse one with many channels, then a fine one with fewer.
const COARSE_CHANNELS = 256;
const FINE_CHANNELS = 128;
const BLOCKS = [0, 1, 2];
const SPECTRUM_CHANNELS = 22;

/**
 * Kokoro's generator up to its spectrum: the published graph's arithmetic, by fast convolutions.
 * The result takes the front's outputs by name and gives `{data, dims}`.
 */
export function buildGenerator(engine, layers) {
  const { plainLayer, residualBlock, reachOf } = layerBuilder(engine, layers);

  function buildRate(index, channels, spreadSource = (source) => source) {
    const excite = residualBlock(`noise_res.${index}`);
    const reach = reachOf(`noise_res.${index}`);
    const blocks = BLOCKS.map((i) => residualBlock(`resblocks.${BLOCKS.length * index + i}`));
    const { addTo } = signalWriter(engine, channels);

    /** Leaves the sum of the blocks in `sum`'s place, and overwrites the other signals. */
    return async ({ features, source, places: [sum, spare, output], styles }) => {
      const shortened = omitRepeats(engine, timeFirst(engine, source, sum), reach);
      const spread = addTo(await spreadSource(shortened, output));
      const excited = await excite(spread, { output, spare, styles });
      const input = addTo(features, restoreRepeats(engine, excited));
      const total = await blocks[0](input, { output: sum, spare, styles });
      for (const block of blocks.slice(1)) {
        addTo(total, await block(input, { output, spare, styles }));
      }
      return total;
    };
  }

  // The blocks' results are averaged, which the layer after them does by its gain.
  const gain = 1 / BLOCKS.length;
  const toCoarse = plainLayer('ups.0/ConvTranspose', { slope: 0.1 });
  const atCoarseRate = buildRate(0, COARSE_CHANNELS);
  const toFine = plainLayer('ups.1/ConvTranspose', { gain, slope: 0.1 });
  const atFineRate = buildRate(1, FINE_CHANNELS, plainLayer('noise_convs.1/Conv'));
  const toSpectrum = plainLayer('conv_post/Conv', { gain, slope: 0.01 });

  return async function generate(front) {
    const [excitation, harmonics] = [front[SEAMS.excitation], front[SEAMS.harmonics]];
    engine.forgetSignals();
    // Memory grows with the sentence, so four areas serve every layer in turn.
    const [features, ...places] = Array.from({ length: 4 }, () =>
      engine.newSignal(harmonics.dims[2], FINE_CHANNELS),
    );

    await toCoarse(timeFirst(engine, front[SEAMS.features], places[0]), features);
    const coarse = await atCoarseRate({
      features: { at: features.at, rows: excitation.dims[2], channels: COARSE_CHANNELS },
      source: excitation,
      places,
      styles: front,
    });
    // The model adds a row in front, mirrored from the second.
    await toFine(coarse, { at: features.at + FINE_CHANNELS * FLOAT_BYTES });
    engine.valuesOf(features).copyWithin(0, 2 * FINE_CHANNELS, 3 * FINE_CHANNELS);
    const fine = await atFineRate({ features, source: harmonics, places, styles: front });
    return channelsFirst(engine, await toSpectrum(fine, features), SPECTRUM_CHANNELS);
  };
}
