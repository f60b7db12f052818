import {
  any,
  HANDLING,
  HOST,
  LINK,
  NAMED,
  NOTICING,
  run,
  SHOW_WORDS,
  SPEAKING,
  TELLING,
  whole,
} from './parts.js';

const INTENDING = any('about come forget get go have hope like love mean need try want QUALITY');
const TURNING = any('be come get go head hop jump move return run shift skip swing switch turn');
const SUBJECT = `(?:let (?:us|me)|i|we|you)${run('MODAL|have|be|do|let you', `${INTENDING}(?: you| me)? to`)}`;

/** The cohosts may talk about a holding or turn to it, but do nothing with one. */
const PRESENTING = new RegExp(
  `^${SUBJECT} (?:${[
    `(?!say$)${SPEAKING}`,
    `(?<!^you.*)(?!(?:see|know) (?:an? |another|some|the (?:MARKET|EVENT)))${NOTICING}`,
    `(?:${TURNING}(?: over| on| back| THING| our TOPIC| TOPIC)?|on) (?:to|through|onto|over)`,
    `(?:take|bring|walk|run|guide|give|hand|offer) (?:the |our )?${HOST}`,
    '(?:add|do|get|give|have|love|spend|take)(?: it| that)? (?:an?|the|some|another) (?:QUALITY )*(?:TOPIC|NEWS)',
    '(?:put|bring|turn(?= that)) (?:it|that|this) (?:back|in|into|to)',
    'be (?:on|at)(?= (?:the )?(?:MARKET|PERIOD)|$)',
    '(?<!be )(?:close|end|finish|lead|open) (?:with|on)',
    '(?<=let us |let me |MODAL )do(?= (?:the )?MARKET)|(?:do|take|get)(?= the PERIOD)',
  ].join('|')})${NAMED}$`,
);

const WORK = run(
  SHOW_WORDS,
  'THING|it|back|what|your turn|my turn',
  `(?<!\\b(?:an?|the) )(?:${TELLING}|${HANDLING}|be)`,
);
// With no subject, it takes a verb of speech or a cohost to tell a request from a tip.
const AT_WORK = new RegExp(
  `^(?:${SUBJECT}|(?=.*\\b(?:${SPEAKING}|${HOST})\\b)(?:to|your turn|my turn|${TELLING}|${HANDLING}))${WORK}$`,
);
// "This one" and "that name" may be the holding.
const NAMES_THE_SHOW = new RegExp(
  `(?<!this |that )TOPIC|NEWS|THING|(?<!^let) (?:${HOST}|${SPEAKING})\\b`,
);
const BEYOND_THE_SHOW = new RegExp(
  [
    // A second subject: "I find it is moving".
    `(?<!(?:let|what) the )\\b(?:it|that|this|there|TOPIC|NEWS) (?:${TELLING}|${HANDLING}|be)\\b`,
    'MODAL (?:it|that|this|the|there)\\b',
    // A figure of speech: "we are on the road".
    `be (?:all )?for it|^(?:we|you) be ${LINK} .*THING`,
  ].join('|'),
);

const REPLYING = any(`
  agree appreciate catch continue count find finish follow forget insist prepare proceed try
  understand welcome`);
const SHORT_REPLY = whole(
  SUBJECT +
    run(
      TELLING,
      REPLYING,
      any('QUALITY about all first for here it next of that the there this to what'),
      '(?<=this |that )TOPIC|enjoy this TOPIC|(?:like|take the) (?:first|next|last)',
      'get (?:it|that|this|start|there)|go (?:back|on|first|next)|(?<=^let us |^i |^i MODAL )go$',
      'come prepare|write (?:it|that)|keep (?:count|track)|wait for|(?<=^you )(?:add that|pick|choose|decide)$',
    ),
);

/**
 * Whether a clause only tells what the cohosts do. One that names something of the show and nothing
 * beyond it may take nearly any form. "We should add" names nothing, so it is heard as a tip.
 */
export const isAboutTheHosts = (clause) =>
  PRESENTING.test(clause) ||
  (!BEYOND_THE_SHOW.test(clause) &&
    (SHORT_REPLY.test(clause) || (AT_WORK.test(clause) && NAMES_THE_SHOW.test(clause))));
