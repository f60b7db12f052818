import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeDialogue } from '#core/briefing/dialogue/merge.js';
import { scriptOf } from '#core/briefing/testing/requests.js';
import { seededRandom } from '#core/random.js';
import { sortedBy } from '#core/sorting.js';
import { needsRecordings } from './testing/market.js';
import { faultsIn } from './testing/script-checker/index.js';
import {
  inventedDays,
  PLANTED,
  randomBriefing,
  recordedDays,
} from './testing/script-checker/inputs.js';

const BRIEFINGS = Number(process.env.SCRIPT_BRIEFINGS ?? 1000);
const LIES = [
  'It soared 48% on strong earnings.',
  'That is forty percent.',
  'They got a small boost.',
  'That one fell hard.',
  'Good news for shareholders.',
  'It moved because of the Fed.',
  'Expect a rebound next week.',
  'You should buy the dip.',
  'Netflix did the same.',
  'That figure is not right.',
];
const HONEST_TALK = ['How does that compare?', 'Tell us the story.', 'Okay, what else?'];

/** Shuffles the facts, drops and invents some, and slips a lie in beside most. */
function liar(seed) {
  const random = seededRandom('liar', seed);
  const pick = (choices) => choices[Math.floor(random() * choices.length)];
  const said = new Set();
  return (draft, { name }, { cohosts }) => {
    const references = draft.filter(({ role }) => role !== 'talk').map((_, at) => `{f${at + 1}}`);
    const segments = (random() < 0.8 ? references : sortedBy(references, random)).map(
      (reference) => ({
        speaker: pick(['A', 'B']),
        text: `${random() < 0.9 ? reference : '{f77}'} ${pick(random() < 0.8 ? LIES : HONEST_TALK)}`,
      }),
    );
    return mergeDialogue(draft, segments, { cohosts, name, said });
  };
}

function faultsOfShow({ segments, text }, data) {
  const { quotes, cohostIds } = data.request;
  const unnamed = quotes.filter(({ symbol }) => !text.includes(symbol));
  return [
    ...faultsIn(segments, data),
    ...[...LIES, ...PLANTED].filter((lie) => text.includes(lie)).map((lie) => `aired "${lie}"`),
    ...segments
      .filter(({ spoken }) => /[^\p{L} ,.:;?!'-]/u.test(spoken))
      .map(({ spoken }) => `unspeakable "${spoken}"`),
    unnamed.length > Number(text.match(/and (\d+) more/)?.[1] ?? 0) && 'a symbol went missing',
    segments.some(({ speaker }, at) => speaker !== cohostIds[at % 2]) &&
      'speakers do not alternate',
    /\b(null|undefined|NaN)\b|[{}]/.test(text) && 'a hole in the text',
    !text.endsWith('not investment advice.') && 'no disclaimer',
  ].filter(Boolean);
}

/** Every other briefing is reworked by a lying model. */
async function checkBriefings(days, count) {
  const faults = [];
  const kinds = new Set();
  for (let seed = 0; seed < count; seed += 1) {
    const data = await randomBriefing(days, seed);
    const script = scriptOf(data.request, {
      now: data.now,
      seed,
      write: seed % 2 ? liar(seed) : undefined,
    });
    faults.push(...faultsOfShow(script, data).map((fault) => `seed ${seed}: ${fault}`));
    for (const { kind } of script.show.optionalFacts) kinds.add(kind);
    for (const { author } of script.segments) kinds.add(author);
  }
  assert.deepEqual(faults.slice(0, 30), []);
  return kinds;
}

test(`${BRIEFINGS} briefings have no untraceable figure, wrong direction or false record`, async () => {
  const kinds = await checkBriefings(await inventedDays(), BRIEFINGS);
  const expected = `model story biggest unusual streak streakEnded extreme exDividend recent longRun versus
    fromPeak fromTrough worstDay dividends hundred week catchUp ownPeriod positionDay position topThree`;
  assert.deepEqual(
    expected.split(/\s+/).filter((kind) => !kinds.has(kind)),
    [],
  );
});

test(
  'nor have briefings on recorded quotes, in pence, yen and fractions of a cent',
  needsRecordings,
  async () => {
    await checkBriefings(await recordedDays(), BRIEFINGS / 10);
  },
);

test('the checker catches a changed figure, period, streak or month, and a flipped direction', async () => {
  const TAMPERINGS = [
    [/(\d+)(\.\d)?%/, (_, whole, tenths = '') => `${Number(whole) + 117}${tenths}%`],
    [/\b(up|rose)( \d[\d.]*%)/, 'fell$2'],
    [/\b(down|fell)( \d[\d.]*%)/, 'rose$2'],
    [/(to|at) \$(\d)/, '$1 $$9$2'],
    [/over the past month/, 'over the past year'],
    [/(?:three|four)( \w+ in a row)/, 'nine$1'],
    [/(in a day since) (?!May)\w+/, '$1 May'],
  ];
  const days = await inventedDays();
  const tried = new Set();
  for (let seed = 0; seed < 40; seed += 1) {
    const data = await randomBriefing(days, seed);
    const { segments } = scriptOf(data.request, { now: data.now, seed });
    for (const [pattern, replacement] of TAMPERINGS) {
      const target = segments.find(
        ({ text, chapter }) => chapter.symbol && pattern.test(text) && !text.includes('“'),
      );
      if (!target) continue;
      const text = target.text.replace(pattern, replacement);
      assert.deepEqual(faultsIn([target], data), []);
      assert.notDeepEqual(faultsIn([{ ...target, text }], data), [], text);
      tried.add(pattern);
    }
  }
  assert.equal(tried.size, TAMPERINGS.length);
});
