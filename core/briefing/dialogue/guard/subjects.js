import { NOUNS, OTHER_WORDS } from '../words/index.js';

/** What a cohost calls a kind of fact, and how a fact of that kind reads. */
const KINDS_OF_FACT = [
  [/dividend|payout|yield|income|\bpays?\b/, /yield|dividend/],
  [/valuation|valued|multiple|ratio\b/, /times earnings|value/],
  [/earnings/, /earnings/],
  [/(?:its|the) high\b(?! and| or)/, /high/],
  [/(?:its|the) low\b/, /low/],
  [/volume/, /volume/],
];
const WEEKDAY = /(?:mon|tues|wednes|thurs|fri|satur|sun)day/g;

/** Whether `facts` have each weekday and each kind of fact that `words` name. */
export function areSubjectsOf(words, facts) {
  const told = facts.map(({ text }) => text.toLowerCase()).join(' ');
  return (
    (words.match(WEEKDAY) ?? []).every((day) => told.includes(day)) &&
    KINDS_OF_FACT.every(([name, wording]) => !name.test(words) || wording.test(told))
  );
}

const LEAD_IN =
  /(?<=^|, |^(?:and|but|now) )(?:on|over|for|in|about|across|on to|with(?= the price)|against|this|your|versus|within|since|(?:compared|relative|next) (?:with|to)) ([a-z ]+)[:.]$/;
const SAYS_NOTHING = /^(?:the|this|its|your|of|to|past|now|stock|price|start)$/;
const OF_A_POSITION =
  /^(?:position|portfolio|holdings?|stake|shares?|account|wallet|money|what|you|hold|own|bought|in|it|end)$/;

/** A lead-in that only repeats its fact's words ("Over the past week,") adds nothing to judge. */
export function withoutLeadIn(plainWords, fact) {
  const ofTheFact = fact.text
    .toLowerCase()
    .replace(/\w+day\b/g, '$& day')
    .split(/\P{L}+/u);
  const isLent = (word) =>
    ofTheFact.includes(word) ||
    (fact.personal && OF_A_POSITION.test(word)) ||
    KINDS_OF_FACT.some(([name, wording]) => name.test(word) && wording.test(fact.text));
  const isPlain = (word) =>
    SAYS_NOTHING.test(word) || NOUNS.get(word) === 'TOPIC' || OTHER_WORDS.get(word) === 'ATTRIBUTE';
  return plainWords.replace(LEAD_IN, (leadIn, words) =>
    words.split(' ').every((word) => isLent(word) || isPlain(word)) ? 'okay:' : leadIn,
  );
}
