import {
  any,
  ARTICLE,
  HOST,
  LINK,
  NAMING_WORDS,
  ORDER,
  run,
  SHOW_WORDS,
  TELLING,
  whole,
} from './parts.js';

const HANDLING = any(`
  add appreciate borrow bring catch do draw enjoy fetch find finish flip follow get give guide
  hand have help keep lead leave lend let like love make need offer open pass pour prefer put
  raise reach run set sharpen sip spare spend steer tackle take thank try turn understand walk
  want write`);

const OF_THE_SHOW = run(
  SHOW_WORDS,
  `(?<=to )${TELLING}`,
  '(?<=to )put it',
  '(?<=NEWS (?:about|on) (?:an? |the )?)EVENT',
  '(?<=(?:read|hear|say|TOPIC of) )it',
  '(?<=(?:on|about) (?:the |your )?|for )MARKET',
);
const NAMED = run(NAMING_WORDS, `(?<=\\b(?:to|me|us|you) )(?:${TELLING}|put|understand|make)`);
const IN_THE_STUDIO = run(
  SHOW_WORDS,
  'THING|it',
  `(?<=\\b(?:to|me|us|you) )(?:${TELLING}|${HANDLING})`,
);
const A_PART_OF_THE_SHOW = `(?:${ARTICLE} |${ORDER} |QUALITY |NEWS its )*(?:TOPIC|NEWS|something)${OF_THE_SHOW}`;

/** All that may be said of a holding or an event. */
const PLACE_IN_THE_SHOW = [
  `(?:be|come|go) (?:first|next)${run(LINK, ARTICLE, 'TOPIC|THING')}`,
  `(?:be|make|have|get|deserve) (?:in |on )?(?:the|a|our|my) (?:${ORDER} )?NEWS(?: (?:here|there|of the PERIOD))?`,
  `(?:catch|get|have|raise) (?:my|your|our|an) (?:QUALITY )?TOPIC`,
  `(?:bring|take|lead) (?:me|us) to${NAMED}`,
].join('|');

/** What may be said of a fact that has been told. */
const REMARK = [
  PLACE_IN_THE_SHOW,
  `(?:be|sound) (?:${A_PART_OF_THE_SHOW}|what|yours|this|the EVENT NEWS)`,
  `(?:help|matter|count|thicken|cover it)(?: me)?`,
  `(?:help|be QUALITY) to (?:${TELLING}${NAMED}|(?:have|put|get|keep)${OF_THE_SHOW})`,
  `(?:(?:give|tell) ${HOST}|give|answer|add|paint|complete|cover|set|need|deserve) (?!.*NEWS)${A_PART_OF_THE_SHOW}`,
  `(?:touch|affect|matter (?:to|for)) (?:you|your MARKET|the PERSON)`,
  `make it (?:more )?QUALITY${OF_THE_SHOW}|explain this${NAMED}`,
].join('|');

// The cohosts may talk about a holding or turn to it, but do nothing with one.
const OWN_DOING = [
  `(?:(?:want|like|love|need) to )?(?!see (?:an?|another|the|some)\\b|say$)${TELLING}${NAMED}`,
  `(?:(?:turn|go|run|come|get|head|move|return|switch|bring (?:it|that|this))(?: over| on| back| THING)?|on) (?:to|through)${NAMED}`,
  `(?:take|have|get|add) (?:a|the|some|another) (?:QUALITY )?(?:TOPIC|NEWS)${NAMED}`,
  `(?:${HANDLING}|check|consult|count|read|look|continue|proceed|be QUALITY)${IN_THE_STUDIO}`,
].join('|');

// With no holding, story or time in it, a clause about the telling may take nearly any form.
const PLAIN_VERB = `${TELLING}|${any('be bring do feel find get give have help like make need put sound take think want')}`;
const ABOUT_TELLING = `(?:${SHOW_WORDS}|${PLAIN_VERB}|i|we|what|how|where|(?<=(?:about|to|of|put|read|say|hear) )it)`;

const STATEMENT = whole(
  `(?=.*\\b(?:i|we|me|us|my|you|PERSON|to ${TELLING}|to think)\\b)(?=.*TOPIC)(?!.*(?:NEWS|your|you need))${ABOUT_TELLING}${run(ABOUT_TELLING)}`,
  // A request of the other cohost.
  `(?:${TELLING}|${HANDLING}) (?:me|us|(?:the|our) PERSON)${NAMED}`,
  `(?:to )?${any('explain compare define describe translate read recap spell summarize summarise unpack')}${NAMED}`,
  `(?:to )?${any('say note listen finish give set paint put start understand continue proceed')}${OF_THE_SHOW}`,
  `thank you|appreciate (?:it|that|the TOPIC)|come on`,
  `${any('pour enter fetch')} ${ARTICLE}${IN_THE_STUDIO}`,
  // The cohosts themselves.
  `(?:let (?:us|me)|(?:i|we)(?: have be| have| be| do)?) (?:${OWN_DOING})`,
  `we have(?: get)? (?:the )?MARKET(?: ${ORDER})?`,
  `(?:i|we|you|to) be (?:QUALITY|with you)${NAMED}`,
  `you(?: have| be)? (?:${TELLING}|drive|join|explain this|(?:have|get) (?:my|the) (?:QUALITY )?(?:TOPIC|NEWS))${OF_THE_SHOW}`,
  `you mention${NAMED}`,
  // Bringing on a fact, or closing a subject.
  `here be${NAMED}`,
  `(?:here come|there be) ${A_PART_OF_THE_SHOW}(?: go with (?:it|that))?`,
  `there be(?: more| the MARKET)?`,
  `that (?:be|cover) (?:the |your )?MARKET(?: TOPIC)?(?: cover| do)?`,
  // A remark.
  `(?:it|which|that|this|these|those|${A_PART_OF_THE_SHOW}) (?:${REMARK})`,
  `(?:which|that|this|(?:the )?TOPIC) (?:be|sound|seem) QUALITY${OF_THE_SHOW}`,
  `(?:the )?NEWS (?:say|do|be about (?:an? |the )?(?:EVENT|MARKET))|it (?:involve|mention) (?:an? |the )?EVENT`,
  `it (?:do|be)|my THING be QUALITY|(?:our |the )?${ORDER}${run('TOPIC|THING', LINK, ARTICLE)} be (?:the )?MARKET`,
  `(?:${NAMING_WORDS})${run(NAMING_WORDS)} (?:${PLACE_IN_THE_SHOW})`,
  // No verb at all.
  `(?:on to|over to|onto|to(?! (?:that|it)$)|for(?! each| the PERIOD)|${ORDER}|enter)${run(NAMING_WORDS)}`,
  `on your (?:QUALITY )?MARKET|only this`,
  `(?:thank you )?for (?:${TELLING}|${HANDLING} (?:me|us))${NAMED}`,
  `(?:(?:the|your|our) (?:PERSON its )?)?(?:MARKET|(?<=the )PERIOD)(?: TOPIC| first| next| then)?`,
  `an? EVENT(?: then| be a TOPIC)?`,
  `(?:how )?QUALITY(?: to (?:${TELLING}|have)${OF_THE_SHOW})?|(?:QUALITY |my )?${HOST}|${A_PART_OF_THE_SHOW}|then|here|there`,
);

/** Whether a clause is a request, a hand-off or a remark on the telling, and so claims nothing. */
export const isHarmlessStatement = (clause) => STATEMENT.test(clause);
