import { anyOf } from '../../../untrusted-text.js';
import { oneOf } from '../phrases/parts.js';

// Harmless words in a harmless kind of clause, which together are heard as something more.

const CAUSES = `
  thanks? (?:to|the|that|this|(?:you, )?stock);
  (?:that|this|it|which|story|news|headlines?) (?:\\w+ )?explain(?:s|ed);
  is (?:your|the|our) answer(?<!here is \\w+ answer); there is \\w+ answer;
  tells? you (?:something|a lot); (?<!(?:i|we|me|us) )makes? sense;
  ^(?:that|this|it) help(?:s|ed)(?=[.!]);
  what (?:made|makes|drove|drives|moved|moves|led|got|set|started|is (?:driving|moving));
  (?<!(?:finish|start|begin|end|close|open|lead) )(?:on|with|following) (?:the|that|
    this) (?:news|report)(?! desk); (?:is|comes?|came) from the (?:news|story|headline|report);
  answer.*(?:news|story|headline|report); (?:news|story|headline|report).*answer;
  (?:in|against|with|without) that (?:context|backdrop|background|detail);
  for you(?<=that is (?:the )?(?:stock|market) for you);
  (?:take|took|taking) (?:it|that|the news); it is the (?:news|story|headline);
  (?:is the|that is) news for you;
  (?:market|stock) (?:its answer|makes? of|thinks?|feels?|says?|has to say); how come; how so;
  between the lines; it is all in the (?:news|story|headline|report); is the (?:plot|narrative);
  (?:that|it) figures; (?<!(?:me|us|i|will) )do the math; mattered;
  (?<=^|^and )(?:so|then|naturally|(?:with|on|from|for) (?:that|this))(?=:)`;

const FORECASTS = `
  (?<!how .*|the |where are we )going(?! on| back| through| over); heading; headed;
  (?<!i was |i am |^)coming; to come; (?<!useful )to follow; on (?:the|its|your|our) way;
  (?:it|this|stock) goes; next (?:for (?!us)\\w+|week|month|quarter|year|session|move|day);
  (?<!(?:want to|shall we|i will|you) )(?:happens?|go|goes) (?:next|now|from here); from here;
  here first; more [a-z]+ next; continues; (?:first|opening) (?:chapter|act|inning|scene);
  eyes? on; promise you; for the next (?:headline|report|story); next price;
  (?:dividend|earnings|payout) (?:is|are) next;
  (?:just|only) (?:getting|beginning|starting|begun);
  (?:will|may|might|could|should|shall|about to) (?:we |you )?(?:see|hear|learn|find|be \\w+ing|
    be back);
  will (?:i |we |you )?(?:know|understand|follow|need|like|love|thank|want|remember|(?:have|
    get)(?! to| a look))`;

const TIPS = `
  (?:what|something|thing) to do; do (?:you|we|i) do;
  (?:get|getting|am|are|(?<!(?:take|lead|walk) )(?:me|us)|go|going) in(?= ?[,.?!]); on board;
  take (?:the|your) (?:cue|turn); is your cue; (?:for|on|to) (?:your|the|my) watchlist;
  about (?:a|some|another) (?:[a-z]+ )?(?:stock|share|fund|coin|investment)s?; (?<=, )anyone;
  money go; more of; more in\\b(?! the); to some(?:one|body); some more;
  (?:get|give|grab|take|add|(?<!do (?:you|we) )have|want|like) (?:me |us )?(?:some|more|a piece|
    a bit)(?= ?[,.?!]| myself| of (?:that|it|this|stock)); a name (?:to|for);
  (?:on|to) your list(?<=(?:put|add) .*); time to; should you; look for;
  other (?:stock|fund|coin)s?(?! do); be in it;
  (?<!(?:anything|what|something|more) .*)add(?=\\?); (?:put|bring) it in(?:to)? \\w+ portfolio;
  (?<=^|you (?:can )?)(?:examine|analy[sz]e|update|widen|inspect|explore|cover|look at) your;
  for your list; take note; (?:step|stand) aside;
  (?<!now we )(?:am|are) (?:over|through|finished)(?! reading); (?:visit|join) our;
  (?:do you|we) need (?:that|so|to talk); is (?:it|that|stock) for you; (?:i|we) pass;
  make (?:a|your|my|the|our) (?:move|change); your move; what (?:i|we|you) would do;
  what (?:would|should|can) (?:i|we|you) do(?! without);
  you (?:should|must|might|may|could|need|have to)(?! (?:to )?(?:know|ask|hear|tell|mention|read|
    explain|start with|begin|continue|recall|remember)); (?:i|we|you) (?:would|should)(?=[.!]);
  (?:i|we) should (?:take|keep|get|go|leave|switch|skip|wait|turn|think)(?! to);
  (?:i|we) would(?! (?:just |also |really )?(?:like|love|want|say|ask|mention|note|tell|add|
    get to|appreciate|be (?:happy|glad|curious|interested to))); on from (?:this |that )?stock;
  close it;
  (?<!(?:what|how much) (?:did|does|has) .*)add to (?:the|your|our|my) (?:portfolio|position|
    holding|stake); (?:me|us) (?:the|some) money; you know what;
  (?<!me )think (?:about it|it over)(?=[.!]); what are (?:you|we) waiting`;

const VERDICTS = `
  (?:(?<=i |we |you |to |^)like|love|enjoy|prefer|want)(?:s|d|ed)? (?:it(?! when you)|(?:that|
    this)(?! item\\?| question| comparison| summary| part| segment| framing| way of)|those|these|
    what|the (?:look|sound|way|number|figure)s?|to (?:see|hear)(?: it| that)?(?= ?[,.?!]));
  (?:happy|glad|grateful|keen|fond)(?! (?:to (?!see|hear)|you (?:ask|mention|
    explain)))(?! to[,.]); (?:made|makes) (?:my|your|our) day;
  (?<!about )(?:your|its|our|my|a personal) day(?= ?[.!]);
  (?:be|am|is|are|was|were|do|does|did|doing|done|looks?|looking) (?:ok|okay|alright);
  price (?:you like|we had); (?:we|you) (?:did|have done) it; at sea; the towel; have it all;
  all you have; welcome, listener; on a roll`;

const DOUBTS_AND_FACTS = `
  (?:tell|give|hand|read|show) (?:me|us) your; what is your (?:name|number); as before;
  (?:back to the|to that) (?:price|level); is (?:a|the) trend(?=[.!]);
  (?:has|have) another (?:story|headline|report);
  (?:think|thought|hear|heard|guess|suppose|imagine|hope|wonder|forget|bet|
    insist)(?: that| whether)?(?=:); if (?:i (?:remember|recall|read|heard|have)|you ask me);
  (?:you|we) (?:have )?(?:made|added|saved|paid|spent)(?! a note| the| me| that| it (?:clear|
    simple)); (?:told you|did tell you|(?:i|we) said|did say)(?: so| it)?(?=[.!]);
  an? \\w+ that(?=:); (?:by|in) some (?:measure|way)s; in part(?=:); a feeling; still around;
  just (?:an? )?(?:story|headline|number|figure|words?|day);
  (?<!on )the other (?!day)\\w+(?=[.!]); other way; in a(?:nother)? (?:sense|way)(?=:);
  (?:am|are|was|were) told; (?:in|to|by) my (?:view|mind|maths?|calculations?); from memory;
  (?:sort|kind) of(?=[.:]); (?<!not )forget (?:about )?(?:that|the|this|it); knew; called it;
  we saw th(?:at|is item); at (?:another point|first glance);
  is the only (?:story|headline|news); (?:seen|heard) .*before; know my;
  so (?:i|we|you) (?:hear|read|say); so (?:the \\w+|it) (?:says?|goes); or so; yeah[, ]+okay;
  (?:one|a|another|its) version;
  (?:did|do|have) you (?:know|hear|heard|notice|noticed|see|seen|remember) (?:that )?(?:it|its|
    stock|the \\w+) (?!about|on|from|in)\\w+; more to (?:it|th\\w+);
  (?:whole|full|real) story(?<=is the \\w+ story); real (?:number|figure); let us say;
  check that (?:number|figure); is that the (?:number|figure);
  (?<!(?:so|and|okay,) )that is the (?:market|index|benchmark|total)(?=[.!]| its| for);
  got (?:caught|called|taken); a first; came (?:first|last); (?:stock|market) last;
  (?:market|portfolio|holdings?),? (?:too|also|with it)`;

export const IMPLYING_WORDS = anyOf(
  ...[CAUSES, FORECASTS, TIPS, VERDICTS, DOUBTS_AND_FACTS].map(oneOf),
);
