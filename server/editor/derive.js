import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { graphBuilder } from '../models/graph/builder.js';
import { decodeModel, modelOf, valueOf } from '../models/graph/onnx.js';
import { saveOptimized } from '../models/graph/save.js';
import { FILES } from './classifier.js';
import { buildNetwork } from './network.js';

/** How much each of the network's sets of scores counts. */
const SHARES = [0.6, 0.4];

/** Joins the published encoder and our weights into what `loadClassifier` opens. */
export async function writeClassifier({ model, folder }, { tensors, ...settings }) {
  const published = decodeModel(await readFile(model)).graph;
  const { graph, pooled, scores } = buildNetwork(published, (name) => tensors[name]);
  const { op, constant } = graphBuilder(graph, 'verdict');
  const shareOf = (name, at) => op('Mul', [name, constant({ data: Float32Array.of(SHARES[at]) })]);
  const outputs = [
    op('Softmax', [op('Add', scores.map(shareOf))], {}, 'chances'),
    op('Identity', [pooled], {}, 'embeddings'),
  ].map((name) => valueOf(name));
  await saveOptimized(modelOf({ ...graph, outputs }), join(folder, FILES.network));
  await writeFile(join(folder, FILES.settings), JSON.stringify(settings));
}
