import { basename } from 'node:path';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { encodeModel, modelOf, valueOf, withoutShape } from './onnx.js';

/** One thread a process: processes give more speech a core than threads do. */
export const openSession = (model, options) =>
  InferenceSession.create(model, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // Patterns are kept for each length of input, so they would grow without end.
    enableMemPattern: false,
    // Without an arena, working memory reuses the gaps that loading leaves behind.
    enableCpuMemArena: false,
    logSeverityLevel: 3,
    ...options,
  });

/**
 * Saves a model as optimised for any processor, so that it opens quickly. Its weights go in a file
 * beside it, which the runtime maps and need not copy.
 */
export async function saveOptimized(model, path) {
  // Given shapes, the runtime spends seconds comparing them each time that it opens the model.
  const graph = { ...model.graph, inputs: model.graph.inputs.map(withoutShape) };
  const session = await openSession(encodeModel({ ...model, graph }), {
    graphOptimizationLevel: 'extended',
    optimizedModelFilePath: path,
    extra: {
      session: { optimized_model_external_initializers_file_name: `${basename(path)}.bin` },
    },
  });
  await session.release();
}

export const openOptimized = (path) => openSession(path, { graphOptimizationLevel: 'disabled' });

const { port1: nowhere } = new MessageChannel();
nowhere.close();

/** Left to the collector, large arrays pile up and push the rest out of the processor's cache. */
export const freeNow = (array) => nowhere.postMessage(null, [array.buffer]);

/** Gives `multiply(a, b, product)`: matrix products of `{data, dims}`, written into `product`. */
export async function openMultiplier() {
  const graph = {
    name: 'multiply',
    nodes: [{ op: 'MatMul', inputs: ['a', 'b'], outputs: ['product'] }],
    inputs: [valueOf('a'), valueOf('b')],
    outputs: [valueOf('product')],
  };
  const session = await openSession(encodeModel(modelOf(graph)));
  const wrap = ({ data, dims }) => new Tensor('float32', data, dims);
  return async (a, b, product) => {
    const result = await session.run({ a: wrap(a), b: wrap(b) }, { product: wrap(product) });
    // The runtime fills the given tensor and then returns a copy of it as well.
    if (result.product.data.buffer !== product.data.buffer) freeNow(result.product.data);
  };
}
