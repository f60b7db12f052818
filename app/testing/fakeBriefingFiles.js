/** A stand-in for services/briefing/files.js. `bytes` is the size of each MP3. */
export const disk = { files: new Map(), full: false, bytes: 1_440_000 };

export async function keepAudio(id, url) {
  if (disk.full) throw new Error('No space left on device');
  disk.files.set(`${id}.mp3`, url);
  return disk.bytes;
}

export const audioUri = async (id) => `file:///briefings/${id}.mp3`;

export const readAudio = async (id) => disk.files.get(`${id}.mp3`);

export const writeTranscript = async (id, transcript) =>
  void disk.files.set(`${id}.json`, transcript);

export const readTranscript = async (id) => disk.files.get(`${id}.json`);

export const listFiles = async () => [...disk.files.keys()];

export const removeFiles = async (names) => names.forEach((name) => disk.files.delete(name));
