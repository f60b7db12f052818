import { PAUSE_SECONDS } from '../../pauses.js';
import { estimateSeconds, splitSentences } from '../../speech/index.js';

const ONE_PIECE_CHARACTERS = 200;

/** A line is voiced in one piece, so that it flows. A headline is voiced apart from its source. */
function sentencesOf({ spoken, role, personal, greeting }) {
  const isSplit = role === 'story' || spoken.length > ONE_PIECE_CHARACTERS;
  const pieces = isSplit ? splitSentences(spoken) : [spoken];
  return pieces.map((piece) => ({ spoken: piece, personal, ...(greeting && { greeting }) }));
}

function followsOf(previous) {
  if (!previous) return 'subject';
  return previous.at(-1).text.endsWith('?') ? 'question' : 'remark';
}

/**
 * A chapter's lines as segments, `{speaker, text, spoken, author, chapter, follows, slower,
 * sentences, told}`. Neighbours by one speaker become one segment, so that speakers alternate.
 */
export function segmentsOf(lines, chapter) {
  const groups = [];
  for (const line of lines) {
    if (groups.at(-1)?.[0].speaker === line.speaker) groups.at(-1).push(line);
    else groups.push([line]);
  }
  return groups.map((group, at) => ({
    speaker: group[0].speaker,
    text: group.map(({ text }) => text).join(' '),
    spoken: group.map(({ spoken }) => spoken).join(' '),
    author: group.some(({ author }) => author === 'model') ? 'model' : 'code',
    chapter,
    follows: followsOf(groups[at - 1]),
    slower: Boolean(group[0].slower),
    sentences: group.flatMap(sentencesOf),
    told: group.flatMap(({ told = [] }) => told),
  }));
}

/** How long worded chapters would take on air, with the theme and the pauses. */
export function secondsOf(chapters, { cohosts, gaps }) {
  const lineSeconds = ({ speaker, spoken }, at) =>
    estimateSeconds(
      spoken,
      cohosts.find(({ id }) => id === speaker),
    ) + (at === 0 ? gaps.chapter : PAUSE_SECONDS.remark);
  return chapters
    .flatMap(({ lines }) => lines.map(lineSeconds))
    .reduce((sum, seconds) => sum + seconds, gaps.start + gaps.end - gaps.chapter);
}
