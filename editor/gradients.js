import { graphBuilder } from '../server/models/graph/builder.js';
import { attributeOf } from '../server/models/graph/onnx.js';

/**
 * For each operator, a function for each input that gives the gradient there from `g`, the one at its
 * output. They cover the uses that the network makes: only what is not trained is ever broadcast.
 */
function rulesFor({ op, constant, integers }) {
  const [add, sub, mul] = ['Add', 'Sub', 'Mul'].map((kind) => (a, b) => op(kind, [a, b]));
  const number = (value) => constant({ data: Float32Array.of(value), dims: [] });
  const alongRows = (kind, x) => op(kind, [x, integers(-1)]);
  const mean = (x) => alongRows('ReduceMean', x);
  const product = (a, b, sides) => op('FusedMatMul@com.microsoft', [a, b], sides);
  const ofProduct = ({ inputs: [a, b] }, g) => [
    () => product(g, b, { transB: 1 }),
    () => product(a, g, { transA: 1 }),
    () => g,
  ];

  function throughGelu(x, g) {
    const scaled = mul(x, number(Math.SQRT1_2));
    const bell = mul(op('Exp', [op('Neg', [mul(scaled, scaled)])]), number((2 / Math.PI) ** 0.5));
    const twiceSlope = add(add(op('Erf', [scaled]), number(1)), mul(x, bell));
    return mul(mul(g, number(0.5)), twiceSlope);
  }

  function throughNormalisation([x, scale], g) {
    const centred = sub(x, mean(x));
    const gain = op('Reciprocal', [op('Sqrt', [mean(mul(centred, centred))])]);
    const [normal, scaled] = [mul(centred, gain), mul(g, scale)];
    return mul(sub(sub(scaled, mean(scaled)), mul(normal, mean(mul(scaled, normal)))), gain);
  }

  /** Rounding is taken to have a slope of 1. */
  function throughEightBits([, bytes, scales], g) {
    return product(g, mul(op('CastLike', [bytes, scales]), scales), { transB: 1 });
  }

  return {
    Add: (_node, g) => [() => g, () => g],
    Mul: ({ inputs }, g) => [() => mul(g, inputs[1])],
    Gemm: ofProduct,
    MatMul: ofProduct,
    DynamicQuantizeMatMul: ({ inputs }, g) => [() => throughEightBits(inputs, g)],
    Gelu: ({ inputs }, g) => [() => throughGelu(inputs[0], g)],
    LayerNormalization: ({ inputs }, g) => [() => throughNormalisation(inputs, g)],
    Softmax: ({ outputs: [y] }, g) => [() => mul(y, sub(g, alongRows('ReduceSum', mul(g, y))))],
    Reshape: ({ inputs }, g) => [() => op('Reshape', [g, op('Shape', [inputs[0]])])],
    Transpose(node, g) {
      const perm = attributeOf(node, 'perm').map((_, axis, order) => order.indexOf(axis));
      return [() => op('Transpose', [g], { perm })];
    },
  };
}

/**
 * Adds backpropagation to `graph`, from `slopes`: `[tensor, the loss's gradient there]` pairs.
 * Gives the name of the gradient at each of the tensors `wanted`.
 */
export function addGradients(graph, { slopes, wanted }) {
  const affected = new Set(wanted);
  const nodes = graph.nodes.filter(
    ({ inputs, outputs }) => inputs.some((name) => affected.has(name)) && affected.add(outputs[0]),
  );
  const builder = graphBuilder(graph, 'gradient');
  const rules = rulesFor(builder);
  const gradients = new Map(slopes);
  for (const node of nodes.toReversed()) {
    const g = gradients.get(node.outputs[0]);
    for (const [at, name] of node.inputs.entries()) {
      if (!g || !affected.has(name)) continue;
      const part = rules[node.op](node, g)[at]();
      gradients.set(
        name,
        gradients.has(name) ? builder.op('Add', [gradients.get(name), part]) : part,
      );
    }
  }
  return wanted.map((name) => gradients.get(name));
}
