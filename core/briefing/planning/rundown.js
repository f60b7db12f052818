import { beatById } from '../../cohosts.js';
import { plain } from '../facts/phrases.js';
import { namedTopics } from '../facts/roll-call.js';
import { topic } from '../facts/topic.js';
import { specialistIn } from './beats.js';

const chapter = (kind, title, topics, more) => ({
  kind,
  title,
  topics: topics.filter(Boolean),
  ...more,
});

function subjectChapter({ subject, move }, details, isListed) {
  if (!isListed) return chapter('market', 'The market', [move, ...details]);
  const { symbol, type, short } = subject;
  const title = short.text.replace(/^the /, 'The ');
  return chapter('mover', title, [move, ...details], { symbol, type, name: short.text });
}

/** Every subject without a chapter, one direction at a time: with its figure, or only by name. */
function rollTopics(rest, granted, { timing, tally, rollEnd }) {
  const unsaid = rest.filter(({ mention, inOpening }) => !granted.has(mention) && !inOpening);
  const lists = namedTopics(
    unsaid.map(({ subject }) => subject),
    timing.dayWords,
  )
    // One name alone takes a sentence anyway, so it may as well have its figure.
    .filter(({ mentions }) => mentions.length > 1);
  const named = lists.flatMap(({ mentions }) => mentions);
  const singles = rest
    .filter(
      (each) =>
        granted.has(each.mention) || (unsaid.includes(each) && !named.includes(each.subject)),
    )
    .map(({ mention }) => mention);
  const ways = tally && tally.way === 'down' ? ['down', 'up', 'flat'] : ['up', 'down', 'flat'];
  const moves = ways.flatMap((way) =>
    [...singles, ...lists].filter(({ traits }) => traits.has(way)),
  );
  return [moves.length > 1 && tally, ...moves, timing.noteFor(named), ...rollEnd];
}

/**
 * Each cohost's own chapter: what their beat turned up about subjects that have no chapter. Its
 * figures may not be the day's, so its lead-in is said however little talk is wanted.
 */
const beatChapters = (topics, cohosts) =>
  cohosts.flatMap((cohost) => {
    const own = topics.filter((each) => specialistIn(each, cohosts) === cohost);
    const { beat } = cohost;
    const leadIn = topic('leadIn', { traits: [beat], beat });
    return own.length > 1 ? chapter('beat', beatById(beat).name, [leadIn, ...own]) : [];
  });

/** The chapters, `{kind, title, topics, symbol?, type?, name?}`, of a show that says `wanted`. */
export function rundownOf(material, { featured, wanted }, { cohosts, weekday }) {
  const { coverage, covered } = material;
  const granted = new Set(wanted);
  const said = (topics) => topics.filter((each) => !each.interest || granted.has(each));
  const detailsOf = ({ today, background }) => said([...today, ...background]);
  const withChapter = featured.filter((each, at) => at === 0 || detailsOf(each).length > 0);
  const [lead, ...others] = withChapter.map((each) =>
    subjectChapter(each, detailsOf(each), covered.includes(each.subject)),
  );
  const rest = coverage.filter((each) => !withChapter.includes(each));
  const listed = rest.filter(({ subject }) => covered.includes(subject));

  return [
    chapter('opening', 'Your day', material.opening),
    lead,
    chapter('catchUp', 'Since you last listened', said(material.catchUp)),
    ...others,
    chapter('roll', 'The rest of the list', rollTopics(listed, granted, material)),
    chapter(
      'news',
      'Also in the news',
      rest.flatMap(({ today }) => said(today)),
    ),
    ...beatChapters(
      rest.flatMap(({ background }) => said(background)),
      cohosts,
    ),
    chapter('week', 'The week', said(material.week)),
    chapter('totals', 'Where you stand', said(material.totals)),
    chapter('closing', 'Sign-off', [topic('disclaimer', { slots: { weekday: plain(weekday) } })]),
  ].filter((each) => each?.kind === 'opening' || each?.topics.length > 0);
}
