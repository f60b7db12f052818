import { valueOf } from '../../../models/graph/onnx.js';

/** The part of a model that computes `outputs` from its own inputs and the tensors in `given`. */
export function cutModel({ irVersion, opsets, graph }, { given = [], outputs }) {
  const needed = new Set(outputs);
  const nodes = [];
  for (const node of graph.nodes.toReversed()) {
    if (!node.outputs.some((name) => needed.has(name) && !given.includes(name))) continue;
    nodes.unshift(node);
    for (const name of node.inputs) needed.add(name);
  }
  const isNeeded = ({ name }) => needed.has(name);
  const floatValues = (names) => names.map((name) => valueOf(name));
  return {
    irVersion,
    opsets,
    graph: {
      name: graph.name,
      nodes,
      constants: graph.constants.filter(isNeeded),
      inputs: [...graph.inputs, ...floatValues(given)].filter(isNeeded),
      outputs: floatValues(outputs),
    },
  };
}
