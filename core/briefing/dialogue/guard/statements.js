import { isAboutTheHosts } from './hosts.js';
import {
  any,
  ARTICLE,
  HANDLING,
  HOST,
  LINK,
  NAMED,
  NAMING_WORDS,
  ORDER,
  run,
  SHOW_WORDS,
  SPEAKING,
  TELLING,
  whole,
} from './parts.js';

const OF_THE_SHOW = run(
  SHOW_WORDS,
  `(?<=to )(?:${TELLING}|add|finish|end|close|go with)`,
  '(?<=(?:on|from|in|for|at) (?:the|my) )THING',
  '(?<=to )put it|(?<=to have )it',
  '(?<=(?:NEWS|TOPIC|something) (?:here )?(?:about|on|of) (?:an? |the )?)EVENT',
  `(?<=(?:${TELLING}|(?:TOPIC|NEWS) (?:of|on|about)|(?:look|think|go) (?:at|of|about|with)) )it`,
  '(?<=(?:on|about|TOPIC at) (?:the |your )?|for )MARKET|(?<=TOPIC (?:on|about|at) the |TOPIC of )PERIOD',
);
const A_PART_OF_THE_SHOW = `(?:${ARTICLE} |${ORDER} |QUALITY |NEWS its |only )*(?:TOPIC|NEWS|something)${OF_THE_SHOW}`;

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
  `(?:be|sound) (?:${A_PART_OF_THE_SHOW}|what|all|yours|mine|for you|this|the EVENT NEWS)`,
  `be (?:what|how|all|everything) (?:the NEWS|it) (?:${SPEAKING}|give)(?: us)?`,
  'be (?:all|everything) (?:of it|(?:in |on )?(?:the|my) (?:NEWS|TOPIC))',
  'be (?:the end of (?:my|the|our)|in my|on my) (?:TOPIC|note)|be (?:in|on) my THING',
  `(?:do )?(?:help|matter|count|thicken|(?:answer|cover) it|be (?:all )?note)(?: me(?: ${TELLING} (?:it|that))?)?`,
  `(?:help|be QUALITY) to (?:${TELLING}${NAMED}|(?:have|put|get|keep)${OF_THE_SHOW})`,
  `(?:(?:give|tell) ${HOST}|give|answer|add|paint|complete|cover|set|need|deserve) (?!.*NEWS)${A_PART_OF_THE_SHOW}`,
  `(?:touch|affect|matter (?:to|for)) (?:you|your MARKET|the PERSON)`,
  `make it (?:more )?QUALITY${OF_THE_SHOW}|explain this${NAMED}`,
].join('|');

// With no holding, story or time in it, a clause about the telling may take nearly any form.
const PLAIN_VERB = `${TELLING}|${any('be bring do feel find get give have help like make need put sound take think want')}`;
const ABOUT_TELLING = `(?:${SHOW_WORDS}|${PLAIN_VERB}|i|we|what|how|where|(?<=(?:about|to|of|put|read|say|hear) )it)`;

const STATEMENT = whole(
  `(?=.*\\b(?:i|we|me|us|my|you|PERSON|to ${TELLING}|to think)\\b)(?=.*TOPIC)(?!.*(?:NEWS|your|you need))${ABOUT_TELLING}${run(ABOUT_TELLING)}`,
  // A request of the other cohost.
  `(?:${TELLING}|${HANDLING}) (?:me|us|(?:the|our) PERSON)${NAMED}`,
  `(?:to |do )?(?!${any('ask check consult focus listen look say talk visit')})${SPEAKING}${NAMED}`,
  `to (?:${TELLING}|${HANDLING})${run(SHOW_WORDS, 'it')}(?<!to (?:add|keep|leave).*)`,
  `${any('say listen finish give lead set put continue proceed hand')}${OF_THE_SHOW}`,
  `(?:(?:take|have) a TOPIC|look) at this|ask|try this|think (?:of|about) it this TOPIC|give it to ${HOST}(?: QUALITY)?`,
  `thank you|appreciate (?:it|that|the TOPIC)|come on|go on`,
  `${any('pour enter fetch grab pass')} ${ARTICLE}(?: QUALITY)? THING`,
  // The cohosts themselves.
  `PERSON have to(?: (?:${TELLING}|keep count|keep track|do it)${OF_THE_SHOW})?`,
  `we have(?: get)? (?:the |our )?MARKET(?: ${ORDER})?`,
  `(?:i|we|you|to) be (?:QUALITY|with you)${NAMED}`,
  `you(?: be)? (?:drive|join)${OF_THE_SHOW}`,
  // Bringing on a fact, or closing a subject.
  `here (?:it )?be${NAMED}(?: what)?`,
  `(?:here come|there be) ${A_PART_OF_THE_SHOW}(?: go with (?:it|that))?`,
  `there be(?: more| this| the (?:MARKET|PERIOD))?`,
  `that (?:be|cover|conclude|complete|finish) (?:the |your |our )?(?:MARKET|TOPIC)(?: TOPIC| NEWS)?(?: cover| do)?`,
  // A remark.
  `(?:it|which|that|this|these|those|${A_PART_OF_THE_SHOW}) (?:${REMARK})`,
  `(?:which|that|this|(?:the )?TOPIC) (?:be|sound|seem) QUALITY${OF_THE_SHOW}`,
  `(?:the )?NEWS (?:say|do|be about (?:an? |the )?(?:EVENT|MARKET))|it (?:involve|mention) (?:an? |the )?EVENT`,
  `(?:the )?NEWS (?:have|cover|(?:be )?report|carry|lead with|mention|put|run|publish|write|(?:give|bring) us) (?:it|this|that|more|${A_PART_OF_THE_SHOW})`,
  `(?:it|that|this|${A_PART_OF_THE_SHOW}) (?:be|come|be mention|be report) (?:from|in|by) the NEWS|it be (?:my|your) turn${OF_THE_SHOW}`,
  `it (?:do|be)|my THING be QUALITY|(?:our |the )?${ORDER}${run('TOPIC|THING', LINK, ARTICLE)} be (?:the )?MARKET`,
  `(?:${NAMING_WORDS})${run(NAMING_WORDS)} (?:${PLACE_IN_THE_SHOW})`,
  // No verb at all.
  `(?:on to|(?:back )?over to|onto|to(?! (?:that|it)$)|for(?! each| the PERIOD)|${ORDER}|enter)${run(NAMING_WORDS)}`,
  `on your (?:QUALITY )?MARKET|this|only (?:this|that)`,
  `(?!.*NEWS)(?:${LINK}|as a|before)${run(SHOW_WORDS)} TOPIC`,
  `(?:thank you )?for (?:the PERSON )?(?:${TELLING}|be QUALITY|${HANDLING} (?:me|us|it|that|through|over|track|(?:the )?TOPIC))${NAMED}`,
  `(?:(?:the|your|our) (?:PERSON its |QUALITY )?)?(?:MARKET|(?<=the )PERIOD|PERIOD(?= first| next))(?: TOPIC| first| next| then)?`,
  `an? EVENT(?: then| be a TOPIC)?`,
  `(?:how )?QUALITY(?: to (?:${TELLING}|have)${OF_THE_SHOW})?|(?:QUALITY |my )?${HOST}|${A_PART_OF_THE_SHOW}|then|here|there|mine|clear`,
);

/** Whether a clause is a request, a hand-off or a remark on the telling, and so claims nothing. */
export const isHarmlessStatement = (clause) => isAboutTheHosts(clause) || STATEMENT.test(clause);
