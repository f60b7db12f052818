export const TARGET_SECONDS = 2;

/** AVPlayer does not start on a growing playlist of less than three target durations. */
export const START_SECONDS = 3 * TARGET_SECONDS;

export const secondsIn = (pieceSeconds) => pieceSeconds.reduce((sum, seconds) => sum + seconds, 0);

export const holdsEnoughToStart = (pieceSeconds) => secondsIn(pieceSeconds) >= START_SECONDS;

/** An HLS playlist that only grows, and that players start from its beginning. */
export function playlistText(pieces, { ended }) {
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    '#EXT-X-PLAYLIST-TYPE:EVENT',
    `#EXT-X-TARGETDURATION:${TARGET_SECONDS}`,
    '#EXT-X-MEDIA-SEQUENCE:0',
    '#EXT-X-START:TIME-OFFSET=0',
    ...pieces.flatMap(({ index, seconds }) => [`#EXTINF:${seconds.toFixed(3)},`, `${index}.ts`]),
    ...(ended ? ['#EXT-X-ENDLIST'] : []),
    '',
  ].join('\n');
}
