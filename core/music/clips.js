import { z } from 'zod';

/** The parts that are cut from a listener's own music, and the most that each lasts. */
export const CLIP_SECONDS = Object.freeze({ intro: 11, sting: 2.4, outro: 6.5 });

export const CLIP_PARTS = Object.keys(CLIP_SECONDS);

/**
 * Own music travels in one form only: base64 of 32 kHz mono MP3 at this constant rate. Each frame
 * is then the same number of characters, so the text can be measured and cut without decoding it.
 */
export const CLIP_KILOBITS = 64;
export const FRAME = Object.freeze({ seconds: 0.036, characters: 384 });

/** Each frame must open with the same 32 bits, which bounds the work that a clip can cause. */
const WHOLE_FRAMES = /^(?:\/\/tYx[A-P][A-Za-z0-9+/]{378})+$/;

/** For the frames that a codec needs on either side of the sound. */
const SPARE_SECONDS = 0.5;

export const audioSchema = (seconds) =>
  z
    .string()
    .max(Math.ceil((seconds + SPARE_SECONDS) / FRAME.seconds) * FRAME.characters, {
      error: `expected at most ${seconds} seconds of audio`,
      abort: true,
    })
    .regex(WHOLE_FRAMES, `expected base64 of a 32 kHz mono MP3 at ${CLIP_KILOBITS} kbit/s`);

/** `{intro, sting, outro}`: about 230 kB of text at most. */
export const clipsSchema = z.object(
  Object.fromEntries(CLIP_PARTS.map((part) => [part, audioSchema(CLIP_SECONDS[part])])),
);
