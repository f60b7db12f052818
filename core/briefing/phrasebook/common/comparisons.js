/** What shows only when the whole list is seen at once. */
export default {
  compare: "Let's put a few of these side by side.",

  'herd.fact': [
    '{all} of your {kinds} {rose}',
    'your {kinds} moved as a pack, {all} of them {higher}',
    '{all} of your {kinds} went {way} together',
  ],
  'herd.ask': 'Did anything move together?',

  'edge.fact high listed': [
    '{names} are at or near their 52-week highs',
    'up around their 52-week highs, we have {names}',
  ],
  'edge.fact high among': '{count} names are around their 52-week highs, among them {names}',
  'edge.fact low listed': [
    '{names} are at or near their 52-week lows',
    'down around their 52-week lows, we have {names}',
  ],
  'edge.fact low among': '{count} names are around their 52-week lows, among them {names}',
  'edge.ask high': "Who's near the top of their year?",
  'edge.ask low': "Who's near the bottom of their year?",

  'scale.fact': [
    'by market cap, {largest} is about {times} times the size of {smallest}',
    'in market cap, {smallest} would fit into {largest} about {times} times',
  ],
  'scale.ask': 'How different are these companies in size?',

  'ratios.fact': [
    'the price-to-earnings ratios we have run from {lowRatio} at {lowest}, to {highRatio} at {highest}',
    'on price to earnings, {lowest} is lowest at {lowRatio}, and {highest} is highest at {highRatio}',
  ],
  'ratios.ask': 'How do the valuations compare?',
};
