import { resolveCohosts } from '../cohosts.js';
import { DEFAULT_MUSIC, gapsFor } from '../themes.js';
import { dayWayOf } from './facts/gains.js';
import { listWayOf } from './facts/portfolio.js';
import { subjectsOf } from './facts/subjects.js';
import { menuOf, offerOf, resolveChoice } from './dialogue/wording-choices.js';
import { seededRandom } from '../random.js';
import { createScriptBuilder } from './wording/script-builder.js';
import { fitToLength, TARGET_SECONDS } from './planning/fit-length.js';
import { materialOf, optionalItemsFor } from './planning/optional-items.js';

/** As a share of the length: a show this late gets no more talk, and then loses a detail. */
const LATE_FOR_TALK = 0.04;
const LATE_FOR_DETAIL = 0.06;

const DAY_MS = 86_400_000;

function moodOf(subjects, gains) {
  const way = dayWayOf(gains) ?? (subjects.length === 1 ? subjects[0].way : listWayOf(subjects));
  return way === 'up' || way === 'down' ? way : 'flat';
}

/**
 * Plans a briefing. Its chapters are then performed once each, in order: `offer(i)` gives the true
 * lines that a model may arrange (null for the code's own chapters), and `perform(i, choice)` the
 * segments. The same request, time, seed and choices always give the same script.
 */
export function planShow(request, { now, seed = now }) {
  const cohosts = resolveCohosts(request.cohostIds, request.ownCohosts);
  const gaps = gapsFor(request.music ?? DEFAULT_MUSIC);
  const style = { brisk: request.length === 'short', day: Math.floor(now / DAY_MS) };
  const setting = { request, now, seed, cohosts, gaps, style };
  const random = seededRandom(seed);
  const subjects = subjectsOf(request, now);
  const material = materialOf(subjects, request, random);
  const plan = fitToLength(material, optionalItemsFor(material, random), setting);
  const chapters = plan.chapters.map(({ kind, title, symbol, type }, index) => ({
    index,
    kind,
    title,
    ...(symbol && { symbol, type }),
  }));

  const builder = createScriptBuilder(setting);
  const talked = new Set();
  let due = 0;
  const lateness = () => (builder.seconds() - plan.starts[due]) / TARGET_SECONDS[request.length];
  const draft = (index) => {
    if (index !== due) throw new Error(`Chapter ${due} is next, not chapter ${index}`);
    const { topics, ...chapter } = plan.chapters[index];
    const cut = lateness() > LATE_FOR_DETAIL && topics.length > 2 && topics.at(-1).interest;
    return builder.draft({ ...chapter, topics: cut ? topics.slice(0, -1) : topics });
  };

  return {
    mood: moodOf(subjects, request.gains),
    chapters,
    cohosts,
    personas: cohosts.map(({ id, name, persona }) => ({ id, name, persona })),
    /** Estimated seconds, with the theme and the pauses. */
    seconds: plan.seconds,

    offer(index) {
      if (!plan.chapters[index].arranged) return null;
      const offer = offerOf(menuOf(draft(index)));
      return { title: chapters[index].title, ...offer, talk: lateness() < LATE_FOR_TALK };
    },

    perform(index, choice) {
      const drafted = draft(index);
      const allowTalk = lateness() < LATE_FOR_TALK;
      const said =
        choice && plan.chapters[index].arranged
          ? resolveChoice(menuOf(drafted), choice, { cohosts, talked, allowTalk })
          : drafted.exchanges;
      due += 1;
      return builder.perform(said, chapters[index]);
    },
  };
}
