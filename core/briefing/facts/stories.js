import { storiesFor } from '../news/stories.js';
import { isLarge } from './moves.js';
import { plain } from './phrases.js';
import { belongsTo } from './subjects.js';
import { dayNumber, memoryKey } from './told.js';
import { topicOn } from './topic.js';

/** The interest of a subject's first, second and third story, before the story's own weight. */
const INTEREST = [60, -4, -42];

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

/** Gives `storiesOf(subject)`: its stories not yet heard, best first. `subjects` come in rank. */
export function storyTopics(subjects, { request: { news = [], timeZone }, now, heard }) {
  const quotes = subjects.map(({ quote }) => quote);
  const stories = storiesFor({ quotes, news, now, timeZone, heard: heard.events() });
  return (subject) =>
    stories
      .filter(belongsTo(subject))
      .map((story, at) => storyTopic(subject, story, at, { subjects, now }));
}

/** A listener who hears of a large move asks why, and "we don't know" is an answer. */
export const noStoryTopic = (subject) =>
  subject.kind === 'company' && isLarge(subject) && topicOn(subject, 'noStory', { interest: 50 });
