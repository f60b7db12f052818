import { readFile } from 'node:fs/promises';
import { SoundBankLoader, SpessaSynthProcessor } from 'spessasynth_core';
import { fromDecibels, SAMPLE_RATE, toSamples } from '../server/audio/format.js';
import { loudnessOf } from '../server/audio/loudness.js';
import { halveRate, withoutRumble } from './filters.js';

/** Twice the final rate, so that cymbals are filtered out at the top and do not fold back. */
const SYNTH_RATE = 2 * SAMPLE_RATE;
const SYNTH_BLOCK = 128;
const DRUM_CHANNEL = 9;
const REVERB_CONTROLLER = 91;
const BAND_LUFS = -24;

export async function loadSoundFont(path) {
  return SoundBankLoader.fromArrayBuffer(new Uint8Array(await readFile(path)).buffer);
}

async function playTrack(soundFont, { player, notes }, length) {
  const synth = new SpessaSynthProcessor(SYNTH_RATE, { eventsEnabled: false });
  synth.soundBankManager.addSoundBank(soundFont, 'main');
  await synth.processorInitialized;
  const channel = player.drums ? DRUM_CHANNEL : 0;
  synth.programChange(channel, player.program);
  synth.controllerChange(channel, REVERB_CONTROLLER, player.reverb ?? 0);

  const events = notes.flatMap(({ pitch, start, end, velocity }) => [
    { at: start, play: () => synth.noteOn(channel, pitch, velocity) },
    // A drum rings out by itself.
    ...(player.drums ? [] : [{ at: end - 0.001, play: () => synth.noteOff(channel, pitch) }]),
  ]);
  const [left, right] = [new Float32Array(length), new Float32Array(length)];
  let position = 0;
  for (const { at, play } of [...events.sort((a, b) => a.at - b.at), { at: Infinity }]) {
    const until = Math.min(Math.round(at * SYNTH_RATE), length);
    while (position < until) {
      const count = Math.min(SYNTH_BLOCK, until - position);
      synth.process(left, right, position, count);
      position += count;
    }
    play?.();
  }
  return left.map((sample, i) => (sample + right[i]) / 2);
}

/**
 * Plays an arrangement for `seconds`. Each track is measured alone and set to its player's
 * `level` in dB, so the balance is the score's and not an accident of the SoundFont.
 */
export async function perform(soundFont, tracks, { seconds, brightestHertz = 11_000 }) {
  const mix = new Float32Array(toSamples(seconds));
  for (const track of tracks) {
    const samples = halveRate(await playTrack(soundFont, track, 2 * mix.length), brightestHertz);
    const loudness = loudnessOf(samples);
    if (loudness === -Infinity) throw new Error(`${track.name} makes no sound`);
    const gain = fromDecibels(BAND_LUFS + track.player.level - loudness);
    samples.forEach((sample, i) => (mix[i] += sample * gain));
  }
  return withoutRumble(mix);
}
