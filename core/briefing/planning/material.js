import { LIMITS } from '../../limits.js';
import { sortedBy } from '../../sorting.js';
import { caveatTopics } from '../facts/caveats.js';
import { fundamentalTopics, valueMovedTopic } from '../facts/fundamentals.js';
import { milestonesOf } from '../facts/milestones.js';
import { aloneTopic, buysTopic, moveTopic, perShareTopic } from '../facts/moves.js';
import { pastYearTopics } from '../facts/past-year.js';
import { PERIODS, periodTopics } from '../facts/periods.js';
import { moneyMovers, positionDayTopic, positionTopics } from '../facts/positions.js';
import { resultTopic, tallyTopic, verdictTopic } from '../facts/result.js';
import { moreTopic, unrankedTopics } from '../facts/roll-call.js';
import { catchUpTopics, weekTopics } from '../facts/round-ups.js';
import { noStoryTopic, storyTopics } from '../facts/stories.js';
import { hasMoved, isPriced, isRanked, subjectsOf } from '../facts/subjects.js';
import { timingOf } from '../facts/timing.js';
import { totalTopics } from '../facts/totals.js';

const WEEK_ENDS = ['Friday', 'Saturday', 'Sunday'];

const present = (topics) => topics.filter(Boolean);

/**
 * All that could be said of one subject: its `move`, what follows from `today`'s session in the
 * order on air, its `background`, and its `mention` for the roll call if it gets no chapter.
 */
function coverageOf(subject, context) {
  const { ranked, market, movers, result, timing, storiesOf, request, now } = context;
  const when = timing.when(subject);
  const inOpening = subject === market || subject === result?.subject;
  const leads = subject === ranked[0] && hasMoved(subject) && ranked.filter(isPriced).length > 1;
  const { ofMove, payouts } = milestonesOf(subject, now);
  const stories = storiesOf(subject);
  const isReason = ({ traits }) => traits.has('reason');
  const surprise = Math.min(2, Math.abs(subject.change) / subject.usualPct);
  return {
    subject,
    inOpening,
    move: moveTopic(inOpening ? 'price' : 'move', subject, {
      when,
      traits: [leads && 'leads', movers.roleOf(subject)],
    }),
    mention: moveTopic(inOpening ? 'price' : 'move', subject, {
      when,
      traits: ['passing'],
      interest:
        (ranked.length <= 8 ? 100 : 6) +
        (inOpening || subject.size === 'small' ? 0 : 14 + 30 * surprise),
    }),
    today: present([
      aloneTopic(subject, context.subjects),
      ...ofMove,
      perShareTopic(subject),
      valueMovedTopic(subject),
      ...stories.filter(isReason),
      leads && stories.length === 0 && request.news?.length > 0 && noStoryTopic(subject),
      positionDayTopic(subject, context),
      ...stories.filter((story) => !isReason(story)),
      ...payouts,
    ]),
    background: present([
      buysTopic(subject),
      ...periodTopics(subject, market),
      ...pastYearTopics(subject, now),
      ...fundamentalTopics(subject),
      ...positionTopics(subject, context),
    ]),
  };
}

/** The biggest movers, though a holding that moved the listener's money is never the one cut. */
function coveredOf(subjects, { movers, market }) {
  const isEssential = (subject) =>
    [subjects[0], market].includes(subject) || movers.roleOf(subject)
      ? 2
      : Number(movers.shareOf(subject) > 0.5);
  const kept = sortedBy(subjects, (subject) => -isEssential(subject)).slice(
    0,
    LIMITS.briefingSymbols,
  );
  return subjects.filter((subject) => kept.includes(subject));
}

/** Every topic that the data supports, whatever the length, by the chapter that it belongs in. */
export function* materialOf(setting) {
  const { request, now, weekday } = setting;
  const { gains, timeZone } = request;
  const clock = { now, timeZone };
  const { subjects, market } = subjectsOf(request, now);
  const ranked = subjects.filter(isRanked);
  const movers = moneyMovers(subjects, gains);
  const covered = coveredOf(subjects, { movers, market });
  const told = [...new Set(present([...covered.filter(isRanked), market]))];
  const result = resultTopic(subjects, request);
  const timing = timingOf(ranked, [result?.slots.when.text, market?.day.text], clock);
  yield;
  const storiesOf = storyTopics(told, setting);
  const context = {
    ...setting,
    gains,
    subjects,
    ranked,
    market,
    movers,
    result,
    timing,
    storiesOf,
  };
  const coverage = [];
  for (const subject of told) {
    yield;
    coverage.push(coverageOf(subject, context));
  }
  const endsWeek = WEEK_ENDS.includes(weekday);
  const periods = Object.keys(PERIODS).filter((period) => !endsWeek || period !== 'week');

  return {
    covered,
    movers,
    timing,
    way: result?.way,
    opening: present([
      result,
      market &&
        market !== result?.subject &&
        moveTopic('market', market, { when: timing.statedWhen(market) }),
      verdictTopic(result, market, gains),
      timing.openingNote,
      ...caveatTopics(covered, gains, now),
    ]),
    coverage,
    tally: result?.kind === 'result' && subjects.length > 4 && tallyTopic(subjects),
    rollEnd: present([
      ...unrankedTopics(
        covered.filter((subject) => !isRanked(subject)),
        clock,
      ),
      moreTopic(covered.length, subjects.length),
    ]),
    catchUp: catchUpTopics(covered.filter(isRanked), context),
    week: endsWeek ? present(weekTopics(ranked, context)) : [],
    totals: present(totalTopics(subjects, gains, periods)),
  };
}
