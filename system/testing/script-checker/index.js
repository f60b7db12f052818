import { sayName } from '#core/speech/index.js';
import { directionOf } from './arithmetic.js';
import { instrumentFigures, portfolioFigures } from './figures.js';
import { statesTheTruth } from './statements.js';

/*
 * Checks a transcript against the data that it came from. It shares nothing with the code that
 * writes or guards the script: it reads the text, and does its own arithmetic on whole histories.
 * Only the spelling of names is borrowed.
 */
const UP = `up rose risen rises? gain(?:s|ed)? high(?:er|est)? above climbed advanced leapt jumped surged
  rallied added made.you earned.you better.off best.day`;
const DOWN = `down fell fallen falls? loss(?:es)? lost low(?:er|est)?(?!.point) below dropped slipped dipped
  eased slid shed sank declined tumbled plunged cost.you took worse.off worst.day`;
const anyOf = (words) => words.split(/\s+/).join('|');
const DIRECTION = new RegExp(`\\b(?:(${anyOf(UP)})|${anyOf(DOWN)})\\b`, 'gi');
const FIGURE = /\d[\d,]*(?:\.\d+)?(%| (?:m|b|tr|quadr)illion)?/g;
const SCALES = { ' million': 1e6, ' billion': 1e9, ' trillion': 1e12, ' quadrillion': 1e15 };
const TIMES =
  /\b52[- ]week|\d+(?::\d+)? [AP]M\b|\b(?:Jan|Feb|Mar|Apr|May|Ju|Aug|Sep|Oct|Nov|Dec)[a-z]* \d+(?:, \d{4})?/g;

/** Whether a figure as written is a fact's value, rounded to the digits that it shows. */
function shows(written, suffix = '', { unit, value, slack = 0 }) {
  const [whole, decimals = ''] = written.replace(suffix, '').replaceAll(',', '').split('.');
  const scale = SCALES[suffix] ?? 1;
  const said = Number(`${whole}.${decimals}0`) * scale;
  const step = Math.min(scale * 10 ** -decimals.length, said);
  const room = Math.max(step * 0.5001, slack * said);
  return (suffix === '%') === (unit === '%') && Math.abs(Math.abs(value) - said) <= room;
}

/** Replaces each instrument's name with a mark of letters, and gives a way to read marks back. */
function nameMarker(items) {
  // Full names come first, since one listing's full name can be another's short one.
  const spellings = [({ text }) => text, ({ short }) => short.text].flatMap((formOf) =>
    items.flatMap((item, at) => {
      const name = formOf(sayName(item));
      return [name, name[0].toUpperCase() + name.slice(1)].map((spelling) => ({ spelling, at }));
    }),
  );
  const escape = ({ spelling }) => spelling.replace(/[^\w ]/g, '\\$&');
  const longestFirst = [...spellings].sort((a, b) => b.spelling.length - a.spelling.length);
  const pattern = new RegExp(`(?<![\\w'])(?:${longestFirst.map(escape).join('|')})(?![\\w'])`, 'g');
  const markOf = (name) =>
    `<${'x'.repeat(1 + spellings.find((each) => each.spelling === name).at)}>`;
  return {
    mark: (text) => text.replace(pattern, markOf),
    named: (text) => [...text.matchAll(/<(x+)>/g)].map(([, marks]) => items[marks.length - 1]),
  };
}

const lettersOf = (text) => text.replace(/[^\p{L}\d]/gu, '');

const directionsIn = (sentence) =>
  [...sentence.matchAll(DIRECTION)].map((match) => ({ at: match.index, sign: match[1] ? 1 : -1 }));

function figureFaults(sentence, allowed) {
  const directions = directionsIn(sentence);
  return [...sentence.matchAll(FIGURE)].flatMap((figure) => {
    const written = figure[0].replace(/,$/, '');
    const matches = allowed().filter((each) => shows(written, figure[1], each));
    const distance = ({ at }) => Math.abs(at - figure.index);
    const [nearest] = directions.toSorted((a, b) => distance(a) - distance(b));
    const agrees = ({ signed, value }) => !signed || Math.sign(value) === nearest?.sign;
    if (!matches.length) return `untraceable ${written}`;
    return matches.some(agrees) ? [] : `wrong direction for ${written}`;
  });
}

function faultsInSentence(sentence, { about, chapter }, data) {
  const ofPortfolio = about.length === 0 || chapter.kind === 'totals';
  const allowed = () =>
    ofPortfolio
      ? portfolioFigures(sentence, data)
      : about.flatMap((quote) => instrumentFigures(sentence, quote, data, chapter));
  const [{ sign } = {}] = directionsIn(sentence);
  const misdirected =
    chapter.kind === 'roll' && sign
      ? about.filter((quote) => directionOf(quote, data.now) !== sign)
      : [];
  return [
    ...figureFaults(sentence.replace(TIMES, 'then'), allowed),
    ...misdirected.map(({ symbol }) => `wrong direction for ${symbol}`),
    ...(sentence.endsWith('?') || statesTheTruth(sentence, { quote: about[0], sign }, data)
      ? []
      : ['untrue']),
  ].map((fault) => `${fault} in "${sentence}" (${about.map(({ symbol }) => symbol)})`);
}

/** Every figure that cannot be traced to what it is said to be, and every wrong direction. */
export function faultsIn(segments, { request, histories, now }) {
  const { news, title } = request;
  const quotes = [...request.quotes, request.market ?? []].flat();
  const { mark, named } = nameMarker(quotes);
  const opening = segments.filter(({ chapter }) => chapter.index === 0).map(({ text }) => text);
  const market = named(mark(opening.join(' '))).find(({ type }) => type === 'index');
  const faults = [];
  let about = [];

  for (const { text, chapter } of segments) {
    const unquoted = text
      .replace(`“${title}”`, 'this')
      .replace(/“(.*?)”(?=\.(?: |$))/g, (_, quoted) => {
        const cited = news.some(
          (each) =>
            lettersOf(each.headline).includes(lettersOf(quoted)) && text.includes(each.source),
        );
        if (!cited) faults.push(`uncited "${quoted}"`);
        return 'this';
      });
    for (const sentence of mark(unquoted).split(/(?<=[.?!]) /)) {
      const subject =
        quotes.find(({ symbol }) => symbol === chapter.symbol) ??
        (chapter.kind === 'market' && market);
      const here = [...new Set([...named(sentence), subject || []].flat())];
      const carriesOn = chapter.kind === 'beat' && here.every(({ type }) => type === 'index');
      if (/buys about|traveller/.test(sentence))
        about = quotes.filter(({ type }) => type === 'forex');
      about = carriesOn ? [...here, ...about] : here;
      faults.push(
        ...faultsInSentence(sentence, { about, chapter }, { request, histories, market, now }),
      );
    }
  }
  return faults;
}
