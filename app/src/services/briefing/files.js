import { Directory, File, Paths } from 'expo-file-system';

// The document folder, since the system may empty the cache folder just before a flight.
// A plugin in app/config/ keeps it out of iCloud.
function folder() {
  const directory = new Directory(Paths.document, 'briefings');
  directory.create({ idempotent: true });
  return directory;
}

const audioFile = (id) => new File(folder(), `${id}.mp3`);
const transcriptFile = (id) => new File(folder(), `${id}.json`);

/** Resolves to the file's size in bytes. */
export async function keepAudio(id, url, signal) {
  await File.downloadFileAsync(url, audioFile(id), { idempotent: true, signal });
  return audioFile(id).size;
}

export const audioUri = async (id) => audioFile(id).uri;

export const readAudio = (id) => audioFile(id).bytes();

// Written at once, so that it cannot land after its briefing has been deleted.
export const writeTranscript = async (id, transcript) =>
  transcriptFile(id).writeSync(JSON.stringify(transcript));

export const readTranscript = async (id) => JSON.parse(await transcriptFile(id).text());

export const listFiles = async () =>
  folder()
    .list()
    .map(({ name }) => name);

export async function removeFiles(names) {
  for (const file of folder().list()) if (names.includes(file.name)) file.delete();
}
