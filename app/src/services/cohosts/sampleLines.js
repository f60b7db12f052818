import { typedName } from '#core/briefing/facts/phrases.js';
import { sayName } from '#core/speech/index.js';
import { speakOwnName } from '#core/speech/text.js';

// Each is only a few words, so that it is voiced within about a second.

const MANNER_LINES = {
  warm: (name) => `Hi, I'm ${name}. Glad you're here.`,
  veteran: (name) => `${name} here, folks. No hurry.`,
  bubbly: (name) => `Hey, it's ${name}! Okay, let's go!`,
  sporting: (name) => `${name} here! Live from the booth!`,
  precise: (name) => `This is ${name}. I have the figures.`,
  dry: (name) => `I'm ${name}. Do contain yourself.`,
  theatrical: (name) => `I am ${name}. Raise the curtain!`,
  courteous: (name) => `Good day to you. This is ${name}.`,
};

const BEAT_LINES = {
  news: "I'll bring you the headlines.",
  longView: 'I take the long view.',
  explainer: "I'll tell you what it all means.",
  records: 'I follow streaks and records.',
  valuation: 'I weigh prices against earnings.',
  risk: 'I watch where your risk sits.',
  comebacks: 'I follow falls and comebacks.',
  market: 'I compare you with the market.',
};

/** Null for a name that the voices cannot read. A briefing then says "your cohost". */
export const spokenName = (name) => typedName(name.trim())?.spoken ?? null;

const nameOrStandIn = (name) => spokenName(name) ?? 'your cohost';

export const nameLine = ({ voice, name }) => ({ voice, text: `I'm ${nameOrStandIn(name)}.` });

export const voiceLine = ({ voice }) => ({ voice, text: 'This is my voice.' });

export const mannerLine = ({ voice, name, manner }) => ({
  voice,
  text: MANNER_LINES[manner](nameOrStandIn(name)),
});

/** The server voices lines side by side, so a line's last sentence is sent apart from the rest. */
export const inParts = ({ voice, text }) =>
  text.split(/(?<=[.!]) (?=[^.!]*[.!]$)/).map((part) => ({ voice, text: part }));

export const beatLine = ({ voice, beat }) => ({ voice, text: BEAT_LINES[beat] });

/** Whether a briefing would use this pronunciation. */
export const canSay = (sayAs) => speakOwnName({ sayAs: typedName(sayAs)?.text }) !== null;

export const holdingLine = ({ voice }, holding) => ({
  voice,
  text: `Next up, ${sayName(holding).spoken}.`,
});
