import { readFile } from 'node:fs/promises';
import { loadEngine } from '../engine/index.js';
import { SAMPLE_RATE } from './kokoro.js';
import { toPhonemes } from './phonemes.js';
import { splitPhonemes } from './split-text.js';
import { readStyle } from './styles.js';
import { toSamples, trimSilence } from './waveform.js';

const BOUNDARY_TOKEN = 0;
// The model takes 510 symbols, but hurries on long input, and needs 10 MB for each second.
const MOST_SECONDS = 10;
const PHONEMES_A_SECOND = 15.5;

/** Loads the model into this process. Its calls block the event loop. */
export async function loadSynthesizer({ partsPath, tokenizerPath }) {
  const { vocab } = JSON.parse(await readFile(tokenizerPath, 'utf8')).model;
  const { toFeatures, toWaveform } = await loadEngine(partsPath);

  async function featuresOf(phonemes, voice) {
    const tokens = [...phonemes].map((symbol) => vocab[symbol]).filter(Boolean);
    return toFeatures({
      tokens: [BOUNDARY_TOKEN, ...tokens, BOUNDARY_TOKEN],
      style: await readStyle(voice, tokens.length),
      speed: voice.speed ?? 1,
    });
  }

  /** Speech and pauses in turn. A slow voice's part may prove too long, and is split again. */
  async function wavesOf(phonemes, voice, longest) {
    const waves = [];
    for (const { text, pauseSeconds } of splitPhonemes(phonemes, longest)) {
      const { features, sampleCount } = await featuresOf(text, voice);
      if (sampleCount > MOST_SECONDS * SAMPLE_RATE) {
        waves.push(...(await wavesOf(text, voice, text.length - 1)));
      } else {
        waves.push(trimSilence(await toWaveform(features)));
      }
      waves.push(new Float32Array(Math.round(pauseSeconds * SAMPLE_RATE)));
    }
    return waves;
  }

  async function speak({ voice, spoken }) {
    const phonemes = await toPhonemes(spoken, voice.id);
    // Given punctuation alone, the model mumbles.
    if (!/\p{L}/u.test(phonemes)) return new Int16Array(0);
    const longest = MOST_SECONDS * PHONEMES_A_SECOND * (voice.speed ?? 1);
    return toSamples(await wavesOf(phonemes, voice, longest));
  }

  return { speak, featuresOf, toWaveform };
}
