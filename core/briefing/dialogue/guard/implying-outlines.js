import { any } from './parts.js';

const HOLDING =
  '(?:(?:an?|the|this|that|these|those|your|my|our|some|more|another|QUALITY) )*MARKET';

const DEALING = any(`
  add borrow close enjoy get grab keep like love make move need open pick prefer put raise review
  revisit save skip spend start switch take want`);

/** Harmless kinds of word which, in this order, are heard as a tip or a new fact. */
export const IMPLYING_OUTLINES = new RegExp(
  [
    // Doing something with a holding.
    `\\b${DEALING} ${HOLDING}(?! TOPIC)`,
    '\\b(?:(?<!for )add|grab|keep|pick|leave|move|let|(?<!have |i |we )get|add to) (?:it|this TOPIC)\\b(?<!where do \\w+ leave it)',
    '\\b(?:more|some|another) MARKET',
    // A story's words as anything but a plain noun: "Invest now", "another recall".
    '(?<!\\b(?:an?|the|that|this|those|these|its|about|of|NEWS on|what|what do|anything from|(?:what|when|who) be(?: be)?|which|ASKING|involve|mention) )EVENT',
    // A story acting on a holding, or two of its parts joined anew.
    '(?:EVENT|NEWS) (?:do|mean|move|affect|make|put|take|leave|matter|ASKING)\\b.* (?:MARKET|it|that)\\b',
    'EVENT.*(?:EVENT|MARKET|(?<!NEWS of the )PERIOD)|MARKET (?!its ).*EVENT|\\bbe (?:it|that|this) (?:about |from )?the EVENT',
    // A story given as the answer to a move.
    '^the EVENT(?: , PERSON)?$',
    // An event or a price still to come.
    '(?:EVENT|\\ban? (?:QUALITY )?MARKET) (?:be|come) next',
    // A holding that has or does some everyday thing.
    '(?:MARKET|\\bit) (?!on |in |to |for |at |with |from |and )[a-z]+ (?:an? |the |its )?(?:QUALITY |ASKING )?THING',
  ].join('|'),
);
