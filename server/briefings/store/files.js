export const AUDIO_FILE = 'audio.mp3';
export const PLAYLIST_FILE = 'stream.m3u8';
export const pieceFile = (index) => `${index}.ts`;

// What only a worker reads. It may hold the listener's own music, and goes when voicing ends.
const INPUTS_FILE = 'inputs.json';

// An MP3 is stored in parts, so that a slow download holds one part in memory and not the whole.
const PART_BYTES = 256 * 1024;
const partFile = (index) => `${AUDIO_FILE}/${index}`;

export const inputsFile = (json) => ({ name: INPUTS_FILE, bytes: Buffer.from(json) });

export const mp3Files = (mp3) =>
  Array.from({ length: Math.ceil(mp3.length / PART_BYTES) }, (_, index) => ({
    name: partFile(index),
    bytes: mp3.subarray(index * PART_BYTES, (index + 1) * PART_BYTES),
  }));

const isFile = (id, name) => (eb) => eb.and({ briefing_id: id, name });

export async function insertFiles(trx, id, files) {
  const values = files.map((file) => ({ briefing_id: id, ...file }));
  if (values.length > 0) await trx.insertInto('briefing_files').values(values).execute();
}

export const deleteInputs = (trx, id) =>
  trx.deleteFrom('briefing_files').where(isFile(id, INPUTS_FILE)).execute();

export function fileReaders(db) {
  async function read(id, name) {
    const query = db.selectFrom('briefing_files').select('bytes').where(isFile(id, name));
    return (await query.executeTakeFirst())?.bytes;
  }

  return {
    readPiece: (id, index) => read(id, pieceFile(index)),

    /** The `plan` and `clips` for `voiceScript`. */
    async readInputs(id) {
      const bytes = await read(id, INPUTS_FILE);
      return bytes && JSON.parse(Buffer.from(bytes));
    },

    /** The bytes from `start` to `end`, both included. */
    async *readMp3(id, { start, end }) {
      for (let from = start - (start % PART_BYTES); from <= end; from += PART_BYTES) {
        const part = await read(id, partFile(from / PART_BYTES));
        if (!part) throw new Error('The briefing was deleted during a download');
        yield part.subarray(Math.max(start - from, 0), end - from + 1);
      }
    },
  };
}
