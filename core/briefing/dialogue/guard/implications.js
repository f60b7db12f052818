import { anyOf } from '../../../untrusted-text.js';
import { oneOf } from '../phrases/parts.js';

// Harmless words in a harmless kind of clause, which together are heard as something more.

const CAUSES = `
  thanks? (?:to|the|that|this|(?:you, )?stock);
  (?:that|this|it|which|story|news|headlines?) (?:\\w+ )?explain(?:s|ed);
  is (?:your|the|our) answer(?<!here is \\w+ answer); there is \\w+ answer;
  tells? you (?:something|a lot); makes? sense; ^(?:that|this|it) help(?:s|ed)(?=[.!]);
  what (?:made|makes|drove|drives|moved|moves|led|got|set|started|is (?:driving|moving));
  (?:on|with|following) (?:the|that|this) (?:news|report);
  for you(?<=that is (?:the )?(?:stock|market) for you);
  (?:take|took|taking) (?:it|that|the news); it is the (?:news|story|headline);
  (?:is the|that is) news for you;
  (?:market|stock) (?:its answer|makes? of|thinks?|feels?|says?|has to say); how come; how so;
  (?<=^|^and )(?:so|then|naturally|(?:with|on|from|for) (?:that|this))(?=:)`;

const FORECASTS = `
  going(?! on); heading; headed; coming; to come; to follow; on (?:the|its) way;
  next (?:for (?!us)\\w+|week|month|quarter|year|session|move|day);
  (?:happens?|go|goes) (?:next|now|from here); from here; here first; more [a-z]+ next; continues;
  (?:first|opening) (?:chapter|act|inning|scene); eyes? on`;

const TIPS = `
  (?:what|something|thing) to do; do (?:you|we|i) do;
  (?:get|getting|am|are|me|us|go|going) in(?= ?[,.?!]); on board; take (?:the|your) (?:cue|turn);
  (?:for|on|to) (?:your|the|my) watchlist;
  about (?:a|some|another) (?:[a-z]+ )?(?:stock|share|fund|coin|investment)s?; (?<=, )anyone;
  money go; more of; some more;
  (?:get|give|take|add|have|want|like) (?:me |us )?(?:some|more|a piece|a bit)(?= ?[,.?!]| myself| of (?:that|
    it|this|stock));
  a name (?:to|for); (?:on|to) your list(?<=(?:put|add) .*);
  (?:do you|we) need (?:that|so|to talk); is (?:it|that|stock) for you; (?:i|we) pass;
  make (?:a|your|my|the|our) (?:move|change); your move`;

const VERDICTS = `
  (?:(?<=i |we |you |to |^)like|love|enjoy|prefer|want)(?:s|d|ed)? (?:it|that|this|those|these|
    what|the (?:look|sound|way|number|figure)s?|to (?:see|hear)(?: it| that)?(?= ?[,.?!]));
  (?:happy|glad|grateful|keen)(?! (?:to (?!see|hear)|you (?:ask|mention|explain)))(?! to[,.]);
  (?:made|makes) (?:my|your|our) day; (?:your|its|our|my|a personal) day(?= ?[.!])`;

const DOUBTS_AND_FACTS = `
  just (?:an? )?(?:story|headline|number|figure|words?|day); other way;
  so (?:i|we|you) (?:hear|read|say); so (?:the \\w+|it) (?:says?|goes); or so; yeah[, ]+okay;
  (?:one|a|another|its) version;
  (?:did|do|have) you (?:know|hear|heard|notice|noticed|see|seen|remember) (?:that )?(?:it|its|
    stock|the \\w+) \\w+;
  more to (?:it|th\\w+); (?:whole|full|real) story(?<=is the \\w+ story); real (?:number|figure);
  let us say; check that (?:number|figure); is that the (?:number|figure);
  that is the (?:market|index|benchmark|total); got (?:caught|called|taken); a first;
  came (?:first|last); (?:stock|market) last;
  (?:market|portfolio|holdings?),? (?:too|also|with it)`;

/** Over a sentence's own words. */
export const IMPLYING_WORDS = anyOf(
  ...[CAUSES, FORECASTS, TIPS, VERDICTS, DOUBTS_AND_FACTS].map(oneOf),
);

const HOLDING =
  '(?:(?:an?|the|this|that|these|those|your|my|our|some|more|another|QUALITY) )*MARKET';

/** Over its outline. */
export const IMPLYING_OUTLINES = new RegExp(
  [
    // Doing something with a holding.
    `\\b(?:add|keep|take|get|pick|like|love|want|need|prefer|enjoy|move|put|make|spend|close|open|switch|raise|borrow) ${HOLDING}(?! TOPIC)`,
    '\\b(?:add|keep|pick|leave|move|let|(?<!have )get|add to) (?:it|this TOPIC)\\b',
    '\\b(?:more|some) MARKET',
    // A story's words as anything but a plain noun: "Invest now", "another recall".
    '(?<!\\b(?:an?|the|that|this|those|these|its|about|of|what|what do|involve|mention) )EVENT',
    // A story acting on a holding, or two of its parts joined anew.
    '(?:EVENT|NEWS) (?:do|mean|move|affect|make|put|take|leave|matter|ASKING)\\b.* (?:MARKET|it|that)\\b',
    'EVENT.*(?:EVENT|MARKET|(?<!NEWS of the )PERIOD)|MARKET (?!its ).*EVENT|\\bbe (?:it|that|this) (?:about )?the EVENT',
    // A holding that has or does some everyday thing.
    '(?:MARKET|\\bit) (?!on |in |to |for |at )[a-z]+ (?:an? |the |its )?(?:QUALITY |ASKING )?THING',
  ].join('|'),
);
