import { wordCount } from '../../speech/index.js';
import { repliesToAFact } from './guard/neighbours.js';
import { readSegments } from './segments.js';

const isTalk = ({ role }) => role === 'talk';
const isQuestion = ({ text }) => text.endsWith('?');

export const factsOf = (draft) => draft.filter((line) => !isTalk(line));

/** Every fact once and in its order, with the talk that the model put before it. */
function inOrder(parts, facts) {
  const lines = [];
  let waiting = [];
  let next = 0;
  for (const { talk, wording, fact, speaker } of parts) {
    if (talk) {
      // Only a fact may answer a question: "Is that unusual?" "Yes" would be the model's own claim.
      if (!waiting.some(isQuestion)) waiting.push({ ...talk, wording });
      continue;
    }
    const at = facts.indexOf(fact);
    if (at >= next) {
      lines.push(...facts.slice(next, at), ...waiting, { ...fact, speaker });
      next = at + 1;
    }
    waiting = [];
  }
  return [...lines, ...facts.slice(next), ...waiting.filter((line) => !isQuestion(line))];
}

function withinBudget(lines, budget, said) {
  let left = budget;
  const kept = [];
  for (const { wording, ...line } of lines) {
    if (isTalk(line)) {
      // A reply goes with the line that it answers.
      if (said.has(wording) || wordCount(line.text) > left || repliesToAFact(kept.at(-1), line))
        continue;
      said.add(wording);
      left -= wordCount(line.text);
    }
    kept.push(line);
  }
  return kept;
}

/** Talk is in its speaker's manner, so it is dropped where a fact can simply change hands. */
function startingWith(speaker, lines) {
  const at = lines.findIndex((line) => line.speaker === speaker || !isTalk(line));
  return [{ ...lines[at], speaker }, ...lines.slice(at + 1)];
}

/**
 * A chapter's lines from a model's `segments`: the draft's facts, and what passes of the model's
 * talk. They start and end with the draft's speakers, so turns still alternate across chapters. If
 * no talk is left, the draft stands. `said` holds the show's talk so far, and gains this chapter's.
 */
export function mergeDialogue(
  draft,
  segments,
  { cohosts, name, said, mostWords = Infinity, onFaults },
) {
  const facts = factsOf(draft);
  if (facts.length === 0) return draft;
  const { parts, faults } = readSegments(segments, { facts, cohosts, name });
  if (faults.length > 0) onFaults?.(faults);

  const fitted = withinBudget(inOrder(parts, facts), mostWords, said);
  const [first, last] = [draft[0].speaker, draft.at(-1).speaker];
  const lines = startingWith(last, startingWith(first, fitted).reverse()).reverse();
  return lines.some(isTalk) && lines[0].speaker === first ? lines : draft;
}
