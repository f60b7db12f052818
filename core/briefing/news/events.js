/**
 * Verbs of things that happen. No list of bad signs can catch every tip, so a headline must also
 * show that it reports an event: opinion and promotion seldom have one of these.
 */
const VERBS = `
  accept accuse acquire add admit adopt agree allege allow announce appeal apply appoint approve
  ask award back ban beat begin block boost break bring build buy call cancel change charge choose
  cite claim clear clinch close complete confirm cut debut declare defend delay deliver deny detail
  disclose discuss dismiss double end enter exit expand extend eye face file finalize finish fine
  fire fix forge form found fund get give grant grow halt hike hire hit hold host impose introduce
  invest investigate issue join keep lag land launch lay lead leave license lift limit list look
  lose lower make meet merge miss move name near offer open order overhaul partner participate pass
  pause pay pick plan post postpone prepare present preview price probe promote propose publish
  pull push quit raise reach recall receive record reduce reject release remove renew reopen
  replace report request resign resume retain retire return reveal review roll rule say schedule
  score scrap secure seek sell send set settle shift ship show showcase shut sign slash speak spend
  spin split start step stop strike sue surpass suspend take tap team tell test tighten top trim
  unveil update upgrade urge vote vow walk warn weigh welcome widen win withdraw
  rise fall jump climb drop surge slow cool
`
  .trim()
  .split(/\s+/);

const IRREGULAR =
  'said sold won lost met held took made paid built bought began left told rose fell';

function formsOf(verb) {
  const stem = verb.replace(/([^aeiou])y$/, '$1i');
  return [verb, `${verb}s`, `${stem}es`, `${verb}d`, `${stem}ed`, `${verb}${verb.at(-1)}ed`];
}

const EVENT_WORDS = new Set([...VERBS.flatMap(formsOf), ...IRREGULAR.split(' ')]);

/** The first word does not count: a verb there is an order to the reader. */
export const reportsAnEvent = (headline) =>
  headline
    .toLowerCase()
    .split(/[^a-z]+/)
    .slice(1)
    .some((word) => EVENT_WORDS.has(word));
