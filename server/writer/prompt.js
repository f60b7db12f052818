import { TALK_MAX_WORDS, TALK_WORDS } from '#core/briefing/dialogue/guard.js';

const ARRANGE = 'Script a radio market show. Pick one line of each letter, in the best order.';

const TALK = `You script a two-host radio show about the markets, a chapter at a time.
Pick one offered line of each letter, in one of the given orders. Let the hosts take turns.
A {reference} is a fact that is filled in later; never state a fact yourself.
Reply with JSON only: {"segments":["a1",{"speaker":"<host id>","text":"<talk>"},"b2"]}.
Talk is optional, at most twice and never first: a reaction or a hand-off in the host's manner,
of at most ${TALK_MAX_WORDS} words. It may use the hosts' names and these words, and no others:
${TALK_WORDS.join(' ')}`;

/**
 * What the model is told about one chapter. The lines hold references in place of facts, so it sees
 * no name, figure or headline. What stays the same comes first, for the model to read only once.
 */
export function promptFor({ offer, personas, canTalk }) {
  const hosts = personas.map(({ id, name, persona }) => `${canTalk ? id : name}: ${persona}`);
  const nameOf = (speaker) => (canTalk ? speaker : personas.find(({ id }) => id === speaker).name);
  const lines = offer.beats.flatMap(({ options }) =>
    options.map(({ id, speaker, text }) => `${id} ${nameOf(speaker)}: ${text}`),
  );
  const orders = offer.orders?.map((order) => order.join(' ')).join('; ');
  const notes = [orders && `Orders: ${orders}`, !offer.talk && 'No talk in this chapter.'];
  return {
    system: [canTalk ? TALK : ARRANGE, ...hosts].join('\n'),
    user: [...lines, ...(canTalk ? notes.filter(Boolean) : [])].join('\n'),
  };
}
