import { stream as openResampler } from '@audio/resample-polyphase';
import audioType from 'audio-type';
import { MUSIC_FILE } from '#core/music/file.js';
import { Refusal } from '#core/refusal.js';
import { SAMPLE_RATE, toSamples } from '../audio/format.js';

const { formats, minutes } = MUSIC_FILE;

const CODECS = {
  mp3: () => import('@audio/decode-mp3'),
  m4a: () => import('@audio/decode-aac'),
  aac: () => import('@audio/decode-aac'),
  wav: () => import('@audio/decode-wav'),
  flac: () => import('@audio/decode-flac'),
  oga: () => import('@audio/decode-vorbis'),
  opus: () => import('@audio/decode-opus'),
};

/** A file is read in steps, so that one that is too long is refused before it fills memory. */
const STEP_BYTES = 2 ** 16;

const damaged = () =>
  new Refusal('damaged_audio', 'The audio in this file is damaged or copy-protected.');

async function* decodedSteps(bytes, loadCodec) {
  const decoder = await (await loadCodec()).decoder();
  try {
    for (let from = 0; from < bytes.length; from += STEP_BYTES) {
      yield await decoder.decode(bytes.subarray(from, from + STEP_BYTES));
    }
    yield await decoder.flush?.();
  } catch {
    throw damaged();
  }
}

function mono(channels) {
  const samples = new Float32Array(channels[0].length);
  for (const channel of channels) {
    for (let i = 0; i < samples.length; i++) {
      if (Number.isFinite(channel[i])) samples[i] += channel[i] / channels.length;
    }
  }
  return samples;
}

/** A music file's samples, in mono at the mix's rate. */
export async function decodeFile(bytes) {
  const loadCodec = CODECS[audioType(bytes)];
  if (!loadCodec) throw new Refusal('not_audio', `This file is not ${formats} audio.`);

  const samples = new Float32Array(toSamples(60 * minutes + 1));
  let length = 0;
  function append(more) {
    if (length + more.length > samples.length) {
      throw new Refusal('too_long', `This music is over the limit of ${minutes} minutes.`);
    }
    samples.set(more, length);
    length += more.length;
  }

  let resampler;
  for await (const step of decodedSteps(bytes, loadCodec)) {
    if (!step?.channelData[0]?.length) continue;
    if (!(step.sampleRate >= 8000 && step.sampleRate <= 384_000)) throw damaged();
    resampler ??= openResampler({ from: step.sampleRate, to: SAMPLE_RATE });
    append(resampler.write(mono(step.channelData)));
  }
  if (!resampler) throw damaged();
  append(resampler.flush());
  return samples.subarray(0, length);
}
