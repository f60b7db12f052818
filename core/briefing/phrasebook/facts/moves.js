/** Prices and changes. {when} is empty where the day goes without saying. */
export default {
  'verb up small': ['edged up', 'added', 'ticked up', 'rose'],
  'verb up modest': ['rose', 'gained', 'added', 'climbed', 'advanced'],
  'verb up big': ['climbed', 'jumped', 'rallied', 'gained'],
  'verb up huge': ['jumped', 'surged', 'leapt'],
  'verb down small': ['slipped', 'dipped', 'eased', 'edged down'],
  'verb down modest': ['fell', 'lost', 'dropped', 'shed', 'declined'],
  'verb down big': ['fell', 'dropped', 'slid', 'sank'],
  'verb down huge': ['tumbled', 'plunged', 'sank'],

  'move closed !flat': [
    '{name} {moved} {pct} {when}, to {price}.',
    '{name} closed at {price} {when}, {way} {pct}.',
    '{name} {moved} {pct} {when}, and closed at {price}.',
    '{name} finished {pct} {higher} {when}, at {price}.',
    '{name} {moved} {pct} {when}, to finish at {price}.',
    '{name} ended at {price} {when}, a {rise} of {pct}.',
    '{name} was {way} {pct} {when}, at {price}.',
    'A {rise} of {pct} {when} left {name} at {price}.',
    '{name} {moved} {pct} {when}, ending at {price}.',
  ],
  'move closed !flat company': [
    'Shares of {name} {moved} {pct} {when}, to {price}.',
    '{name} {moved} {pct} {when}, to {price} a share.',
  ],
  'move live !flat': [
    '{name} is {way} {pct} {when}, at {price}.',
    '{name} is trading at {price}, {way} {pct} {when}.',
    '{name} has {risen} {pct} {when}, to {price}.',
    '{name} stands at {price}, {pct} {higher} {when}.',
    '{name} has {gained} {pct} {when}, and is at {price}.',
    'A {rise} of {pct} {when} puts {name} at {price}.',
    '{name} is at {price}, after a {rise} of {pct} {when}.',
  ],
  'move flat': [
    '{name} is unchanged {when}, at {price}.',
    '{name} held steady {when}, at {price}.',
  ],

  'change closed !flat': [
    '{name} {moved} {pct} {when}.',
    '{name} was {way} {pct} {when}.',
    '{name} closed {pct} {higher} {when}.',
    '{name} finished {pct} {higher} {when}.',
  ],
  'change closed !flat company': '{name} shares {moved} {pct} {when}.',
  'change live !flat': [
    '{name} is {way} {pct} {when}.',
    '{name} has {gained} {pct} {when}.',
    '{name} is {pct} {higher} {when}.',
    '{name} has {risen} {pct} {when}.',
    '{name} is trading {way} {pct} {when}.',
  ],
  'change flat': '{name} is unchanged {when}.',

  'price closed': [
    '{short} closed at {price}.',
    'The session left {short} at {price}.',
    '{short} finished at {price}.',
  ],
  'price live': ['{short} now stands at {price}.', 'The latest level for {short} is {price}.'],

  'yield !flat': [
    '{name} {rose} to {price} {when}, from {before}.',
    '{name} went from {before} to {price} {when}.',
  ],
  'yield flat': '{name} is unchanged {when}, at {price}.',

  'named small closed !flat': [
    '{names} {rose} only slightly {when}.',
    'There were small {rises} {when} for {names}.',
    '{names} edged {higher} {when}.',
    '{names} ended a little {higher} {when}.',
    '{names} were {way} a fraction {when}.',
  ],
  'named !small closed !flat': [
    '{names} {rose} {when}.',
    'There were {rises} {when} for {names}.',
    '{names} closed {higher} {when}.',
    '{names} finished {way} {when}.',
  ],
  'named further closed !flat': ['{names} also {rose} {when}.', '{names} were {way} too {when}.'],
  'named small live !flat': [
    '{names} are slightly {higher} {when}.',
    '{names} are {way} a fraction {when}.',
  ],
  'named live !flat': [
    '{names} are {way} {when}.',
    '{names} are trading {higher} {when}.',
    '{names} have {risen} {when}.',
  ],
  'named further live !flat': [
    '{names} are also {higher} {when}.',
    '{names} are {way} too {when}.',
  ],
  'named flat': ['{names} are unchanged {when}.', 'There is no change {when} in {names}.'],

  'week market': [
    'Over the week, {short} {rose} {pct}.',
    '{short} is {way} {pct} on the week.',
    'For {short}, the week brought a {gain} of {pct}.',
  ],
  'week best|worst': [
    'The {best} week on your list belongs to {short}, {way} {pct}.',
    '{short} had the {best} week of any, {way} {pct}.',
    'Over the week {short} {rose} furthest, by {pct}.',
  ],
  'week plain': ['{short} is {way} {pct} on the week.', 'Over the week, {short} {rose} {pct}.'],

  'catchUp first':
    'Since you last listened, {short} is {way} {pct}, counting from the close on {heardDay}.',
  'catchUp !first': [
    '{short} has {risen} {pct} since {heardDay}.',
    'Since {heardDay}, {short} is {way} {pct}.',
    '{short} is {pct} {higher} than on {heardDay}.',
  ],
};
