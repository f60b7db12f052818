import { beatById, cohostById, VOICES } from '#core/cohosts.js';
import { standardOf } from '#core/library/preferences.js';
import { themeName } from '#core/themes.js';
import { describeDate } from '../../utils/words';
import { costMethodName } from '../Portfolio/CostMethodDialog';
import { describeEntry, KINDS } from './kinds';

const inWords = (name) => name.replace(/([a-z])([A-Z])/g, (_, a, b) => `${a} ${b.toLowerCase()}`);
const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

function describeSetting(value) {
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  if (typeof value === 'number') return `${Math.round(value * 100)}%`;
  if (typeof value === 'string') return value;
  const parts = Object.entries(value ?? {}).map(
    ([key, it]) => `${inWords(key)} ${describeSetting(it)}`,
  );
  return parts.join(', ') || 'not set';
}

const describeTheme = (id) => (id ? themeName(id) : 'Usual theme');

function describeField(value, { field, kept, other }) {
  if (field === 'sortIndex') return value === Math.min(kept, other) ? 'Higher up' : 'Lower down';
  if (field === 'themeTrackId') return describeTheme(value);
  if (field === 'costMethod') return costMethodName(value);
  return value ?? 'None';
}

function describePreference(stored, { field }, { ownCohosts }) {
  const value = stored ?? standardOf(field);
  const [, musicField] = field.split('.');
  if (musicField === 'themeTrackId') return describeTheme(value);
  if (field !== 'cohostIds')
    return capitalised(describeSetting(musicField ? { [musicField]: value } : value));
  return value.map((id) => cohostById(id, ownCohosts)?.name ?? 'a deleted cohost').join(' and ');
}

function describeCohost(cohost) {
  if (!cohost) return 'Deleted';
  const { name, manner, beat, voice } = cohost;
  const voices = VOICES.filter(({ id }) => id === voice.id || id === voice.blend?.id);
  const sound = `voice of ${voices.map((it) => it.name).join(' and ')} at ${voice.speed}×`;
  return [name, manner, beatById(beat)?.name, sound].filter(Boolean).join(' · ');
}

function describeEntrySide(entry, _notice, { amounts, currency }) {
  if (!entry) return 'Deleted';
  const { detail, amount } = describeEntry(entry, amounts, currency);
  return `${KINDS[entry.kind].name} on ${describeDate(entry.date)}: ${detail || amount}`;
}

const DESCRIBE = {
  field: describeField,
  preference: describePreference,
  cohost: describeCohost,
  entry: describeEntrySide,
  position: describeEntrySide,
};

/** A notice's 'kept' or 'other' side in words. `context` is `{amounts, currency, ownCohosts}`. */
export const describeSide = (notice, side, context) =>
  DESCRIBE[notice.kind](notice[side], notice, context);
