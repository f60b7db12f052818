import { wordCount } from '../../speech/index.js';
import { plain } from '../facts/phrases.js';
import { dayNumber, restKey } from '../facts/told.js';
import { wordFresh, wordShared } from './choose-line.js';
import { greetingOf, helloOf } from './fixed-lines.js';
import { preferenceFor, speakersOf } from './speakers.js';
import { talkFor } from './talk.js';
import { withTerms } from './terms.js';

/** What a chat model is told of a personal fact, in place of its words. */
const GISTS = {
  positionDay: "what the day's move did to the listener's position",
  position: "how the listener's position stands against what they paid",
  stake: 'how much of the portfolio this holding is',
  worth: 'what the portfolio is worth',
  totalGain: 'how the portfolio stands against what was paid',
  ownPeriod: 'how the portfolio has done over a longer period',
  other: "a further fact about the listener's holdings",
};

/** These bring in something else that "it" could mean. */
const NAME_OTHERS = ['story', 'versus', 'buys', 'hundred'];

/** Straight after a plain fact about the same subject, "it" is clear. Later, "the fund" will do. */
function withPronoun(topic, at, topics) {
  const previous = topics[at - 1];
  if (!topic.subject || previous?.subject !== topic.subject) return topic;
  const isClear = !previous.personal && !NAME_OTHERS.includes(previous.kind);
  return {
    ...topic,
    slots: {
      ...topic.slots,
      short: topic.slots.it,
      subject: isClear ? plain('it') : topic.slots.it,
    },
  };
}

/** A cue is a line whose speaker is not yet known, so it has `wordings` for either cohost. */
function factCue(topic, setting) {
  const { cohosts, request, now, used } = setting;
  const isShared = topic.subject && !topic.personal;
  const wording = isShared ? wordShared(topic) : wordFresh(topic.kind, topic, {}, setting);
  used.push(wording.line);
  const rest = topic.restDays ? [[restKey(topic, request), dayNumber(now)]] : [];
  return {
    wordings: [wording, wording],
    preference: preferenceFor(topic, cohosts),
    told: [...(topic.told ?? []), ...rest],
    fields: {
      role: topic.kind === 'story' ? 'story' : 'fact',
      slower: Boolean(topic.bad),
      source: topic.slots.source?.text,
      ...(wording.personal && { gist: wording.text }),
      ...(topic.personal && { personal: true, gist: GISTS[topic.kind] ?? GISTS.other }),
    },
  };
}

function greetingCues(setting) {
  const cue = (lineOf) => ({
    wordings: setting.cohosts.map((cohost) => lineOf(cohost, setting)),
    fields: { role: 'talk', greeting: true },
  });
  return setting.gaps.start < 1 ? [cue(greetingOf), cue(helloOf)] : [cue(greetingOf)];
}

/** A chapter, an answer, a reaction and what follows a greeting each need the other voice. */
function cuesOf(topics, { facts, talk }, first = []) {
  const talkAt = (topic, side) =>
    talk
      .filter((each) => each.topic === topic && each.side === side)
      .map(({ wordings, kind }) => ({
        wordings,
        fields: { role: 'talk' },
        side,
        // Nobody asks the meaning of a term that they have just used.
        responds: side === 'after' || kind === 'term.ask',
      }));
  const cues = [
    ...first,
    ...topics.flatMap((each) => [
      ...talkAt(each, 'before'),
      facts.get(each),
      ...talkAt(each, 'after'),
    ]),
  ];
  const handsOver = (cue) => !cue || cue.side === 'before' || cue.fields.greeting;
  return cues.map((cue, at) => ({
    ...cue,
    changesSpeaker: cue.responds || handsOver(cues[at - 1]),
  }));
}

/**
 * Words a rundown: gives its chapters, each with `lines`. A line is `{speaker, role, text, spoken,
 * personal, told, slower?, greeting?, gist?, source?}`, and its role is 'fact', 'story' or 'talk'.
 */
export function* wordShow(rundown, showSetting) {
  const setting = { ...showSetting, used: [] };
  const { cohosts } = setting;
  const chapters = withTerms(rundown, setting).map((chapter) => ({
    ...chapter,
    topics: chapter.topics.map(withPronoun),
  }));
  const topics = chapters.flatMap((chapter) => chapter.topics);
  const facts = new Map(topics.map((topic) => [topic, factCue(topic, setting)]));
  yield;
  const talk = talkFor(chapters, (topic) => wordCount(facts.get(topic).wordings[0].text), setting);
  const cues = chapters.map((chapter, at) =>
    cuesOf(chapter.topics, { facts, talk }, at === 0 ? greetingCues(setting) : []),
  );
  const speakers = speakersOf(cues.flat(), cohosts);
  const lineOf = ({ wordings, told = [], fields }) => {
    const speaker = speakers.shift();
    const { text, spoken, personal, told: wordingTold = [] } = wordings[speaker];
    return {
      speaker: cohosts[speaker].id,
      text,
      spoken,
      personal,
      told: [...told, ...wordingTold],
      ...fields,
    };
  };
  return chapters.map((chapter, at) => ({ ...chapter, lines: cues[at].map(lineOf) }));
}
