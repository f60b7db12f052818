import { storiesFor } from '../news/stories.js';
import { isLarge } from './moves.js';
import { plain } from './phrases.js';
import { belongsTo } from './subjects.js';
import { dayNumber, memoryKey } from './told.js';
import { topicOn } from './topic.js';

/** The interest of a subject's first, second and third story, before the story's own weight. */
const INTEREST = [60, -4, -42];
const LEAST_EXPLAINED_PCT = 1;

function storyTopic(subject, story, at, { subjects, now }) {
  const { kind, timing, day, quoted, source, weight, event, headline } = story;
  const personal = subjects.some(
    ({ short }) => short.personal && quoted.spoken.includes(short.spoken),
  );
  const published = plain(['today', 'yesterday'].includes(day) ? day : `on ${day}`);
  return topicOn(subject, 'story', {
    traits: [kind, timing, at > 0 && 'further', story.unconfirmed && 'unconfirmed'],
    slots: { headline: { ...quoted, personal }, source, published },
    interest: Math.max(1, INTEREST[at] + 60 * weight),
    told: [[memoryKey(subject.symbol, 'story', event), dayNumber(now)]],
    headline,
  });
}

/** One reason is enough, and a move too small to ask about needs none. */
const reasonAmong = (stories, { change }) =>
  Math.abs(change) >= LEAST_EXPLAINED_PCT && stories.find(({ kind }) => kind === 'reason');

/** Gives `storiesOf(subject)`: its stories not yet heard, best first. `subjects` come in rank. */
export function storyTopics(subjects, { request: { news = [], timeZone }, now, heard }) {
  const quotes = subjects.map(({ quote }) => quote);
  const stories = storiesFor({ quotes, news, now, timeZone, heard: heard.events() });
  return (subject) =>
    stories
      .filter(belongsTo(subject))
      .filter((story, _, own) => story.kind !== 'reason' || story === reasonAmong(own, subject))
      .slice(0, INTEREST.length)
      .map((story, at) => storyTopic(subject, story, at, { subjects, now }));
}

/** A listener who hears of a large move asks why, and "we don't know" is an answer. */
export const noStoryTopic = (subject) =>
  subject.kind === 'company' && isLarge(subject) && topicOn(subject, 'noStory', { interest: 50 });
