// Written by scripts/render-announcements.js.
export const ANNOUNCEMENTS = {
  signalLost: require('./signalLost.mp3'),
  cutShort: require('./cutShort.mp3'),
  saved: require('./saved.mp3'),
  anotherSaved: require('./anotherSaved.mp3'),
  skipped: require('./skipped.mp3'),
  savedEnding: require('./savedEnding.mp3'),
  skippedEnding: require('./skippedEnding.mp3'),
};
