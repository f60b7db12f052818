import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { gguf, GGMLQuantizationType } from '@huggingface/gguf';
import { convertToGguf } from './convert.js';
import { halfBits } from './quantize.js';

const COLUMNS = 32;

function safetensors(tensors) {
  const header = {};
  let end = 0;
  const data = Object.entries(tensors).map(([name, { shape, values }]) => {
    header[name] = { dtype: 'BF16', shape, data_offsets: [end, (end += 2 * values.length)] };
    const bits = new Uint32Array(Float32Array.from(values).buffer);
    return Buffer.from(Uint16Array.from(bits, (word) => word >>> 16).buffer);
  });
  const json = Buffer.from(JSON.stringify(header));
  return Buffer.concat([Buffer.from(BigUint64Array.of(BigInt(json.length)).buffer), json, ...data]);
}

const halfValue = (bits) => (1 + (bits & 1023) / 1024) * 2 ** ((bits >> 10) - 15);

test('float16 steps match the standard, down to subnormals and zero', () => {
  const values = [0, 2 ** -24, 2 ** -14, 1 / 3, 1, 1.9999, 65504];
  assert.deepEqual(values.map(halfBits), [0, 1, 0x0400, 0x3555, 0x3c00, 0x4000, 0x7bff]);
});

test('a converted model reads back with its names, weights and interleaved rows', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'gguf-'));
  t.after(() => rm(folder, { recursive: true }));
  const [weightsPath, outputPath] = ['in', 'out'].map((name) => join(folder, name));
  const rows = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((row) => [
    row,
    -row / 2,
    ...Array(COLUMNS - 2).fill(0),
  ]);
  await writeFile(
    weightsPath,
    safetensors({
      'model.norm.weight': { shape: [3], values: [0.5, -2, 3] },
      'model.layers.0.self_attn.q_proj.weight': { shape: [8, COLUMNS], values: rows },
    }),
  );
  const sizes = `num_hidden_layers max_position_embeddings hidden_size intermediate_size vocab_size
    num_attention_heads num_key_value_heads rms_norm_eps rope_theta bos_token_id eos_token_id`;
  await convertToGguf({
    weightsPath,
    outputPath,
    config: Object.fromEntries(sizes.split(/\s+/).map((name) => [name, 2])),
    tokenizer: { model: { vocab: { b: 1, '<s>': 0 }, merges: ['a b'] }, added_tokens: [{ id: 0 }] },
    chatTemplate: '',
  });

  const { metadata, tensorInfos, tensorDataOffset } = await gguf(outputPath, {
    allowLocalFile: true,
  });
  assert.deepEqual(metadata['tokenizer.ggml.tokens'], ['<s>', 'b']);
  assert.deepEqual(metadata['tokenizer.ggml.token_type'], [3, 1]);
  assert.deepEqual(tensorInfos, [
    {
      name: 'output_norm.weight',
      n_dims: 1,
      shape: [3n],
      dtype: GGMLQuantizationType.F32,
      offset: 0n,
    },
    {
      name: 'blk.0.attn_q.weight',
      n_dims: 2,
      shape: [32n, 8n],
      dtype: GGMLQuantizationType.Q8_0,
      offset: 32n,
    },
  ]);
  const data = (await readFile(outputPath)).subarray(Number(tensorDataOffset));
  assert.deepEqual(
    [0, 4, 8].map((at) => data.readFloatLE(at)),
    [0.5, -2, 3],
  );
  [1, 3, 2, 4, 5, 7, 6, 8].forEach((row, at) => {
    const block = data.subarray(32 + 34 * at);
    const step = halfValue(block.readUInt16LE(0));
    assert.ok(Math.abs(step * block.readInt8(2) - row) < step / 2);
    assert.ok(Math.abs(step * block.readInt8(3) + row / 2) < step);
  });
});
