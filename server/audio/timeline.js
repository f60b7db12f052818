/** The gain at sample `at` on straight lines through `points`, each `[sample, gain]`, in order. */
function gainAt(points, at) {
  const next = points.findIndex(([sample]) => sample > at);
  if (next <= 0) return points.at(next)[1];
  const [[from, start], [to, end]] = [points[next - 1], points[next]];
  return start + ((end - start) * (at - from)) / (to - from);
}

/** Adds the clip to `output` from `from` to `to`, over which its gain is one straight line. */
function addStretch(output, origin, { samples, start, gain, envelopes }, from, to) {
  const level = (at) => envelopes.reduce((product, points) => product * gainAt(points, at), gain);
  const first = level(from);
  const slope = (level(to) - first) / (to - from);
  let source = (from - start) % samples.length;
  for (let i = 0; i < to - from; i++) {
    output[from - origin + i] += samples[source] * (first + slope * i);
    if (++source === samples.length) source = 0;
  }
}

/**
 * Clips on one line of samples, rendered once and in order. A clip that ends after its samples do
 * loops. Its `envelopes` multiply, and more may be added ahead of what has been rendered.
 */
export function createTimeline() {
  let clips = [];
  return {
    place({ samples, start, end = start + samples.length, gain = 1, envelopes = [] }) {
      clips.push({ samples, start, end, gain, envelopes });
    },
    render(from, to) {
      const output = new Float32Array(to - from);
      for (const clip of clips) {
        const [first, last] = [Math.max(from, clip.start), Math.min(to, clip.end)];
        if (first >= last) continue;
        const bends = clip.envelopes
          .flat()
          .map(([at]) => at)
          .filter((at) => at > first && at < last);
        const edges = [...new Set([first, ...bends, last])].sort((a, b) => a - b);
        edges.slice(1).forEach((edge, i) => addStretch(output, from, clip, edges[i], edge));
      }
      clips = clips.filter((clip) => clip.end > to);
      return output;
    },
  };
}
