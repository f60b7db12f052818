import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  MpegTsOutputFormat,
  Output,
} from 'mediabunny';
import { FILE_RATE, FRAME_SECONDS } from './format.js';

const TS_PACKET_BYTES = 188;
const TRACK = { decoderConfig: { codec: 'mp3', numberOfChannels: 1, sampleRate: FILE_RATE } };

/** Each packet is padded to whole transport packets, so one frame a packet would add a third. */
const FRAMES_IN_PACKET = 8;

/** Returns a function that wraps the next run of whole MP3 frames as an MPEG-TS segment. */
export function createSegmenter(frameBytes) {
  const counters = new Map();
  let framesSent = 0;

  // The muxer counts from zero in each file, and players take a jump in the count for lost data.
  function continueCounters(bytes) {
    for (let at = 0; at < bytes.length; at += TS_PACKET_BYTES) {
      const stream = bytes.readUInt16BE(at + 1) & 0x1fff;
      const count = counters.get(stream) ?? 0;
      bytes[at + 3] = (bytes[at + 3] & 0xf0) | (count % 16);
      counters.set(stream, count + 1);
    }
    return bytes;
  }

  return async (frames) => {
    const source = new EncodedAudioPacketSource('mp3');
    const output = new Output({ format: new MpegTsOutputFormat(), target: new BufferTarget() });
    output.addAudioTrack(source);
    await output.start();
    for (let from = 0; from < frames.length; from += FRAMES_IN_PACKET * frameBytes) {
      const data = frames.subarray(from, from + FRAMES_IN_PACKET * frameBytes);
      const count = data.length / frameBytes;
      const packet = new EncodedPacket(
        data,
        'key',
        framesSent * FRAME_SECONDS,
        count * FRAME_SECONDS,
      );
      await source.add(packet, TRACK);
      framesSent += count;
    }
    await output.finalize();
    return continueCounters(Buffer.from(output.target.buffer));
  };
}
