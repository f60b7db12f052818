import { estimateSeconds } from '../../speech/index.js';
import { exchangeOf, formOf, keepsTheFloor } from './exchange.js';
import { join, plain } from '../facts/phrases.js';
import { seededRandom } from '../../random.js';
import { fill, segmentsOf } from './sentences.js';
import { remember } from './choose-line.js';

const swap = ([first, second]) => [second, first];

/** A headline or an index takes "it" for itself, and after a few turns a listener loses track. */
function pronounFits(said, at) {
  const previous = said[at - 1]?.topic;
  return (
    previous && !previous.namesOthers && at % 3 !== 0 && !said[at - 1].form.includes('explain')
  );
}

function linesOf(said) {
  const exchanges = said.filter((each) => !each.talk);
  return said.flatMap((each) => {
    if (each.talk) {
      return { ...plain(each.talk), speaker: each.speaker, author: 'model', personal: false };
    }
    const { topic, parts, author = 'code' } = each;
    const pronoun = pronounFits(exchanges, exchanges.indexOf(each)) && { it: plain('it') };
    return parts.map(({ speaker, sentences, slots }) => ({
      ...join(
        sentences.map((sentence) => fill(sentence, { ...slots, ...pronoun })),
        ' ',
      ),
      speaker,
      author,
      personal: Boolean(topic.personal),
      whole: topic.whole,
    }));
  });
}

/** A show in progress: who spoke last, what has been said, and how long it has run. */
export function createScriptBuilder({ cohosts, gaps, seed, style }) {
  const uses = new Map();
  const pairFrom = (first) => (first === cohosts[0] ? cohosts : swap(cohosts));
  let lastSpeaker = cohosts[1];
  let seconds = gaps.start + gaps.end - gaps.chapter;

  const secondsOf = ({ speaker, sentences }) => {
    const cohost = cohosts.find(({ id }) => id === speaker);
    const speech = sentences.reduce((sum, { spoken }) => sum + estimateSeconds(spoken, cohost), 0);
    return speech + (sentences.length - 1) * gaps.sentence + gaps.turn;
  };

  return {
    seconds: () => seconds,

    /** The code's own wording of a chapter, and `reword` for other wordings that go with it. */
    draft({ kind, symbol, topics }) {
      const drafted = new Map(uses);
      const random = seededRandom(seed, kind, symbol);
      const exchanges = [];
      let pair = swap(pairFrom(lastSpeaker));
      for (const topic of topics) {
        const context = { pair, uses: drafted, random, ...style };
        const form = formOf(topic, exchanges.at(-1), context);
        // Leaving out a symbol or a caveat would be worse than a repeated pattern.
        const exchange =
          exchangeOf(topic, form, context) ??
          (!topic.interest && exchangeOf(topic, form, { ...context, mayRepeat: true }));
        if (!exchange) continue;
        exchanges.push(exchange);
        pair = pairFrom(exchange.parts.at(-1).speaker);
        if (!keepsTheFloor(exchange)) pair = swap(pair);
      }
      const reword = ({ topic, form, parts }, { swapped }) => {
        // Only one of the two wordings goes on air, so they may explain a term in the same words.
        const definition = parts.filter(({ role }) => role === 'puzzle' || role === 'explain');
        for (const key of definition.flatMap(({ keys }) => keys)) drafted.delete(key);
        const same = pairFrom(parts[0].speaker);
        const pair = swapped ? swap(same) : same;
        return exchangeOf(topic, form, { pair, uses: drafted, random, ...style });
      };
      return { exchanges, reword };
    },

    /** Puts exchanges, and `{speaker, talk}` lines, on air as one chapter. */
    perform(said, chapter) {
      const lines = linesOf(said);
      const segments = segmentsOf(lines, chapter);
      for (const { keys = [] } of said) remember(uses, keys);
      lastSpeaker = lines.at(-1)?.speaker ?? lastSpeaker;
      seconds += segments.reduce((sum, each) => sum + secondsOf(each), gaps.chapter - gaps.turn);
      return segments;
    },
  };
}
