import { readFile } from 'node:fs/promises';
import id3 from 'node-id3';

const artwork = await readFile(new URL('artwork.jpg', import.meta.url));

/** An MP3 with the ID3 tag that podcast players read. `chapters` are `{title, startMs}`. */
export function tagged({ mp3, durationMs }, { title, artist, chapters }) {
  const chapter = chapters.map((each, index) => ({
    elementID: `chapter${index}`,
    startTimeMs: index === 0 ? 0 : each.startMs,
    endTimeMs: chapters[index + 1]?.startMs ?? durationMs,
    tags: { title: each.title },
  }));
  const elements = chapter.map(({ elementID }) => elementID);
  const tag = id3.create({
    title,
    artist,
    album: 'Portfolio Podcast',
    genre: 'Podcast',
    image: {
      mime: 'image/jpeg',
      type: { id: id3.TagConstants.AttachedPicture.PictureType.FRONT_COVER },
      description: '',
      imageBuffer: artwork,
    },
    chapter,
    tableOfContents: { elementID: 'contents', isOrdered: true, elements },
  });
  return Buffer.concat([tag, mp3]);
}
