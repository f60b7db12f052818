import { DEFAULT_MUSIC } from '#core/themes.js';

export const PLAN = {
  title: 'Tech, January 10, 2025',
  cohosts: [
    { id: 'nora', name: 'Nora', voice: { id: 'af_heart', speed: 1 } },
    { id: 'own', name: 'Zoë', voice: { id: 'am_puck', speed: 1.2 } },
  ],
  music: DEFAULT_MUSIC,
};

/** A segment of chapter `index`. A sentence is its words, or `{spoken, personal, greeting}`. */
export const segmentOf = (index, sentences, more) => ({
  speaker: 'nora',
  follows: 'remark',
  chapter: { index, title: `Chapter ${index}` },
  sentences: sentences.map((each) => (each.spoken ? each : { spoken: each, personal: false })),
  ...more,
});

export const greetingOf = (spoken) => ({ spoken, personal: false, greeting: true });
export const personal = (spoken) => ({ spoken, personal: true });
