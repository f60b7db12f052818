import { TALK_MAX_WORDS, TALK_WORDS } from '#core/briefing/dialogue/guard.js';

const literal = (text) => JSON.stringify(text);
const anyOf = (texts) => texts.map(literal).join(' | ');
const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
const WORDS = TALK_WORDS.map((word) => word.replace(/^i\b/, 'I'));

function talkRules(personas) {
  const names = personas.map(({ name }) => name);
  const speaker = anyOf(personas.map(({ id }) => id));
  return [
    `talk ::= ${literal(',{"speaker":"')} (${speaker}) ${literal('","text":"')} line ${literal('"}')}`,
    `line ::= first (","? " " word){1,${TALK_MAX_WORDS - 1}} [.?!]`,
    `first ::= ${anyOf([...WORDS.map(capitalised), ...names])}`,
    `word ::= ${anyOf([...WORDS, ...names])}`,
  ];
}

/**
 * The only replies that a local model can write, in llama.cpp's GBNF: one line of every beat, in
 * an offered order, and with `talkers` a line of allowed words after the first beat or the last.
 */
export function grammarFor(offer, talkers) {
  const talk = talkers.length > 0 ? ['talk?'] : [];
  const orders = offer.orders ?? [offer.beats.map(({ id }) => id)];
  const sequence = ([first, ...rest]) => [
    `beat-${first}`,
    ...talk,
    ...rest.map((id) => `"," beat-${id}`),
    ...(rest.length > 0 ? talk : []),
  ];
  const sequences = orders.map((order) => sequence(order).join(' ')).join(' | ');
  return [
    `root ::= ${literal('{"segments":[')} (${sequences}) "]}"`,
    ...offer.beats.map(
      ({ id, options }) => `beat-${id} ::= ${anyOf(options.map((option) => literal(option.id)))}`,
    ),
    ...(talkers.length > 0 ? talkRules(talkers) : []),
  ].join('\n');
}
