/**
 * Wherever a voice has no pitch, which is a third of the time, its harmonics are one row over and
 * over. Layers that look no further than `reach` rows give one row over and over there too, so
 * they need to work out only one. A shortened signal has `repeats: [{row, omitted}]`: each of those
 * rows also stands for `omitted` more, and counts for them in the statistics.
 */

/** Shortens a signal in place. */
export function omitRepeats(workspace, signal, reach) {
  const { rows, channels } = signal;
  const values = workspace.valuesOf(signal);
  function repeatsLast(row) {
    for (let at = row * channels; at < (row + 1) * channels; at++) {
      if (values[at] !== values[at - channels]) return false;
    }
    return true;
  }

  const repeats = [];
  let written = 0;
  for (let start = 0, end = 1; start < rows; start = end++) {
    while (end < rows && repeatsLast(end)) end++;
    const kept = Math.min(end - start, 2 * reach + 1);
    if (kept < end - start) repeats.push({ row: written + reach, omitted: end - start - kept });
    values.copyWithin(written * channels, start * channels, (start + kept) * channels);
    written += kept;
  }
  return { ...signal, rows: written, repeats };
}

/** Gives a shortened signal its whole length again, in place. */
export function restoreRepeats(workspace, { at, rows, channels, repeats }) {
  const whole = { at, channels, rows: repeats.reduce((sum, { omitted }) => sum + omitted, rows) };
  const values = workspace.valuesOf(whole);
  let [end, written] = [rows, whole.rows];
  function prepend(from, to) {
    written -= to - from;
    values.copyWithin(written * channels, from * channels, to * channels);
  }
  for (const { row, omitted } of repeats.toReversed()) {
    prepend(row + 1, end);
    end = row + 1;
    for (let copy = 0; copy < omitted; copy++) prepend(row, end);
  }
  return whole;
}
