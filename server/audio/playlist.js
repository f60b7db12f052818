export const TARGET_SECONDS = 2;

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
