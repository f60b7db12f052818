/** Rounds rows of `width` floats to `Integers`, each row with the scale that uses their range. */
export function roundRows(floats, width, Integers) {
  const largest = 2 ** (8 * Integers.BYTES_PER_ELEMENT - 1) - 1;
  const values = new Integers(floats.length);
  const scales = new Float32Array(floats.length / width).map((_, row) => {
    const [start, end] = [row * width, (row + 1) * width];
    let peak = 0;
    for (let i = start; i < end; i++) peak = Math.max(peak, Math.abs(floats[i]));
    const scale = (peak || 1) / largest;
    for (let i = start; i < end; i++) values[i] = Math.floor(floats[i] / scale + 0.5);
    return scale;
  });
  return { values, scales };
}

/** Transposes each of the `rows` × `columns` matrices that `values` holds. */
export function transposed(values, rows, columns) {
  const result = new values.constructor(values.length);
  for (let start = 0, at = 0; start < values.length; start = at) {
    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++)
        result[start + column * rows + row] = values[at++];
    }
  }
  return result;
}
