import { COHOSTS } from '#core/cohosts.js';
import { PREVIEWS } from '../../../assets/previews';
import { cancelPreview, loadedPreview, loadPreview } from '../../api/preview';
import { clipSource } from '../platform/clipFiles';
import { keepSounds, keptSound } from '../platform/keepSounds';
import { beatLine, mannerLine } from './sampleLines';

export const builtInWithVoice = (voiceId) => COHOSTS.find(({ voice }) => voice.id === voiceId);

/** A sample is a bundled `{asset}`, or `{lines}` for the server to voice, each `{voice, text}`. */
export const sampleOf = (cohost) =>
  cohost.own ? { lines: [mannerLine(cohost), beatLine(cohost)] } : { asset: PREVIEWS[cohost.id] };

export const loadSample = async ({ asset, lines }) =>
  lines ? clipSource(await loadPreview(lines)) : keptSound(asset);

export const cancelSample = ({ lines }) => lines && cancelPreview(lines);

const nearestPreview = ({ voice: { id, blend } }) =>
  PREVIEWS[builtInWithVoice(blend?.weight > 0.5 ? blend.id : id).id];

/** A sound that can start at once: until an own cohost's has loaded, the nearest built-in voice. */
export function readySample(cohost) {
  const clip = cohost.own && loadedPreview(sampleOf(cohost).lines);
  return clip ? clipSource(clip) : keptSound(nearestPreview(cohost));
}

/** Loads what `readySample` plays, which needs no word of a failure. */
export function keepSamples(cohosts) {
  keepSounds(cohosts.map(nearestPreview));
  for (const cohost of cohosts) loadSample(sampleOf(cohost)).catch(() => {});
}
