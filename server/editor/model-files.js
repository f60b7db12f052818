import { dirname, join } from 'node:path';
import { sha256Of } from '../models/checksum.js';
import { deriveInChild, ensureDerivedFolder } from '../models/derived.js';
import { ensureModelFile } from '../models/download.js';
import { WEIGHTS_FILE } from './weights.js';

export const CHILD = new URL('child.js', import.meta.url);

// Raise this with any change to what derive.js writes from the same weights.
const DERIVED_VERSION = 1;

const MINILM = {
  repo: 'Xenova/all-MiniLM-L6-v2',
  revision: '751bff37182d3f1213fa05d7196b954e230abad9',
};

const MODEL = {
  file: 'onnx/model_quantized.onnx',
  bytes: 22_972_370,
  sha256: 'afdb6f1a0e45b715d0bb9b11772f032c399babd23bfc31fed1c170afc848bdb1',
};

const TOKENIZER = {
  file: 'tokenizer.json',
  bytes: 711_661,
  sha256: 'da0e79933b9ed51798a3ae27893d3c5fa4a201126cef75586296df9b4d2c62a0',
};

/** The paths of the encoder's files, which are fetched if they are not there. */
export async function ensureEncoderFiles({ modelsDir, onProgress }) {
  const [model, tokenizer] = await Promise.all([
    ensureModelFile({ modelsDir, ...MINILM, ...MODEL, onProgress }),
    ensureModelFile({ modelsDir, ...MINILM, ...TOKENIZER }),
  ]);
  return { model, tokenizer };
}

/** What `loadClassifier` needs. Its folder is made if it is not there and whole. */
export async function prepareClassifier(options) {
  const { model, tokenizer } = await ensureEncoderFiles(options);
  const name = `editor-${sha256Of(WEIGHTS_FILE).slice(0, 8)}-v${DERIVED_VERSION}`;
  const fill = (folder) => deriveInChild(CHILD, { model, folder });
  return { tokenizer, folder: await ensureDerivedFolder(join(dirname(tokenizer), name), fill) };
}
