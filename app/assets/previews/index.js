// Written by scripts/render-previews.js.
export const PREVIEWS = {
  nora: require('./nora.mp3'),
  marcus: require('./marcus.mp3'),
  bella: require('./bella.mp3'),
  theo: require('./theo.mp3'),
  priya: require('./priya.mp3'),
  emma: require('./emma.mp3'),
  felix: require('./felix.mp3'),
  george: require('./george.mp3'),
};
