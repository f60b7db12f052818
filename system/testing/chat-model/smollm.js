import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ensureModelFile } from '../../../server/models/download.js';
import { defaultModelsDir } from '../../../server/models/folder.js';
import { makeFileOnce } from '../../../server/models/once.js';
import { convertToGguf } from './convert.js';

const SMOLLM = {
  repo: 'HuggingFaceTB/SmolLM2-135M-Instruct',
  revision: '12fd25f77366fa6b3b4b768ec3050bf629380bac',
};

// Raise the version with any change to the conversion.
const CONVERTED = 'model.q8_0.v1.gguf';

const FILES = {
  'config.json': {
    sha256: '8eb740e8bbe4cff95ea7b4588d17a2432deb16e8075bc5828ff7ba9be94d982a',
    bytes: 861,
  },
  'tokenizer.json': {
    sha256: '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c',
    bytes: 2_104_556,
  },
  'tokenizer_config.json': {
    sha256: '4ec77d44f62efeb38d7e044a1db318f6a939438425312dfa333b8382dbad98df',
    bytes: 3764,
  },
  'model.safetensors': {
    sha256: '5af571cbf074e6d21a03528d2330792e532ca608f24ac70a143f6b369968ab8c',
    bytes: 269_060_552,
  },
};

/** The path of a small chat model as GGUF. The first call fetches it and converts it. */
export function ensureSmolLm() {
  const modelsDir = process.env.MODELS_DIR ?? defaultModelsDir();
  const fetchFile = (file) => ensureModelFile({ modelsDir, ...SMOLLM, file, ...FILES[file] });
  const fetchJson = async (file) => JSON.parse(await readFile(await fetchFile(file), 'utf8'));

  return makeFileOnce(join(modelsDir, SMOLLM.repo, CONVERTED), async (outputPath) =>
    convertToGguf({
      config: await fetchJson('config.json'),
      tokenizer: await fetchJson('tokenizer.json'),
      chatTemplate: (await fetchJson('tokenizer_config.json')).chat_template,
      weightsPath: await fetchFile('model.safetensors'),
      outputPath,
    }),
  );
}
