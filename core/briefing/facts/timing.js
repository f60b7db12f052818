import { sayMoment } from '../../speech/index.js';
import { asOfTopic } from './caveats.js';
import { commonDay } from './days.js';
import { join, plain } from './phrases.js';

/**
 * Decides where a show says which day or time a figure is from. `statedDays` are those that the
 * opening states: a move goes without its day only when it can be no other.
 */
export function timingOf(ranked, statedDays, clock) {
  const stale = ranked.filter((subject) => subject.stale);
  const mostlyStale = stale.length > ranked.length / 2;
  const sharedDay = (live) => commonDay(ranked.filter((subject) => subject.live === live))?.text;
  const obvious = { true: sharedDay(true), false: sharedDay(false) };
  const dayWords = ({ day, live }) =>
    obvious[live] === day.text && statedDays.includes(day.text) ? plain('') : day;
  const needsTime = (subject) => subject.stale && !(mostlyStale && ranked.includes(subject));
  const asOf = ({ quote }) => join([plain('as of'), sayMoment(quote.asOf, clock)], ' ');

  return {
    dayWords,
    /** For a subject's own sentence. */
    when: (subject) => (needsTime(subject) ? asOf(subject) : dayWords(subject)),
    /** The same, but never left out. */
    statedWhen: (subject) => (needsTime(subject) ? asOf(subject) : subject.day),
    /** When most prices are stale, the opening says so for them all. */
    openingNote: mostlyStale && asOfTopic(stale, ranked.length, clock),
    /** For subjects that are only named. */
    noteFor: (named) => asOfTopic(named.filter(needsTime), ranked.length, clock),
  };
}
