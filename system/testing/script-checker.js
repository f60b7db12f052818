import { sayName } from '#core/speech/index.js';

/*
 * Checks a transcript against the request that it came from. It shares nothing with the code that
 * writes or guards the script: it reads the text, and does its own arithmetic. Only the spelling
 * of names is borrowed.
 */
const UP = 'up|rose|gain(?:s|ed)?|higher|climbed|advanced|leapt|jumped|added|adding|made you|green';
const DOWN =
  'down|fell|loss(?:es)?|lost|lower|dropped|slipped|dipped|eased|slid|tumbled|cost(?:ing)? you|red';
const DIRECTION = new RegExp(
  `\\b(?:(${UP}|put(?= \\S+ on your))|(${DOWN}|took(?= (?:about )?\\S+ (?:\\w+ )?off)))\\b`,
  'gi',
);
/** Turns of phrase in which a direction word points nowhere. */
const IDIOMS =
  /\b(?:add up|next up|heads up|(?:further|back) down the \w+|down to the sideline|break that down|kicked up|makes up|the (?:green|red) side:|neither up nor down|up or down|so the rest together \w+ money|rest together)/gi;
const FIGURE = /\d[\d,]*(?:\.\d+)?(%| (?:m|b|tr|quadr)illion)?/g;
const SCALES = { ' million': 1e6, ' billion': 1e9, ' trillion': 1e12, ' quadrillion': 1e15 };
const TIMES = /\b52[- ]weeks?|\d+(?::\d+)? [AP]M\b|\b[A-Z][a-z]+ \d+, \d{4}/g;
const FIVE_DAYS = 5 * 86_400_000;

/** The day's change in percent, or NaN when the quote has none that may be said. */
function changeIn({ price, prevClose, asOf }, now) {
  const usable = price / prevClose < 20 && price / prevClose > 1 / 20;
  return usable && now - Date.parse(asOf) <= FIVE_DAYS ? (price / prevClose - 1) * 100 : NaN;
}

const fact = (unit, value, signed = false, slack = 0) => ({
  unit,
  value: Number(value ?? NaN),
  signed,
  slack,
});

const gainFacts = (gains = {}) => [
  fact('', gains.value),
  fact('', gains.gain, true),
  fact('', gains.dayChange, true),
  fact('%', gains.gainPct, true),
  fact('%', gains.dayPct, true),
];

function factsOf(quote, { fundamentals, gains }, now) {
  const mine = ({ symbol }) => symbol === quote.symbol;
  const { marketCap, peRatio, week52High, week52Low } = fundamentals.find(mine) ?? {};
  const position = gains?.positions.find(mine);
  const { price, prevClose } = quote;
  const sums = quote.type === 'forex' ? [100, 1000, 100_000] : [];
  return [
    fact('%', changeIn(quote, now), true),
    fact('', marketCap, false, 0.005),
    ...[price, peRatio, week52High, week52Low].map((value) => fact('', value)),
    fact('%', (1 - price / week52High) * 100),
    fact('%', (price / week52Low - 1) * 100),
    fact('', marketCap * (1 - prevClose / price), true, 0.05),
    ...sums.flatMap((sum) => [fact('', sum), fact('', sum * price)]),
    ...gainFacts(position),
    fact('%', (100 * position?.value) / gains?.total.value),
  ];
}

/** Whether a figure as written is a fact's value, rounded to the digits that it shows. */
function shows(written, suffix = '', { unit, value, slack }) {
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

function faultsInSentence(sentence, { facts, listed, now }) {
  const faults = [];
  const directions = directionsIn(sentence);
  for (const figure of sentence.matchAll(FIGURE)) {
    const written = figure[0].replace(/,$/, '');
    const matches = facts.filter((each) => shows(written, figure[1], each));
    const distance = ({ at }) => Math.abs(at - figure.index);
    const [nearest] = [...directions].sort((a, b) => distance(a) - distance(b));
    const agrees = ({ signed, value }) => !signed || !nearest || Math.sign(value) === nearest.sign;
    if (!matches.length) faults.push(`untraceable ${written}`);
    else if (!matches.some(agrees)) faults.push(`wrong direction for ${written}`);
  }
  for (const quote of listed) {
    const wrong = directions.some(({ sign }) => sign !== Math.sign(changeIn(quote, now)));
    if (wrong) faults.push(`wrong direction for ${quote.symbol}`);
  }
  return faults.map((fault) => `${fault} in "${sentence}"`);
}

/** Every figure that cannot be traced to what is being talked about, and every wrong direction. */
export function faultsIn(segments, request, now) {
  const { quotes, news, gains, title } = request;
  const { mark, named } = nameMarker(quotes);
  const factsFor = (quote) => factsOf(quote, request, now);
  const capOf = ({ symbol }) => request.fundamentals.find((f) => f.symbol === symbol)?.marketCap;
  const covered = quotes.filter(({ symbol }) => segments.some(({ text }) => text.includes(symbol)));
  const faults = [];
  let lastNamed = [];

  for (const { text, chapter } of segments) {
    const unquoted = text.replace(/“(.*?)”/g, (_, quoted) => {
      const cited = news.some(
        (each) => lettersOf(each.headline) === lettersOf(quoted) && text.includes(each.source),
      );
      if (!cited && quoted !== title) faults.push(`uncited "${quoted}"`);
      return 'this';
    });
    const plain = mark(unquoted).replace(TIMES, 'then').replace(IDIOMS, '');
    for (const sentence of plain.split(/(?<=[.?!]) /)) {
      const here = named(sentence);
      if (here.length) lastNamed = here;
      const subject = quotes.filter(({ symbol }) => symbol === chapter.symbol);
      const about = [...subject, ...(subject.length ? here : lastNamed)];
      const facts = about.flatMap(factsFor);
      if (chapter.kind === 'day') facts.push(...gainFacts(gains?.total));
      if (chapter.kind === 'compare' && here.length === 2) {
        const caps = here.map(capOf);
        facts.push(fact('', Math.max(...caps) / Math.min(...caps), false, 0.05));
      }
      const more = sentence.match(/(\d+)\D+and (\d+) more/);
      if (
        more &&
        Number(more[1]) + Number(more[2]) === quotes.length &&
        more[1] <= covered.length
      ) {
        facts.push(fact('', more[1]), fact('', more[2]));
      }
      const listed = chapter.kind === 'roll' ? here : [];
      faults.push(...faultsInSentence(sentence, { facts, listed, now }));
    }
  }
  return faults;
}
