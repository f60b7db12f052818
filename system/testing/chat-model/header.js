import { GGMLFileQuantizationType, GGUFValueType, serializeGgufMetadata } from '@huggingface/gguf';

const ALIGNMENT = 32;
const TOKEN_TYPES = { normal: 1, control: 3 };

const typed = (type) => (value) => ({ type, value });
const text = typed(GGUFValueType.STRING);
const count = typed(GGUFValueType.UINT32);
const real = typed(GGUFValueType.FLOAT32);
const flag = typed(GGUFValueType.BOOL);
const list = (subType, value) => ({ type: GGUFValueType.ARRAY, subType, value });

export const paddingAfter = (bytes) => (ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT;

function metadataOf({ config, tokenizer, chatTemplate }) {
  const tokens = [];
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  const special = new Set(tokenizer.added_tokens.map(({ id }) => id));
  const types = tokens.map((_, id) => TOKEN_TYPES[special.has(id) ? 'control' : 'normal']);
  return {
    'general.architecture': text('llama'),
    'general.file_type': count(GGMLFileQuantizationType.Q8_0),
    'general.quantization_version': count(2),
    'llama.block_count': count(config.num_hidden_layers),
    'llama.context_length': count(config.max_position_embeddings),
    'llama.embedding_length': count(config.hidden_size),
    'llama.feed_forward_length': count(config.intermediate_size),
    'llama.vocab_size': count(config.vocab_size),
    'llama.attention.head_count': count(config.num_attention_heads),
    'llama.attention.head_count_kv': count(config.num_key_value_heads),
    'llama.attention.layer_norm_rms_epsilon': real(config.rms_norm_eps),
    'llama.rope.freq_base': real(config.rope_theta),
    'llama.rope.dimension_count': count(config.hidden_size / config.num_attention_heads),
    'tokenizer.ggml.model': text('gpt2'),
    'tokenizer.ggml.pre': text('smollm'),
    'tokenizer.ggml.tokens': list(GGUFValueType.STRING, tokens),
    'tokenizer.ggml.token_type': list(GGUFValueType.INT32, types),
    'tokenizer.ggml.merges': list(GGUFValueType.STRING, tokenizer.model.merges),
    'tokenizer.ggml.bos_token_id': count(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': count(config.eos_token_id),
    'tokenizer.ggml.add_bos_token': flag(false),
    'tokenizer.chat_template': text(chatTemplate),
  };
}

const uint32 = (value) => Buffer.from(Uint32Array.of(value).buffer);
const uint64 = (value) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);

/** Everything in a GGUF file before its weights. `tensors` are `{name, shape, type, bytes}`. */
export function ggufHeader(description, tensors) {
  const metadata = {
    version: count(3),
    tensor_count: { type: GGUFValueType.UINT64, value: BigInt(tensors.length) },
    ...metadataOf(description),
  };
  // With its default alignment the library would pad before the list of tensors.
  const parts = [serializeGgufMetadata(metadata, { alignment: 1 })];
  let offset = 0;
  for (const { name, shape, type, bytes } of tensors) {
    const dimensions = shape.toReversed().map(uint64);
    parts.push(uint64(name.length), Buffer.from(name), uint32(shape.length), ...dimensions);
    parts.push(uint32(type), uint64(offset));
    offset += bytes + paddingAfter(bytes);
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header, Buffer.alloc(paddingAfter(header.length))]);
}
