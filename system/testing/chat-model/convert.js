import { open, writeFile } from 'node:fs/promises';
import { GGMLQuantizationType } from '@huggingface/gguf';
import { ggufHeader, paddingAfter } from './header.js';
import { interleaveHalves, quantize, quantizedBytes, widen } from './quantize.js';

// Every layer's matrices fit in one piece, and the embeddings do not hold up the event loop.
const PIECE_WEIGHTS = 1 << 20;

const PARTS = {
  embed_tokens: 'token_embd',
  norm: 'output_norm',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  q_proj: 'attn_q',
  k_proj: 'attn_k',
  v_proj: 'attn_v',
  o_proj: 'attn_output',
  gate_proj: 'ffn_gate',
  up_proj: 'ffn_up',
  down_proj: 'ffn_down',
};

async function readBytes(file, position, length) {
  const { buffer } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer;
}

async function listTensors(file, config) {
  const length = Number((await readBytes(file, 0, 8)).readBigUInt64LE());
  const { __metadata__, ...entries } = JSON.parse(await readBytes(file, 8, length));
  const heads = { q_proj: config.num_attention_heads, k_proj: config.num_key_value_heads };
  return Object.entries(entries).map(([key, { shape, data_offsets: offsets }]) => {
    const [, layer, part] = key.match(/^model\.(?:layers\.(\d+)\.)?(?:\w+\.)?(\w+)\.weight$/);
    const count = shape.reduce((product, size) => product * size);
    const isMatrix = shape.length === 2;
    return {
      name: `${layer ? `blk.${layer}.` : ''}${PARTS[part]}.weight`,
      shape,
      count,
      heads: heads[part],
      position: 8 + length + offsets[0],
      type: isMatrix ? GGMLQuantizationType.Q8_0 : GGMLQuantizationType.F32,
      bytes: isMatrix ? quantizedBytes(count) : 4 * count,
    };
  });
}

async function* tensorBytes(file, { shape, count, heads, position, type, bytes }) {
  const piece = heads ? count : PIECE_WEIGHTS;
  for (let from = 0; from < count; from += piece) {
    const stored = await readBytes(file, position + 2 * from, 2 * Math.min(piece, count - from));
    const weights = widen(new Uint16Array(stored.buffer));
    const ordered = heads ? interleaveHalves(weights, { heads, columns: shape[1] }) : weights;
    yield Buffer.from((type === GGMLQuantizationType.F32 ? ordered : quantize(ordered)).buffer);
  }
  yield Buffer.alloc(paddingAfter(bytes));
}

/** Writes a Llama model's bfloat16 safetensors as an 8-bit GGUF file. */
export async function convertToGguf({ weightsPath, outputPath, ...description }) {
  const file = await open(weightsPath);
  async function* contents() {
    const tensors = await listTensors(file, description.config);
    yield ggufHeader(description, tensors);
    for (const tensor of tensors) {
      yield* tensorBytes(file, tensor);
    }
  }
  await writeFile(outputPath, contents()).finally(() => file.close());
}
