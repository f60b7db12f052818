import { agreementDb } from '../../server/voices/engine/testing/reference-graph.js';

const SIZE = 256;
const COSINES = Float64Array.from({ length: SIZE }, (_, i) => Math.cos((2 * Math.PI * i) / SIZE));

function magnitudes(samples) {
  const result = [];
  for (let start = 0; start + SIZE <= samples.length; start += SIZE / 2) {
    for (let bin = 0; bin < SIZE / 2; bin++) {
      let [re, im] = [0, 0];
      for (let i = 0; i < SIZE; i++) {
        const windowed = samples[start + i] * (1 - COSINES[i]);
        re += windowed * COSINES[(bin * i) % SIZE];
        im += windowed * COSINES[(bin * i + SIZE / 4) % SIZE];
      }
      result.push(Math.hypot(re, im));
    }
  }
  return result;
}

export const spectrogramAgreementDb = (expected, actual) =>
  agreementDb(magnitudes(expected), magnitudes(actual));
