import { COHOSTS } from '../../cohosts.js';
import { DAY_MS } from '../../market/history.js';
import { weekdayAt } from '../facts/days.js';
import { plain, typedName } from '../facts/phrases.js';
import { topic } from '../facts/topic.js';
import { linesFor } from '../phrasebook/index.js';
import { fill } from './choose-line.js';

export const nameOf = ({ name, own }) =>
  own ? (typedName(name) ?? plain('your cohost')) : plain(name);

function fixedLine(kind, cohost, weekday) {
  const slots = { me: nameOf(cohost), weekday: plain(weekday) };
  return fill(linesFor(kind, topic(kind, { slots }), cohost.manner)[0], slots);
}

export const greetingOf = (cohost, { weekday, sample }) =>
  fixedLine(sample ? 'sampleGreeting' : 'greeting', cohost, weekday);

/** The second cohost's hello, for a show with no intro music to cover the first voicing. */
export const helloOf = (cohost) => fixedLine('hello', cohost);

/**
 * The lines that can open a show around `now`, in any time zone, to be voiced before anyone asks
 * for them. Today's come first. `sample` says whether prices are samples, if that is known.
 */
export function fixedLines({ now, sample }) {
  const forEach = (lineOf) =>
    COHOSTS.map((each) => ({ cohostId: each.id, voice: each.voice, spoken: lineOf(each).spoken }));
  const greetings = (days) =>
    (sample === undefined ? [false, true] : [sample]).flatMap((isSample) =>
      forEach((each) =>
        greetingOf(each, { weekday: weekdayAt(now + days * DAY_MS), sample: isSample }),
      ),
    );
  return [...greetings(0), ...forEach(helloOf), ...greetings(-1), ...greetings(1)];
}
