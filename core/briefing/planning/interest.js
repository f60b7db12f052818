import { seededRandom } from '../../random.js';
import { dayNumber, restKey } from '../facts/told.js';
import { beatOf, specialistIn } from './beats.js';

const BONUS = { onBeat: 48, leadingStory: 45, leadMilestone: 25 };
/** What is left of a background fact's interest beside the day's news, and on a day not its own. */
const DISCOUNT = { background: 0.7, offDay: 0.25 };
const ROTATION_DAYS = 3;
const LEADERS = 3;

/**
 * Background facts take turns by the calendar, one day in three. So listeners with different
 * memories still tend to get the same fact about a subject on a day, and share its audio.
 */
function isOffDay({ subject, kind, variant, restDays, personal }, now) {
  if (!subject || personal || !(restDays >= ROTATION_DAYS)) return false;
  const firstDay = Math.floor(seededRandom(subject.symbol, kind, variant)() * ROTATION_DAYS);
  return dayNumber(now) % ROTATION_DAYS !== firstDay;
}

/** Gives `interestOf(topic)`: its interest to this listener today, with these cohosts. */
export function interestFor({ coverage }, { request, cohosts, heard, now }) {
  const leaders = coverage.slice(0, LEADERS).map(({ subject }) => subject);
  return (topic) => {
    const { kind, traits, subject, group, restDays } = topic;
    if (heard.daysSince(restKey(topic, request)) < restDays) return 0;
    if (kind === 'story' && !traits.has('further')) {
      const leads = leaders.includes(subject) || traits.has('market');
      return topic.interest + (leads ? BONUS.leadingStory : 0);
    }
    const isOnBeat = Boolean(specialistIn(topic, cohosts));
    if (!restDays || !beatOf(topic)) {
      const sizesUpTheLead = subject === leaders[0] && ['size', 'level'].includes(group);
      return (
        topic.interest + (sizesUpTheLead ? BONUS.leadMilestone : 0) + (isOnBeat ? BONUS.onBeat : 0)
      );
    }
    const share = DISCOUNT.background * (isOffDay(topic, now) ? DISCOUNT.offDay : 1);
    return share * topic.interest + (isOnBeat ? BONUS.onBeat : 0);
  };
}
