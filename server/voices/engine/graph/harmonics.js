import { replaceNodes } from '../../../models/graph/builder.js';
import { readConstant } from '../../../models/graph/onnx.js';
import { GENERATOR, SAMPLES_A_FEATURE } from './seams.js';

// Where there is no pitch, most bins hold only the rounding errors of ONNX Runtime's STFT, yet
// their phases colour the voice. A faint offset gives each bin the phase that it has there.
const EMPTY_BIN_PHASES = [3.14, 0, 2.49, -2.13, 0.79, -2.13, 0.17, 2.93, -1.34, 2.74, -1.55];
const FAINT = 1e-6;

const realAndImaginary = (valuesOf) =>
  Float32Array.from(
    EMPTY_BIN_PHASES.flatMap((_, bin) =>
      [Math.cos, Math.sin].flatMap((part) => valuesOf(bin, part)),
    ),
  );

/** Replaces the STFT of the voice's harmonics by a convolution: at 20 points that is far quicker. */
export function replaceStft(graph) {
  replaceNodes(
    graph,
    ({ op }) => op === 'STFT',
    ({ inputs: [signal, , windowName] }, { op, constant, integers }) => {
      const window = [...readConstant(graph, windowName).data];
      const [size, bins] = [window.length, EMPTY_BIN_PHASES.length];
      const filters = realAndImaginary((bin, part) =>
        window.map((weight, i) => weight * part((-2 * Math.PI * bin * i) / size)),
      );
      const offsets = realAndImaginary((bin, part) => FAINT * part(EMPTY_BIN_PHASES[bin]));
      const inputs = [
        op('Unsqueeze', [signal, integers(1)]),
        constant({ data: filters, dims: [2 * bins, 1, size] }),
        constant({ data: offsets }),
      ];
      const spectrum = op('Conv', inputs, { strides: [size / 4] });
      op('Reshape', [op('Transpose', [spectrum], { perm: [0, 2, 1] }), integers(1, -1, bins, 2)]);
    },
  );
}

/** The graph repeats each pitch for every sample, works on them all, and then keeps only one. */
export function dropRepeatedPitches(graph) {
  const named = (name) => (node) => node.name === `${GENERATOR}/m_source/l_sin_gen/${name}`;
  replaceNodes(graph, named('Mul'), ({ inputs: [pitches, multiples] }, { op, slice }) =>
    op('Mul', [slice(pitches, { step: SAMPLES_A_FEATURE }), multiples]),
  );
  replaceNodes(graph, named('Resize'), ({ inputs: [phases] }, { op }) => op('Identity', [phases]));
}
