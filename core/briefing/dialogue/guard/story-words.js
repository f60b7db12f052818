import { anyOf } from '../../../untrusted-text.js';

/** Figures, directions, causes, forecasts and tips stay the source's, even where a story has them. */
const SOURCE_ONLY = anyOf(
  'zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty',
  '(?:hundred|thousand|\\w+illion|dozen|percent|half|halve|twice|double|triple|third|record)[sd]?',
  'up|down|(?:high|low|strong|weak)(?:s|er|est)?|best|worst|better|worse|good|bad|rose|fell|sank|lost|won|rall\\w+',
  '(?:ris|fall|gain|los|loss|jump|dropp?|surg|soar|plung|tumbl|slid|slipp?|sink|climb|slump|crash|dipp?|div|spik|popp?|tank|plummet|rebound|bounc|declin|boom|boost|rout|beat|miss|winn?)(?:e|s|es|ed|ing)?',
  '(?:buy|sell|selloff|hold|upgrade|downgrade|bargain|bull|bear)(?:s|ing|ish)?',
  'will|would|could|should|may|might|can|soon|ahead|tomorrow|why|because|after|amid|as|due|not?|never|again|they|he|she',
);

/** In such a story, a few words on their own ("Layoffs, then") would tell it wrongly. */
const HEDGED = anyOf(
  "no|not|never|\\w+n't|may|might|could|rumou?rs?|talks",
  '(?:den[iy]|reject|dismiss|dropp?|avoid|avert|scrapp?|cancell?|end|halt|rul|weigh|consider|mull|explor|escap|clear)(?:e|s|es|ed|ing)?',
);

const stemOf = (word) => word.replace(/(?:ing|ed|ies|es|e|s|y)$/, '');
const stemsOf = (words) => ` ${words.map(stemOf).join(' ')} `;

/** Whether `words` stand together in a story or a fact, and may be used to name what it tells. */
export const areInFacts = (words, facts, { definite }) =>
  !SOURCE_ONLY.test(words.join(' ')) &&
  facts.some(
    ({ text }) =>
      (definite || !HEDGED.test(text)) &&
      stemsOf(text.toLowerCase().split(/[^\p{L}\d]+/u)).includes(stemsOf(words)),
  );
