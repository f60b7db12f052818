import dayjs from 'dayjs';
import { shareFile } from '../platform/shareFile';
import { readAudio } from './files';

/** "Tech 2025-03-03 09.41.mp3": it sorts by date, and holds nothing that a file system refuses. */
function fileNameOf(title, createdAt) {
  const words = title.match(/[\p{L}\p{M}\p{N}&'’-]+/gu) ?? ['Briefing'];
  return `${words.join(' ')} ${dayjs(createdAt).format('YYYY-MM-DD HH.mm')}.mp3`;
}

/** Hands over a kept briefing's MP3, which the server tagged with title, artwork and chapters. */
export const saveAudio = async ({ id, title, createdAt }) =>
  shareFile({
    name: fileNameOf(title, createdAt),
    content: await readAudio(id),
    mimeType: 'audio/mpeg',
    UTI: 'public.mp3',
  });
