import { Directory, File, Paths } from 'expo-file-system';

// The document folder, since the system may empty the cache folder just before a flight.
function folder() {
  const directory = new Directory(Paths.document, 'briefings');
  directory.create({ idempotent: true });
  return directory;
}

const audioFile = (id) => new File(folder(), `${id}.mp3`);
const notesFile = (id) => new File(folder(), `${id}.json`);

export async function keepAudio(id, url) {
  await File.downloadFileAsync(url, audioFile(id), { idempotent: true });
}

export const audioUri = async (id) => audioFile(id).uri;

export const writeNotes = async (id, notes) => notesFile(id).write(JSON.stringify(notes));

export const readNotes = async (id) => JSON.parse(await notesFile(id).text());

/** Removes every file that belongs to none of `ids`. */
export async function keepOnly(ids) {
  for (const file of folder().list()) {
    if (!ids.includes(file.name.split('.')[0])) file.delete();
  }
}
