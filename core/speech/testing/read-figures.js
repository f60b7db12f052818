import { decimal } from '../../money/decimal.js';

// Reads words back into values, for the tests and the benchmark. It shares no wording with the code
// that wrote them, so that a fault there cannot cancel out here.
const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const POWERS = ['thousand', 'million', 'billion', 'trillion', 'quadrillion'];

const DIGIT = `(?:${SMALL.slice(0, 10).join('|')})\\b`;
const BELOW_100 = `(?:(?:${TENS.join('|')})\\b(?:[ -]${DIGIT})?|(?:${SMALL.join('|')})\\b)`;
const GROUP = `(?:${BELOW_100} hundred(?: ${BELOW_100})?|${BELOW_100})`;
const POWER = `(?:${POWERS.join('|')})`;
const WHOLE = `(?:${GROUP} ${POWER}\\b ?)*(?:${GROUP})?`;
const FIGURE = new RegExp(
  `\\b(?<number>(?<minus>minus )?(?=${BELOW_100})(?<whole>${WHOLE})(?: ?point(?<decimals>(?: ${DIGIT})+))?` +
    `(?: ?(?<power>${POWER})(?<part>ths? of an?)?\\b)?)` +
    `(?: ?(?<unit>percent|(?:\\w+ )?(?:cents?|penny|pence))\\b| ?(?:\\w+ )?(?:dollar|euro|pound)s?` +
    ` and (?<cents>${BELOW_100}) (?:cents?|penny|pence))?`,
  'g',
);

const exponentOf = (power) => 3 * (POWERS.indexOf(power) + 1);

function wholeValue(words) {
  let total = decimal(0);
  let group = 0;
  for (const word of words.trim().split(/[ -]/)) {
    if (POWERS.includes(word)) {
      total = total.plus(`${group}e${exponentOf(word)}`);
      group = 0;
    } else if (word === 'hundred') group *= 100;
    else group += TENS.includes(word) ? 20 + 10 * TENS.indexOf(word) : SMALL.indexOf(word);
  }
  return total.plus(group);
}

function valueOf({ minus, whole, decimals = '', power, part, unit, cents }) {
  const digits = decimals
    .split(' ')
    .filter(Boolean)
    .map((word) => SMALL.indexOf(word));
  let value = wholeValue(whole).plus(`0.${digits.join('')}0`);
  if (power) value = value.times(`1e${part ? '-' : ''}${exponentOf(power)}`);
  if (cents) value = value.plus(wholeValue(cents).times('0.01'));
  if (unit && unit !== 'percent') value = value.times('0.01');
  return `${value.times(minus ? -1 : 1)}${unit === 'percent' ? '%' : ''}`;
}

/** Every figure in a spoken text: its `value`, and the text `following` its number words. */
export const findFigures = (spoken) =>
  [...spoken.toLowerCase().matchAll(FIGURE)].map(({ groups, index, input }) => ({
    value: valueOf(groups),
    following: input.slice(index + groups.number.length),
  }));

/** The values alone, each a decimal string in major units, with % on a percentage. */
export const figuresIn = (spoken) => findFigures(spoken).map(({ value }) => value);
