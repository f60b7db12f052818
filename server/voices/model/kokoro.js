import { ensureModelFile } from '../../models/download.js';

export const SAMPLE_RATE = 24_000;

export const KOKORO = {
  repo: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  revision: '1939ad2a8e416c0acfeecc08a694d14ef25f2231',
};

const TOKENIZER = {
  file: 'tokenizer.json',
  sha256: '77a02c8e164413299b4b4c403b14f8e0e1c1b727db4d46a09d6327b861060a34',
  bytes: 3497,
};

const MODEL = {
  file: 'onnx/model.onnx',
  sha256: '8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb',
  bytes: 325_532_232,
};

// Each gives the path of a file as published.
export const fetchTokenizer = (options) => ensureModelFile({ ...options, ...KOKORO, ...TOKENIZER });
export const fetchModel = (options) => ensureModelFile({ ...options, ...KOKORO, ...MODEL });
