/** `preview` is what the picker plays. */
export const BUILT_IN = [
  {
    id: 'nora',
    name: 'Nora',
    tagline: 'The warm anchor who gets to the point',
    manner: 'warm',
    beat: 'news',
    voice: { id: 'af_heart', speed: 1 },
    preview:
      "Hi, I'm Nora. You keep your eyes on the road, and I'll tell you what moved, in plain words.",
  },
  {
    id: 'marcus',
    name: 'Marcus',
    tagline: 'The unhurried veteran who has seen it all',
    manner: 'veteran',
    beat: 'longView',
    voice: { id: 'am_michael', speed: 1.05 },
    preview:
      "Marcus here. I've been reading the tape a long time, folks. Pour a coffee, and we'll take it as it comes.",
  },
  {
    id: 'bella',
    name: 'Bella',
    tagline: 'Morning-show energy, no jargon',
    manner: 'bubbly',
    beat: 'explainer',
    voice: { id: 'af_bella', speed: 1.05 },
    preview:
      "Hey, it's Bella! Okay, so, I ask the questions you were going to ask, and jargon is totally banned.",
  },
  {
    id: 'theo',
    name: 'Theo',
    tagline: 'Calls the market like a ball game',
    manner: 'sporting',
    beat: 'records',
    voice: { id: 'am_puck', speed: 1 },
    preview:
      "Theo here, live from the booth! Your portfolio is the home team, and I've got the play by play.",
  },
  {
    id: 'priya',
    name: 'Priya',
    tagline: 'The analyst who checks every figure',
    manner: 'precise',
    beat: 'valuation',
    voice: { id: 'af_sarah', speed: 1 },
    preview:
      "I'm Priya. I like my figures checked, my terms defined, and every move put in context.",
  },
  {
    id: 'emma',
    name: 'Emma',
    tagline: 'Dry wit and British understatement',
    manner: 'dry',
    beat: 'risk',
    voice: { id: 'bf_emma', speed: 1 },
    preview:
      "Hello, I'm Emma. The markets do like a fuss. I'll tell you what happened, and try not to encourage them.",
  },
  {
    id: 'felix',
    name: 'Felix',
    tagline: 'Finds the drama in every ticker',
    manner: 'theatrical',
    beat: 'comebacks',
    voice: { id: 'bm_fable', speed: 1 },
    preview:
      'Felix, at your service. Every portfolio is a cast of characters, dear listener, and I do love a plot.',
  },
  {
    id: 'george',
    name: 'George',
    tagline: 'Calm as the shipping forecast',
    manner: 'courteous',
    beat: 'market',
    voice: { id: 'bm_george', speed: 1.05 },
    preview:
      'Good day, this is George. Fair weather or foul, I shall read you the figures, calmly and in good order.',
  },
];
