/** A manner picks a cohost's turns of phrase. Its description is also what a chat model is told. */
export const MANNERS = [
  {
    id: 'warm',
    name: 'Warm',
    description: 'Warm and direct. Talks to the listener like a friend, in plain words.',
  },
  {
    id: 'veteran',
    name: 'Old hand',
    description: 'An unhurried old hand from the trading floor. Folksy, calm and hard to impress.',
  },
  {
    id: 'bubbly',
    name: 'Bubbly',
    description:
      'A bubbly morning-show host. Quick, curious and happy to ask the obvious question.',
  },
  {
    id: 'sporting',
    name: 'Sportscaster',
    description: 'A sports commentator. Sees scoreboards, lineups and box scores everywhere.',
  },
  {
    id: 'precise',
    name: 'Precise',
    description: 'A precise analyst. Loves data, context and a clean definition.',
  },
  {
    id: 'dry',
    name: 'Dry',
    description: 'Dry and understated. Raises an eyebrow where others would shout.',
  },
  {
    id: 'theatrical',
    name: 'Theatrical',
    description: 'A theatrical storyteller. Every holding is a character, and every day a play.',
  },
  {
    id: 'courteous',
    name: 'Newsreader',
    description: 'A courteous old-school newsreader, with a fondness for ships and the sea.',
  },
];

/** A beat picks the facts that a cohost brings: see briefing/planning/beats.js. */
export const BEATS = [
  { id: 'news', name: 'The news', description: 'More of the stories behind your holdings' },
  { id: 'longView', name: 'The long view', description: 'The year so far, and dividends' },
  { id: 'explainer', name: 'Plain explanations', description: 'What the figures mean, in cash' },
  { id: 'records', name: 'Streaks and records', description: 'Runs, highs, lows and the week' },
  { id: 'valuation', name: 'Valuation', description: 'Earnings, company size and price ranges' },
  { id: 'risk', name: 'Risk', description: 'What swings most, and where your money sits' },
  { id: 'comebacks', name: 'Falls and comebacks', description: 'How far from the peak or the low' },
  { id: 'market', name: 'The wider market', description: 'Who is ahead of the index, or behind' },
];

export const TALK_LEVELS = [
  { id: 'numbers', name: 'Just the numbers', description: 'Figures and headlines, no small talk' },
  { id: 'balanced', name: 'Balanced', description: 'A question or a remark where it helps' },
  { id: 'chatty', name: 'Chatty', description: 'More back and forth between your cohosts' },
];

/** `pace` is how long a voice takes over a sentence, against the average at the same speed. */
export const VOICES = [
  { id: 'af_heart', name: 'Nora', accent: 'American', gender: 'woman', pace: 0.95 },
  { id: 'am_michael', name: 'Marcus', accent: 'American', gender: 'man', pace: 1.12 },
  { id: 'af_bella', name: 'Bella', accent: 'American', gender: 'woman', pace: 1.05 },
  { id: 'am_puck', name: 'Theo', accent: 'American', gender: 'man', pace: 0.89 },
  { id: 'af_sarah', name: 'Priya', accent: 'American', gender: 'woman', pace: 0.95 },
  { id: 'bf_emma', name: 'Emma', accent: 'British', gender: 'woman', pace: 0.95 },
  { id: 'bm_fable', name: 'Felix', accent: 'British', gender: 'man', pace: 0.92 },
  { id: 'bm_george', name: 'George', accent: 'British', gender: 'man', pace: 1.15 },
];

export const SPEED_RANGE = Object.freeze({ min: 0.85, max: 1.2 });
