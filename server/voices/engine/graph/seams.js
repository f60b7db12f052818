export const SAMPLES_A_FEATURE = 300;

const DECODER = '/decoder/decoder';
export const GENERATOR = `${DECODER}/generator`;

const tensor = (node) => `${GENERATOR}/${node}_output_0`;

/** The tensors at which the published graph is cut. */
export const SEAMS = {
  features: `${DECODER}/decode.3/Div_4_output_0`,
  excitation: tensor('noise_convs.0/Conv'),
  harmonics: tensor('Concat_3'),
  spectrum: tensor('conv_post/Conv'),
};

/** The tensors at which the front is cut again: the words' meaning, their timing, and the melody. */
export const FRONT_SEAMS = [
  ['bert_encoder/Add'],
  ['Clip', 'Transpose', 'text_encoder/Transpose_2'],
  ['MatMul_1', 'Reshape', 'Reshape_1'],
].map((nodes) => nodes.map((node) => `/encoder/${node}_output_0`));

/** Each residual layer's gains and offsets, which depend only on the voice. */
export const styleOf = (block, layer) => tensor(`${block}/adain${layer}/fc/Gemm`);
export const isStyle = (name) => name.startsWith(GENERATOR) && name.endsWith('/fc/Gemm_output_0');

/** The constant that holds a residual layer's α, by channel. */
export const alphaOf = (block, layer) => `decoder.decoder.generator.${block}.alpha${layer}`;
