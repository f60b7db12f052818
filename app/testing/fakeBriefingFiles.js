/** A stand-in for services/briefing/files.js. */
export const disk = { files: new Map(), full: false };

export async function keepAudio(id, url) {
  if (disk.full) throw new Error('No space left on device');
  disk.files.set(`${id}.mp3`, url);
}

export const audioUri = async (id) => `file:///${id}.mp3`;

export const writeTranscript = async (id, transcript) =>
  void disk.files.set(`${id}.json`, transcript);

export const readTranscript = async (id) => disk.files.get(`${id}.json`);

export async function keepOnly(ids) {
  for (const name of disk.files.keys()) {
    if (!ids.includes(name.split('.')[0])) disk.files.delete(name);
  }
}
