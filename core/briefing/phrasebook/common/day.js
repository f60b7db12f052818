/** The list as a whole, and how fresh its prices are. */
export default {
  'lineup one': ['Just one name on your list.', 'Your list has a single name on it.'],
  'lineup many': ['There are {total} names on your list.', 'Your list has {total} names on it.'],
  'only.fact moved': [
    "that's {name}, which went {higher} {when}",
    'that name is {name}, and it {rose} {when}',
  ],
  'only.fact !moved': ["that's {name}", 'that name is {name}'],

  'tally.fact split': [
    '{inList}, {ups} rose {when}, and {downs} fell',
    '{inList}, we have {ups} up and {downs} down {when}',
    '{ups} went up {inList} {when}, and {downs} went down',
    '{downs} fell {inList} {when}, and {ups} rose',
  ],
  'tally.fact sweep': [
    '{all} names {inList} {rose} {when}',
    '{inList}, {all} went {higher} {when}',
  ],
  'tally.fact oneWay': [
    '{most} of the {total} {inList} {rose} {when}',
    '{inList}, {most} out of {total} went {higher} {when}',
  ],

  'benchmark.fact some': [
    '{index} {rose} {pct}, and {count} of your {total} stocks did better than that',
    'of your {total} stocks, {count} beat {index}, which {rose} {pct}',
  ],
  'benchmark.fact all': '{index} {rose} {pct}, and every one of your stocks did better',
  'benchmark.fact none': '{index} {rose} {pct}, and none of your stocks did better',
  'benchmark.ask': ['And how does that compare with an index?', 'Do we have a yardstick for that?'],

  'stale.fact one': [
    'the price for {names} is as of {moment}',
    'our price for {names} is not live. It is as of {moment}',
  ],
  'stale.fact few together': 'the prices for {names} are as of {moment}',
  'stale.fact few apart': 'prices for {names} are not live. The oldest is as of {moment}',
  'stale.fact many together': '{count} of these prices are not live. They are as of {moment}',
  'stale.fact many apart': '{count} of these prices are not live. The oldest is as of {moment}',
  'stale.fact all together': 'all these prices are as of {moment}',
  'stale.fact all apart': 'none of these prices is live. The oldest is as of {moment}',
  stale: ['A note on timing: {fact}.', 'Before we go on, {fact}.'],

  'recap.fact': [
    '{best} did best, up {bestPct}, and {worst} did worst, down {worstPct}',
    'the top riser was {best}, up {bestPct}. The biggest faller was {worst}, down {worstPct}',
  ],
  recap: ['To recap, {fact}.'],
  'recap.ask': ['Sum it up for us, {other}.', 'And for anyone who was watching the road?'],
};
