import { Tensor } from 'onnxruntime-node';
import { encodeModel, modelOf, valueOf } from '../../../models/graph/onnx.js';
import { openSession } from '../../../models/graph/sessions.js';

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
