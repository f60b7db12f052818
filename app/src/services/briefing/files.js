import { Directory, File, Paths } from 'expo-file-system';

// The document folder, since the system may empty the cache folder just before a flight.
function folder() {
  const directory = new Directory(Paths.document, 'briefings');
  directory.create({ idempotent: true });
  return directory;
}

const audioFile = (id) => new File(folder(), `${id}.mp3`);
const transcriptFile = (id) => new File(folder(), `${id}.json`);

export async function keepAudio(id, url) {
  await File.downloadFileAsync(url, audioFile(id), { idempotent: true });
}

export const audioUri = async (id) => audioFile(id).uri;

export const writeTranscript = async (id, transcript) =>
  transcriptFile(id).write(JSON.stringify(transcript));

export const readTranscript = async (id) => JSON.parse(await transcriptFile(id).text());

/** Removes every file that belongs to none of `ids`. */
export async function keepOnly(ids) {
  for (const file of folder().list()) {
    if (!ids.includes(file.name.split('.')[0])) file.delete();
  }
}
