// Written by `npm run render:themes`.
export const BRIDGE = require('./bridge.mp3');

// prettier-ignore
export const THEME_CLIPS = {
  newsroom: {
    intro: require('./newsroom-intro.mp3'),
    darkIntro: require('./newsroom-darkIntro.mp3'),
    bed: require('./newsroom-bed.mp3'),
    sting: require('./newsroom-sting.mp3'),
    outro: require('./newsroom-outro.mp3'),
    waveform: [47, 44, 68, 42, 52, 52, 42, 56, 50, 55, 65, 34, 77, 51, 46, 52, 44, 59, 40, 51, 46, 45, 58, 61, 58, 75, 43, 68, 56, 50, 59, 89, 100, 79, 78, 62, 6, 1, 0, 0],
  },
  lofi: {
    intro: require('./lofi-intro.mp3'),
    darkIntro: require('./lofi-darkIntro.mp3'),
    bed: require('./lofi-bed.mp3'),
    sting: require('./lofi-sting.mp3'),
    outro: require('./lofi-outro.mp3'),
    waveform: [100, 77, 59, 50, 40, 52, 58, 71, 61, 90, 36, 70, 76, 89, 99, 68, 30, 11, 47, 74, 85, 94, 86, 51, 32, 87, 68, 53, 39, 30, 25, 25, 23, 22, 8, 0, 0, 0, 0, 0],
  },
  jazz: {
    intro: require('./jazz-intro.mp3'),
    darkIntro: require('./jazz-darkIntro.mp3'),
    bed: require('./jazz-bed.mp3'),
    sting: require('./jazz-sting.mp3'),
    outro: require('./jazz-outro.mp3'),
    waveform: [82, 47, 55, 60, 54, 56, 49, 55, 59, 50, 48, 84, 47, 35, 61, 80, 64, 45, 68, 66, 67, 54, 62, 47, 74, 59, 100, 60, 53, 55, 80, 53, 42, 39, 37, 17, 1, 0, 0, 0],
  },
  acoustic: {
    intro: require('./acoustic-intro.mp3'),
    darkIntro: require('./acoustic-darkIntro.mp3'),
    bed: require('./acoustic-bed.mp3'),
    sting: require('./acoustic-sting.mp3'),
    outro: require('./acoustic-outro.mp3'),
    waveform: [100, 62, 47, 70, 83, 68, 72, 73, 82, 73, 63, 67, 55, 62, 90, 73, 66, 82, 90, 79, 75, 53, 85, 80, 64, 88, 57, 98, 94, 64, 53, 41, 46, 46, 46, 19, 2, 0, 0, 0],
  },
  synth: {
    intro: require('./synth-intro.mp3'),
    darkIntro: require('./synth-darkIntro.mp3'),
    bed: require('./synth-bed.mp3'),
    sting: require('./synth-sting.mp3'),
    outro: require('./synth-outro.mp3'),
    waveform: [79, 81, 69, 76, 85, 100, 70, 83, 81, 97, 53, 85, 72, 93, 81, 77, 66, 79, 66, 89, 83, 74, 78, 80, 99, 65, 89, 78, 99, 70, 97, 82, 81, 74, 48, 57, 13, 2, 0, 0],
  },
  piano: {
    intro: require('./piano-intro.mp3'),
    darkIntro: require('./piano-darkIntro.mp3'),
    bed: require('./piano-bed.mp3'),
    sting: require('./piano-sting.mp3'),
    outro: require('./piano-outro.mp3'),
    waveform: [41, 19, 39, 38, 28, 100, 53, 41, 22, 15, 20, 42, 50, 27, 16, 70, 55, 54, 31, 34, 43, 31, 45, 36, 36, 64, 50, 49, 30, 26, 75, 33, 33, 40, 27, 19, 8, 2, 0, 0],
  },
  funk: {
    intro: require('./funk-intro.mp3'),
    darkIntro: require('./funk-darkIntro.mp3'),
    bed: require('./funk-bed.mp3'),
    sting: require('./funk-sting.mp3'),
    outro: require('./funk-outro.mp3'),
    waveform: [68, 92, 75, 69, 80, 62, 87, 93, 78, 60, 76, 77, 72, 100, 45, 68, 81, 66, 71, 90, 77, 61, 66, 74, 66, 59, 79, 73, 55, 95, 91, 98, 84, 67, 3, 1, 1, 0, 0, 0],
  },
  bossa: {
    intro: require('./bossa-intro.mp3'),
    darkIntro: require('./bossa-darkIntro.mp3'),
    bed: require('./bossa-bed.mp3'),
    sting: require('./bossa-sting.mp3'),
    outro: require('./bossa-outro.mp3'),
    waveform: [78, 45, 62, 69, 55, 41, 43, 54, 55, 64, 59, 55, 64, 50, 36, 71, 55, 62, 60, 48, 38, 45, 55, 52, 56, 65, 49, 54, 38, 37, 100, 78, 48, 41, 36, 25, 1, 0, 0, 0],
  },
};
