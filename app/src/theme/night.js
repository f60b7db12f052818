/** Colours on the player's indigo gradient. Text among them keeps 4.5:1 on its lightest stop. */
export const night = {
  dim: '#AEA1D0',
  glass: 'rgba(255, 255, 255, 0.09)',
  track: 'rgba(255, 255, 255, 0.16)',
  voiced: 'rgba(255, 255, 255, 0.36)',
  glow: 'rgba(185, 166, 232, 0.28)',
  gain: '#6EE7A0',
  loss: '#FFA9A9',
  flat: '#D5CCE8',
  warning: '#FFC680',
};
