import { seededRandom } from '../../random.js';
import { dayNumber, restKey } from '../facts/told.js';
import { beatOf, specialistIn } from './beats.js';

const BONUS = { onBeat: 58, leadingStory: 45, leadMilestone: 25 };
/** What is left of a background fact's interest beside the day's news, off its day and off these beats. */
const DISCOUNT = { background: 0.7, offDay: 0.25, offBeat: 0.25 };
/** Too little to air, unless it is the show's one fundamental. */
const FAINT = 0.01;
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
export function interestFor({ coverage }, { request, cohosts, heard, now, rules }) {
  const leaders = coverage.slice(0, LEADERS).map(({ subject }) => subject);
  const isResting = (topic) => heard.daysSince(restKey(topic, request)) < topic.restDays;
  // Where these cohosts' beats have something on a subject, other beats' background comes last.
  // On a short list everything would fit, and all pairs would sound alike, so there it is left out.
  const offBeat = rules.allBeats || coverage.length > rules.featured ? DISCOUNT.offBeat : FAINT;
  const crowdedOut = coverage.flatMap(({ background }) =>
    background.some((topic) => specialistIn(topic, cohosts) && !isResting(topic))
      ? background.filter((topic) => beatOf(topic) && !specialistIn(topic, cohosts))
      : [],
  );
  return (topic) => {
    const { kind, traits, subject, group, restDays } = topic;
    if (isResting(topic)) return 0;
    if (crowdedOut.includes(topic)) return offBeat * topic.interest;
    if (kind === 'story' && !traits.has('further')) {
      const leads = leaders.includes(subject) || traits.has('market');
      return topic.interest + (leads ? BONUS.leadingStory : 0);
    }
    const isOnBeat = Boolean(specialistIn(topic, cohosts));
    if (kind === 'story' && !isOnBeat && !leaders.includes(subject)) return topic.interest / 2;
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
