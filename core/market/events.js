import { base64urlnopad as base64 } from '@scure/base';
import { z } from 'zod';
import { seededRandom } from '../random.js';

/*
 * An event key lets two wordings of one event be matched with no model at hand. Its bytes are a
 * version, the signs of the headline's 384 embedding numbers, and then 16-bit hashes: of the
 * company, of what the headline calls it, and of the headline's other telling words.
 */
const VERSION = 1;
const SIGN_BYTES = 48;
const MOST_WORDS = 18;

/** `spare` is low, since an event told twice is worse than a lesser story left out. */
const SAME_EVENT = { spare: 0.2, oneCompany: 0.5, twoCompanies: 0.7 };

export const EVENT_KEY_LENGTH = 120;

export const eventKeySchema = z.string().max(EVENT_KEY_LENGTH);

const COMMON = new Set(
  `a an the and or but of to in on at by for from with as after amid over into its it is are was be
  has have will that than up down new says say said report reports reportedly stock stocks share
  shares billion million inc just more s us u company market chatter`.split(/\s+/),
);

/** A company mostly has one of each of these in a week, however it is worded. */
const TOPICS = {
  earnings: /\b(?:earnings|estimates|profits?|q[1-4]|quarter(?:ly)?|revenues?|guidance|outlook)\b/i,
  layoffs:
    /\b(?:layoffs?|la(?:ys?|ying|id) off|workforce|job cuts|(?:cut|slash|ax)\w* .{0,20}\b(?:jobs|roles))\b/i,
  buyback: /\b(?:buybacks?|repurchases?|(?:buys?|buying|bought) back)\b/i,
  borrowing: /\b(?:bond|debt|notes?) (?:sale|offering|issu\w+)\b/i,
  court: /\b(?:lawsuits?|legal|su(?:es|ed)|court|judge|jury|verdict|trial|settle(?:s|ment)?)\b/i,
  takeover: /\b(?:acqui\w+|buyout|takeover|merger|buys|to buy(?! back)|stakes?)\b/i,
  approval: /\b(?:approv\w+|clear(?:s|ed|ance)|nod|green light)\b/i,
  attack: /\b(?:cyber ?attack|hack\w*|breach\w*)\b/i,
  financeChief: /\b(?:cfo|finance chief)\b/i,
  inquiry: /\b(?:probe|investigat\w+)\b/i,
  dividend: /\b(?:dividends?|payout)\b/i,
  labour: /\b(?:strike|union|walkout)\b/i,
  tariff: /\btariffs?\b/i,
  recall: /\brecalls?\b/i,
  outage: /\boutages?\b/i,
};

/** A report of an event's effects often shares no word with the report of the event. */
const AFTERMATH =
  /\b(?:ripples (?:through|across)|fallout|aftermath|in (?:the )?wake of|(?:adds? to|raises?|sparks?|fuels?|stokes?) (?:\S+ )?(?:worries|concerns|questions|fears|doubts|debate))\b/i;

/** Cut to five letters, "acquires" and "acquisition" are one word. */
const stemsOf = (text) =>
  (text.toLowerCase().match(/\d+(?:[.,]\d+)*|[a-z]+/g) ?? [])
    .filter((word) => !COMMON.has(word))
    .map((word) => word.replace(/s$/, '').slice(0, 5));

const LARGE_SUM = /[$€£](\d+(?:\.\d+)?)[ -]?([mbt])/gi;

/** What settles that two headlines about one company are one event: a topic, or a sum of money. */
const decisiveIn = (text) => [
  ...Object.keys(TOPICS).filter((topic) => TOPICS[topic].test(text)),
  ...[...text.matchAll(LARGE_SUM)].map(
    ([, sum, scale]) => Number(sum).toPrecision(2) + scale.toLowerCase(),
  ),
];

const DECISIVE = 2 ** 15;
const hash = (text) => Math.floor(seededRandom(text)() * DECISIVE);
const FOLLOW_UP = DECISIVE + hash('follow-up');

/** `mention` is the headline's name for `company`, and `rest` is the headline without it. */
export function eventKey({ meaning, company, mention, rest }) {
  const signs = new Uint8Array(SIGN_BYTES);
  meaning.forEach((value, at) => (signs[at >> 3] |= (value > 0) << (at & 7)));
  const words = [
    ...(AFTERMATH.test(rest) ? [FOLLOW_UP] : []),
    ...decisiveIn(rest).map((word) => DECISIVE + hash(word)),
    ...stemsOf(rest).map(hash),
  ];
  const hashes = [
    hash(company),
    hash(stemsOf(mention)[0]),
    ...new Set(words.slice(0, MOST_WORDS)),
  ].flatMap((value) => [value >> 8, value & 255]);
  return base64.encode(Uint8Array.from([VERSION, ...signs, ...hashes]));
}

function decoded(key) {
  try {
    return base64.decode(key);
  } catch {
    return [];
  }
}

/** A key's parts, or null if it is damaged or of another version. */
function readEventKey(key) {
  const [version, ...bytes] = decoded(key);
  if (version !== VERSION || bytes.length < SIGN_BYTES + 4) return null;
  const [company, mention, ...words] = bytes
    .slice(SIGN_BYTES)
    .flatMap((byte, at, all) => (at % 2 ? [] : (byte << 8) | all[at + 1]));
  return { signs: bytes.slice(0, SIGN_BYTES), company, mention, words };
}

const ONES = Array.from({ length: 256 }, (_, byte) => byte.toString(2).replaceAll('0', '').length);

/** The cosine between two embeddings, as the share of signs that differ estimates it. */
function likeness(a, b) {
  const differing = a.signs.reduce((sum, byte, at) => sum + ONES[byte ^ b.signs[at]], 0);
  return Math.cos((Math.PI * differing) / (8 * SIGN_BYTES));
}

const overlap = (a, b) =>
  a.filter((word) => b.includes(word)).length / Math.max(1, Math.sqrt(a.length * b.length));

const shareDecisive = (a, b) => a.words.some((word) => word >= DECISIVE && b.words.includes(word));
const similarity = (a, b) => likeness(a, b) + overlap(a.words, b.words);

/** `b` is already known, so a follow-up `a` about its company is taken to follow it. */
function isSameEvent(a, b, isSpare) {
  if (a.company === b.company) {
    const isFollowUp = a.words.includes(FOLLOW_UP);
    const least = isSpare ? SAME_EVENT.spare : SAME_EVENT.oneCompany;
    return isFollowUp || shareDecisive(a, b) || similarity(a, b) >= least;
  }
  const mentions = a.words.includes(b.mention) + b.words.includes(a.mention);
  return mentions === 2 || (mentions === 1 && similarity(a, b) >= SAME_EVENT.twoCompanies);
}

/**
 * Gives `isNew(key)`, which is true once for each event that is not among the keys `known`.
 * A story that `isSpare` must be plainly unlike them.
 */
export function newEventTest(known = []) {
  const keys = new Set(known);
  const events = known.flatMap((key) => readEventKey(key) ?? []);
  return (key, { isSpare } = {}) => {
    const event = readEventKey(key);
    const isKnown = event && events.some((other) => isSameEvent(event, other, isSpare));
    if (keys.has(key) || isKnown) return false;
    keys.add(key);
    if (event) events.push(event);
    return true;
  };
}
