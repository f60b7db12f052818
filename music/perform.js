import { readFile } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import { SoundBankLoader, SpessaSynthProcessor } from 'spessasynth_core';
import { fromDecibels, SAMPLE_RATE, scaled, toSamples } from '../server/audio/format.js';
import { loudnessOf } from '../server/audio/loudness.js';
import { halveRate, withoutRumble } from './filters.js';

/** Twice the final rate, so that cymbals are filtered out at the top and do not fold back. */
const SYNTH_RATE = 2 * SAMPLE_RATE;
const SYNTH_BLOCK = 128;
const DRUM_CHANNEL = 9;
const REVERB_CONTROLLER = 91;
const BAND_LUFS = -24;

export const SOUNDFONT =
  process.env.SOUNDFONT ?? '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3';

export async function loadSoundFont() {
  return SoundBankLoader.fromArrayBuffer(new Uint8Array(await readFile(SOUNDFONT)).buffer);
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
 * Each track is measured alone and set to its player's `level` in dB, so the balance is the
 * score's and not an accident of the SoundFont.
 */
async function playAtLevel(soundFont, track, { seconds, brightestHertz = 11_000 }) {
  const played = await playTrack(soundFont, track, 2 * toSamples(seconds));
  const samples = halveRate(played, brightestHertz);
  const loudness = loudnessOf(samples);
  if (loudness === -Infinity) throw new Error(`${track.name} makes no sound`);
  return scaled(samples, fromDecibels(BAND_LUFS + track.player.level - loudness));
}

/** The remixes of a part share most of their tracks. */
const recentTracks = new LRUCache({
  max: 20,
  memoMethod: (_key, _old, { context }) => playAtLevel(...context),
});

/** Plays an arrangement's tracks together for `options.seconds`. */
export async function perform(soundFont, tracks, options) {
  const mix = new Float32Array(toSamples(options.seconds));
  for (const track of tracks) {
    const context = [soundFont, track, options];
    const samples = await recentTracks.memo(JSON.stringify([track, options]), { context });
    for (let i = 0; i < mix.length; i++) mix[i] += samples[i];
  }
  return withoutRumble(mix);
}
