import { dirname, join } from 'node:path';
import { Refusal } from '#core/refusal.js';
import { startModelProcess } from '../../models/model-process.js';
import { makeFileOnce } from '../../models/once.js';
import { fetchKokoro, KOKORO } from './kokoro.js';

export const CHILD = new URL('./child.js', import.meta.url);

// Raise this with any change to what engine/parts.js writes.
const PARTS_VERSION = 1;
const TIMEOUT_MS = 300_000;

/** In a process of its own, so that the server does not keep the memory that it takes. */
async function writePartsInChild(modelPath, folder, onProgress) {
  const report = (done) => onProgress?.({ label: 'Preparing the voices', done, total: 1 });
  const child = startModelProcess(CHILD);
  report(0);
  await child.ask({ cut: { modelPath, folder } }, TIMEOUT_MS).finally(child.stop);
  report(1);
}

/** Fetches the model and derives the engine's files from it, each once. */
export async function prepareVoices({ modelsDir, onProgress }) {
  const { modelPath, tokenizerPath } = await fetchKokoro({ modelsDir, onProgress });
  const partsPath = join(
    dirname(tokenizerPath),
    `parts-${KOKORO.revision.slice(0, 8)}-v${PARTS_VERSION}`,
  );
  await makeFileOnce(partsPath, (folder) => writePartsInChild(modelPath, folder, onProgress)).catch(
    (error) => {
      throw new Refusal('model_unavailable', `Could not write ${partsPath}: ${error.message}`, {
        status: 503,
      });
    },
  );
  return { modelPath, tokenizerPath, partsPath };
}
