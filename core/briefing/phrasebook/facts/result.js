/** The opening. The result is voiced while the greeting plays, so its lines stay short. */
export default {
  sampleGreeting: 'Happy {weekday}. These are sample prices.',

  'result !titled !flat today': [
    "You're {way} {figure} {when}{aside}.",
    'Your portfolio is {way} {figure} {when}{aside}.',
    "Today you're {way} {size}.",
    'Your holdings are {way} {figure} {when}{aside}.',
    "You've {gained} {figure} {when}{aside}.",
    'Your {gain} {when} is {size}.',
  ],
  'result !titled !flat !today': [
    'You {gained} {figure} {when}{aside}.',
    'Your portfolio {rose} {figure} {when}{aside}.',
    'Your holdings {gained} {figure} {when}{aside}.',
    'You were {way} {figure} {when}{aside}.',
    'Your {gain} {when} was {size}.',
  ],
  'result titled !flat today': [
    "In {title}, you're {way} {figure} {when}{aside}.",
    "You're {way} {figure} in {title} {when}{aside}.",
    "In {title}, you've {gained} {figure} {when}{aside}.",
  ],
  'result titled !flat': [
    'In {title}, you {gained} {figure} {when}{aside}.',
    '{title} {rose} {figure} {when}{aside}.',
    'You {gained} {figure} in {title} {when}{aside}.',
  ],
  'result flat !titled': 'Your portfolio is flat {when}.',
  'result flat titled': "In {title}, you're flat {when}.",

  'listResult sweep !titled': [
    '{all} on your list {rose} {when}.',
    '{all} of your names went {way} {when}.',
  ],
  'listResult split !titled': [
    '{most} of your {total} {rose} {when}, and {fewest} {fell}.',
    'On your list, {most} {rose} {when}, and {fewest} {fell}.',
    'Of your {total}, {most} {rose} and {fewest} {fell} {when}.',
  ],
  'listResult oneWay !titled': '{most} of your {total} {rose} {when}.',
  'listResult sweep titled': [
    'In {title}, {all} {rose} {when}.',
    '{all} in {title} went {way} {when}.',
  ],
  'listResult split titled': [
    'In {title}, {most} {rose} {when}, and {fewest} {fell}.',
    '{most} of the {total} in {title} {rose} {when}, and {fewest} {fell}.',
  ],
  'listResult oneWay titled': 'In {title}, {most} of {total} {rose} {when}.',

  'tally sweep': ['{all} on your list {rose}.', 'Every name on your list {rose}, {all} of them.'],
  'tally split': [
    'In all, {most} of your {total} {rose}, and {fewest} {fell}.',
    'Across the list, {most} {rose} and {fewest} {fell}.',
    'Counting all {total}, {most} {rose} and {fewest} {fell}.',
    'Of your {total} names, {most} {rose}, and {fewest} {fell}.',
    'Over the whole list, {most} {rose}, while {fewest} {fell}.',
  ],
  'tally oneWay': 'In all, {most} of your {total} {rose}.',

  'market closed': [
    '{name} {moved} {pct} {when}.',
    '{name} closed {pct} {higher} {when}.',
    'In the wider market, {name} {moved} {pct} {when}.',
    '{name} finished {way} {pct} {when}.',
    'As for the market, {name} {moved} {pct} {when}.',
  ],
  'market live': [
    '{name} is {way} {pct} {when}.',
    'In the wider market, {name} is {way} {pct} {when}.',
    '{name} is trading {pct} {higher} {when}.',
    '{name} has {risen} {pct} {when}.',
  ],
  'market flat': '{name} is unchanged {when}.',

  'verdict level': [
    'So you moved almost in step with it.',
    "That's about level with you.",
    'So there was little between you and the market.',
    "So your day was much like the market's.",
    'So you kept close to the market.',
    'You and the index came out nearly alike.',
  ],
  'verdict ahead up together': [
    'So you beat the market.',
    'That puts your day ahead of the index.',
    'So you did better than the market.',
    'You outpaced it, then.',
    'So the market helped, and you did better still.',
  ],
  'verdict behind up together': [
    'So you rose with the market, but not as far.',
    'That leaves your gain behind the index.',
    'So you got part of that rise, not all of it.',
    'The index had the better day, then.',
    'So you gained, but the market gained more.',
  ],
  'verdict ahead down together': [
    'So you fell less than the market.',
    'You lost less than the index, then.',
    'So the market had it worse than you.',
    'You took only part of that fall.',
    'So your loss was the smaller one.',
  ],
  'verdict behind down together': [
    'So you fell further than the market.',
    'The index held its ground better than you did.',
    'So you took a harder knock than the market.',
    'That leaves you behind the index on the day.',
    'So your loss was the steeper one.',
  ],
  'verdict ahead up !together': [
    'So you gained without any help from the market.',
    'You rose when the index could not.',
    'So that gain was your holdings, not the market.',
  ],
  'verdict behind down !together': [
    'So that loss was your holdings, not the market.',
    'You fell when the index did not.',
    'So the market as a whole did not share your loss.',
  ],
};
