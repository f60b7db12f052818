/** The mean power of each of `count` equal stretches. */
export function powersOf(samples, count) {
  const edge = (index) => Math.floor((index * samples.length) / count);
  return Array.from({ length: count }, (_, index) => {
    const [from, to] = [edge(index), edge(index + 1)];
    let sum = 0;
    for (let i = from; i < to; i++) sum += samples[i] * samples[i];
    return sum / (to - from);
  });
}

/** The height of each bar of a drawn waveform, from 0 to 100. */
export function waveformOf(samples, bars = 40) {
  const powers = powersOf(samples, bars);
  const most = Math.max(...powers) || 1;
  return powers.map((power) => Math.round(100 * (power / most) ** 0.6));
}
