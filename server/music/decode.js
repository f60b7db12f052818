import { stream as openResampler } from '@audio/resample-polyphase';
import { BufferSource, EncodedPacketSink, FLAC, Input, MP3, MP4, OGG, WAVE } from 'mediabunny';
import { MUSIC_FILE } from '#core/music/file.js';
import { Refusal } from '#core/refusal.js';
import { SAMPLE_RATE, toSamples } from '../audio/format.js';

const { formats, minutes } = MUSIC_FILE;

const MOST_SECONDS = 60 * minutes + 1;

/** A file is decoded in steps, so that it is never whole in memory at its own rate. */
const STEP_BYTES = 2 ** 16;

const tooLong = () =>
  new Refusal('too_long', `This music is over the limit of ${minutes} minutes.`);

function loadCodec(format, codec) {
  if (format === MP4) return import('@audio/decode-aac');
  if (format === WAVE) return import('@audio/decode-wav');
  if (format === FLAC) return import('@audio/decode-flac');
  if (format === MP3) return import('@audio/decode-mp3');
  return codec === 'opus' ? import('@audio/decode-opus') : import('@audio/decode-vorbis');
}

/** Yields `{channelData, sampleRate}`, some of them empty. */
async function* decodedSteps(bytes) {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: [MP4, WAVE, OGG, FLAC, MP3],
  });
  const audio = (await input.canRead()) && (await input.getPrimaryAudioTrack());
  if (!audio) throw new Refusal('not_audio', `This file is not ${formats} audio.`);
  if ((await audio.computeDuration()) > MOST_SECONDS) throw tooLong();

  const codec = await audio.getCodec();
  const { decoder: openDecoder } = await loadCodec(await input.getFormat(), codec);
  if (codec === 'aac') {
    // The decoder's own reader takes no M4A that is in fragments, as many downloads are.
    const decoder = await openDecoder({ asc: (await audio.getDecoderConfig()).description });
    for await (const { data } of new EncodedPacketSink(audio).packets()) yield decoder.decode(data);
    return;
  }
  const decoder = await openDecoder();
  for (let from = 0; from < bytes.length; from += STEP_BYTES) {
    yield decoder.decode(bytes.subarray(from, from + STEP_BYTES));
  }
  yield decoder.flush?.();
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

async function decodeToMono(bytes) {
  const samples = new Float32Array(toSamples(MOST_SECONDS));
  let length = 0;
  function append(more) {
    // A file may hold more than it says.
    if (length + more.length > samples.length) throw tooLong();
    samples.set(more, length);
    length += more.length;
  }

  let resampler;
  for await (const step of decodedSteps(bytes)) {
    if (!step?.channelData[0]?.length) continue;
    resampler ??= openResampler({ from: step.sampleRate, to: SAMPLE_RATE });
    append(resampler.write(mono(step.channelData)));
  }
  if (!resampler) throw new Error('nothing was decoded');
  append(resampler.flush());
  return samples.subarray(0, length);
}

/** A music file's samples, in mono at the mix's rate. */
export async function decodeFile(bytes) {
  try {
    return await decodeToMono(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('damaged_audio', 'The audio in this file is damaged or copy-protected.');
  }
}
