export const BRIDGE = require('./bridge.mp3');
