import { attributeFrom, tensorFrom } from './onnx.js';

/** Adds constants and nodes to `graph`. Each call gives the name of the tensor that it made. */
export function graphBuilder(graph, prefix) {
  function constant({ data, dims = [data.length] }, name = `${prefix}/c${graph.constants.length}`) {
    graph.constants.push(tensorFrom(name, { data, dims }));
    return name;
  }

  function op(kind, inputs, settings = {}, name = `${prefix}/n${graph.nodes.length}`) {
    const [operator, domain] = kind.split('@');
    const attributes = Object.entries(settings).map(attributeFrom);
    graph.nodes.push({ name, op: operator, domain, inputs, outputs: [`${name}:0`], attributes });
    return `${name}:0`;
  }

  const integers = (...values) => constant({ data: BigInt64Array.from(values, BigInt) });

  /** Along the second axis, which here is time. */
  const slice = (x, { start = 0, end = 2 ** 31, step = 1 }) =>
    op('Slice', [x, ...[start, end, 1, step].map((value) => integers(value))]);

  return { constant, integers, op, slice };
}

/** Replaces each node that `matches` by those that `build(node, builder)` adds. The last is its result. */
export function replaceNodes(graph, matches, build) {
  for (const node of graph.nodes.splice(0)) {
    if (!matches(node)) {
      graph.nodes.push(node);
      continue;
    }
    build(node, graphBuilder(graph, node.name));
    graph.nodes.at(-1).outputs = node.outputs;
  }
}
