import { DEFAULT_TALK, resolveCohosts } from '../cohosts.js';
import { DEFAULT_MUSIC, gapsFor } from '../themes.js';
import { weekdayAt } from './facts/days.js';
import { dayNumber } from './facts/told.js';
import { recall } from './memory.js';
import { LENGTH_RULES } from './planning/lengths.js';
import { materialOf } from './planning/material.js';
import { isStaple, rankingOf } from './planning/ranking.js';
import { fitToLength } from './wording/fit-length.js';
import { segmentsOf } from './wording/segments.js';

/** The opening cannot wait for a chat model, and these others give it nothing to talk about. */
const WORDED_BY_CODE = ['opening', 'roll', 'closing'];

const settingOf = (request, now, seed) => ({
  request,
  now,
  seed,
  cohosts: resolveCohosts(request.cohostIds, request.ownCohosts),
  rules: LENGTH_RULES[request.length],
  talk: request.talk ?? DEFAULT_TALK,
  gaps: gapsFor(request.music ?? DEFAULT_MUSIC),
  heard: recall(request.memory, now),
  weekday: weekdayAt(now, request.timeZone),
  sample: [...request.quotes, request.market].some((quote) => quote?.sample),
});

/**
 * Plans a briefing, and returns the show. It yields every few milliseconds, so that a server can
 * answer others meanwhile. The same request, time and seed always give the same show. All
 * listeners have the day's seed, so that they tend to get the same talk, and share its audio.
 * `draft(index)` gives a chapter's lines for a chat model to rework, or null if it may not, and
 * `perform(index, lines)` gives its segments, from the phrasebook's lines if given none.
 */
export function* planningSteps(request, { now, seed = dayNumber(now) }) {
  const setting = settingOf(request, now, seed);
  const material = yield* materialOf(setting);
  yield;
  const plan = yield* fitToLength(material, rankingOf(material, setting), setting);
  const topics = plan.chapters.flatMap((chapter) => chapter.topics);
  const chapters = plan.chapters.map(({ kind, title, symbol, type, name }, index) => ({
    index,
    kind,
    title,
    ...(symbol && { symbol, type, name }),
  }));

  return {
    chapters,
    cohosts: setting.cohosts,
    talk: setting.talk,
    length: request.length,
    mood: material.way ?? 'flat',
    /** Estimated seconds, with the theme and the pauses. */
    seconds: plan.seconds,
    stories: topics
      .filter(({ kind }) => kind === 'story')
      .map(({ subject, headline }) => ({ symbol: subject.symbol, headline })),
    /** What it chose to say beyond what it must, each as `{kind, symbol?, staple}`. */
    optionalFacts: topics
      .filter(({ interest }) => interest)
      .map((topic) => ({
        kind: topic.kind,
        symbol: topic.subject?.symbol,
        staple: isStaple(topic),
      })),
    draft: (index) =>
      WORDED_BY_CODE.includes(chapters[index].kind) ? null : plan.chapters[index].lines,
    perform: (index, lines) => segmentsOf(lines ?? plan.chapters[index].lines, chapters[index]),
  };
}
