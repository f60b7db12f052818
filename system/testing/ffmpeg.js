import { spawnSync } from 'node:child_process';

/** What ffmpeg says as it reads `file` to the end through `filters`. */
export function ffmpegLog(file, filters = 'anull') {
  const args = ['-nostats', '-i', file, '-af', filters, '-f', 'null', '-'];
  const { error, status, stderr } = spawnSync('ffmpeg', args, { maxBuffer: 2 ** 26 });
  if (status !== 0) throw error ?? new Error(String(stderr));
  return String(stderr);
}

/** EBU R 128 figures, of the whole or of `{startMs, endMs}`. `loudest` is over three seconds. */
export function measure(file, span) {
  const trim = span ? `atrim=${span.startMs}ms:${span.endMs}ms,` : '';
  const log = ffmpegLog(file, `${trim}ebur128=peak=true`);
  const figures = (pattern) => [...log.matchAll(pattern)].map(([, figure]) => Number(figure));
  return {
    lufs: figures(/I: +(\S+) LUFS/g).at(-1),
    truePeak: figures(/Peak: +(\S+) dBFS/g).at(-1),
    loudest: Math.max(...figures(/ S: *(-?[\d.]+)/g)),
  };
}
