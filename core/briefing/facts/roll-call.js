import { sayMoment, sayNumber, wordCount } from '../../speech/index.js';
import { pricesTold } from './moves.js';
import { listOf, waySlots } from './phrases.js';
import { sayLevel } from './subjects.js';
import { topic, topicOn } from './topic.js';

const MOST_NAMES = 5;
const MOST_NAME_WORDS = 14;

/** Splits subjects into even lists, each no longer than an ear can hold. */
function listsOf(subjects) {
  const words = wordCount(subjects.map(({ name }) => name.spoken).join(' '));
  const count = Math.ceil(Math.max(subjects.length / MOST_NAMES, words / MOST_NAME_WORDS));
  const edge = (at) => Math.round((at * subjects.length) / count);
  const lists = Array.from({ length: count }, (_, at) => subjects.slice(edge(at), edge(at + 1)));
  return lists.filter((list) => list.length > 0);
}

const namesOf = (list) => listOf(list.map(({ name }) => name));

/** Names subjects by the way that they went. `dayWords(subject)` says on which day, if it must. */
export function namedTopics(subjects, dayWords) {
  const keyOf = (subject) => `${subject.way} ${subject.live} ${dayWords(subject).text}`;
  return [...new Set(subjects.map(keyOf))].flatMap((key) =>
    listsOf(subjects.filter((subject) => keyOf(subject) === key)).map((list, at) => {
      const [first] = list;
      return topic('named', {
        traits: [
          first.way,
          first.live ? 'live' : 'closed',
          list.length === 1 && 'one',
          list.every(({ size }) => size === 'small') && 'small',
          at > 0 && 'further',
        ],
        slots: { ...waySlots(first.way), names: namesOf(list), when: dayWords(first) },
        told: pricesTold(list),
        mentions: list,
      });
    }),
  );
}

/** Those with no move to tell: an unknown change, a price that is days old, or no price at all. */
export function unrankedTopics(subjects, clock) {
  const lastPrice = (subject) => {
    const { quote, way, stale } = subject;
    return topicOn(subject, 'lastPrice', {
      traits: [way, stale && 'stale'],
      slots: { price: sayLevel(quote.price, subject), moment: sayMoment(quote.asOf, clock) },
    });
  };
  return [
    ...subjects.filter(({ quote }) => quote).map(lastPrice),
    ...listsOf(subjects.filter(({ quote }) => !quote)).map((list) =>
      topic('unpriced', { slots: { names: namesOf(list) } }),
    ),
  ];
}

export const moreTopic = (covered, total) =>
  total > covered &&
  topic('more', { slots: { count: sayNumber(covered), more: sayNumber(total - covered) } });
