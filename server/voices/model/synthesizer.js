import { readFile } from 'node:fs/promises';
import { Tensor } from 'onnxruntime-node';
import { splitPhonemes } from './split-text.js';
import { loadEngine } from '../engine/index.js';
import { SAMPLE_RATE } from './kokoro.js';
import { toPhonemes } from './phonemes.js';
import { readStyle } from './styles.js';
import { toSamples, trimSilence } from './waveform.js';

const BOUNDARY_TOKEN = 0;

/** Loads the model into this process. Its calls block the event loop. */
export async function loadSynthesizer({ partsPath, tokenizerPath }) {
  const { vocab } = JSON.parse(await readFile(tokenizerPath, 'utf8')).model;
  const run = await loadEngine(partsPath);

  async function render(phonemes, voice) {
    const tokens = [...phonemes].map((symbol) => vocab[symbol]).filter(Boolean);
    const ids = BigInt64Array.from([BOUNDARY_TOKEN, ...tokens, BOUNDARY_TOKEN], BigInt);
    const style = await readStyle(voice, tokens.length);
    return run({
      input_ids: new Tensor('int64', ids, [1, ids.length]),
      style: new Tensor('float32', style, [1, style.length]),
      speed: new Tensor('float32', [voice.speed ?? 1], [1]),
    });
  }

  async function speak({ voice, spoken }) {
    const phonemes = await toPhonemes(spoken, voice.id);
    // Given punctuation alone, the model mumbles.
    if (!/\p{L}/u.test(phonemes)) return new Int16Array(0);
    const waves = [];
    for (const part of splitPhonemes(phonemes)) {
      waves.push(trimSilence(await render(part.text, voice)));
      waves.push(new Float32Array(Math.round(part.pauseSeconds * SAMPLE_RATE)));
    }
    return toSamples(waves);
  }

  return { speak };
}
