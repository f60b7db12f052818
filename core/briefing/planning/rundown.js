import { sayNumber } from '../../speech/index.js';
import { caveatTopics } from '../facts/gains.js';
import { topic } from '../facts/phrases.js';
import { asOfTopic, moodTopic, onlyTopic, tallyTopic } from '../facts/portfolio.js';
import { DETAIL, rollTopics } from '../facts/roll-call.js';
import { going } from '../facts/subjects.js';

/** The leading movers get a chapter even when their move is all there is to say. */
const ALWAYS_FEATURED = 3;

const chapter = (kind, title, topics, more) => ({
  kind,
  title,
  topics: topics.filter(Boolean),
  ...more,
});

const leadIn = (kind, topics, least = 1) =>
  topics.length >= least ? [topic(kind, { leadsIn: true }), ...topics] : topics;

function moverChapter({ subject, move, details, news }) {
  const { symbol, type, short } = subject;
  const title = short.text.replace(/^the /, 'The ');
  return chapter('mover', title, [move, ...details, ...news], { symbol, type, arranged: true });
}

/** The stories that get a chapter: the leading ones, as far as the last with something to add. */
function featuredOf(stories, granted) {
  const refused = stories.findIndex(({ move }, rank) => !move || (rank > 0 && !granted.has(move)));
  const leading = refused === -1 ? stories : stories.slice(0, refused);
  let last = leading.findLastIndex(({ details }, rank) => rank < ALWAYS_FEATURED || details.length);
  // A headline alone is not worth a string of bare chapters to reach it: it has the news chapter.
  while (leading[last + 1]?.news.length) last += 1;
  return leading.slice(0, last + 1);
}

/** A comparison that only gathers up what the chapters have said would be a repeat. */
const addsTo =
  (featured) =>
  ({ gathers, about }) =>
    !about.some((subject) =>
      featured.some(
        (story) => story.subject === subject && story.details.some(({ kind }) => kind === gathers),
      ),
    );

function restChapters(rest, { detailOf, asOf, more, named }) {
  const ways = rest[0]?.way === 'down' ? ['down', 'up', 'flat'] : ['up', 'down', 'flat'];
  const roll = (...these) => rollTopics(rest, these, detailOf);
  const old = going(rest, 'old');
  // One old price is said with its time in a single sentence.
  const oldNote = old.length > 1 ? asOf('old', old) : null;
  const oldPrices = roll('old').map((each) =>
    oldNote ? each : { ...each, slots: { ...each.slots, ...asOf('old', old).slots }, facts: 'old' },
  );
  const moreNote =
    more > 0 && topic('more', { slots: { more: sayNumber(more), count: sayNumber(named) } });
  const notes = [...roll('unknown'), oldNote, ...oldPrices, ...roll('unpriced'), moreNote];
  const moves = leadIn('rollCall', roll(...ways), 2);
  return chapter('roll', 'The rest of the list', [...moves, ...notes]);
}

/** The chapters of a show in which `items` are granted, in their order on air. */
export function rundownOf(material, items, { request, now }) {
  const { subjects, essential } = material;
  const granted = new Set(items.map((item) => item.topic));
  const details = new Map([...essential].map((subject) => [subject, DETAIL.name]));
  for (const { subject, detail } of items) if (subject) details.set(subject, detail);
  const named = subjects.filter((subject) => details.has(subject));
  const said = (topics) =>
    topics.filter(
      (each) =>
        (!each.interest || granted.has(each)) && each.about.every((other) => details.has(other)),
    );
  const asOf = (kind, group) =>
    asOfTopic(kind, group, { total: named.length, now, timeZone: request.timeZone });

  const day = said(material.day);
  // The day's chapter gives the amounts of the holdings that drove it.
  const isNew = ({ kind, subject }) =>
    kind !== 'positionDay' || !day.some(({ about }) => about.includes(subject));
  const stories = material.stories
    .filter(({ subject }) => details.has(subject))
    .map((story) => ({
      ...story,
      details: said(story.details).filter(isNew),
      news: said(story.news),
    }));
  const featured = featuredOf(stories, granted);
  const rest = stories.slice(featured.length);
  const comparisons = said(material.comparisons).filter(addsTo(featured));
  const sample = request.quotes.some((quote) => quote.sample);
  const stale = named.filter((subject) => subject.stale);

  return [
    chapter('opening', 'Welcome', [
      topic('greet', { whole: true }),
      topic('join', { traits: [sample && 'sample'], whole: true }),
      moodTopic(subjects),
    ]),
    chapter('day', 'Your day', [
      onlyTopic(subjects),
      tallyTopic(subjects, request.title),
      ...day,
      ...caveatTopics(named, request.gains),
      asOf('stale', stale),
    ]),
    ...featured.map(moverChapter),
    restChapters(
      rest.map(({ subject }) => subject),
      {
        detailOf: (subject) => details.get(subject),
        asOf,
        more: subjects.length - named.length,
        named: named.length,
      },
    ),
    chapter('news', 'In the news', otherNews(rest), { arranged: true }),
    chapter(
      'compare',
      'Side by side',
      comparisons.length > 1 ? leadIn('compare', comparisons) : [],
      {
        arranged: true,
      },
    ),
    chapter('closing', 'Sign-off', [
      ...said(material.recap),
      topic('signOff'),
      topic('disclaimer'),
    ]),
  ].filter(({ topics }) => topics.length > 0);
}

/** Headlines for subjects without a chapter. Nothing has introduced them, so each line names one. */
function otherNews(stories) {
  const topics = stories
    .flatMap(({ news }) => news)
    .map((each) => ({ ...each, traits: new Set([...each.traits, 'elsewhere']) }));
  return leadIn('newsDesk', topics);
}
