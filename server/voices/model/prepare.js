import { dirname, join } from 'node:path';
import { deriveInChild, ensureDerivedFolder } from '../../models/derived.js';
import { fetchModel, fetchTokenizer, KOKORO } from './kokoro.js';

export const CHILD = new URL('./child.js', import.meta.url);

// Raise this with any change to what engine/parts.js writes, the kernels included.
const PARTS_VERSION = 4;

async function writePartsInChild(folder, { modelsDir, onProgress }) {
  const modelPath = await fetchModel({ modelsDir, onProgress });
  const report = (done) => onProgress?.({ label: 'Preparing the voices', done, total: 1 });
  report(0);
  await deriveInChild(CHILD, { modelPath, folder });
  report(1);
}

/** Fetches the model and derives the engine's files from it, unless those are there and whole. */
export async function prepareVoices({ modelsDir, onProgress }) {
  const tokenizerPath = await fetchTokenizer({ modelsDir });
  const partsPath = await ensureDerivedFolder(
    join(dirname(tokenizerPath), `parts-${KOKORO.revision.slice(0, 8)}-v${PARTS_VERSION}`),
    (folder) => writePartsInChild(folder, { modelsDir, onProgress }),
  );
  return { tokenizerPath, partsPath };
}
