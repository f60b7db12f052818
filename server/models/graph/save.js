import { basename } from 'node:path';
import { encodeModel, withoutShape } from './onnx.js';
import { openSession } from './sessions.js';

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
