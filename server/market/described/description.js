import { dirname, resolve } from 'node:path';
import jsonata from 'jsonata';
import { z } from 'zod';
import { INSTRUMENT_TYPES, currencySchema, typeSchema } from '#core/instruments.js';
import { LIMITS } from '#core/limits.js';
import { KINDS } from '../validation/clean.js';
import { badFeed, readFeedFile } from '../validation/feed-file.js';

const text = z.string({ error: ({ input }) => (input == null ? 'is missing' : 'should be text') });

/** JSON has no multi-line strings, so a long expression may be a list of lines. */
const lines = z.preprocess((source) => (Array.isArray(source) ? source.join('\n') : source), text);

/** Text that `compile` must accept. */
const compiling = (schema, what, compile) =>
  schema.superRefine((source, context) => {
    try {
      compile(source);
    } catch ({ message, position }) {
      context.addIssue(`is not ${what}${position ? ` at character ${position}` : ''}: ${message}`);
    }
  });

const expression = compiling(lines, 'valid JSONata', jsonata);
const definitions = compiling(lines, 'valid JSONata', (source) => jsonata(`(${source})`));

const endpointSchema = z.strictObject({
  url: text,
  map: expression.optional(),
  only: compiling(text, 'a regular expression', RegExp).default(''),
  format: z.enum(['json', 'xml', 'rss']).default('json'),
  types: z.array(typeSchema).min(1).default(INSTRUMENT_TYPES),
  batchSize: z.int().min(1).max(LIMITS.symbolsPerCall).default(1),
  headers: z.record(z.string(), text).default({}),
  cacheSeconds: z.number().min(0).optional(),
  base: currencySchema.optional(),
});

const endpoints = z.preprocess((given) => [given].flat(), z.array(endpointSchema)).default([]);

const descriptionSchema = z.strictObject({
  version: z.literal(1, 'should be 1').default(1),
  about: text.optional(),
  define: definitions.default(''),
  include: z.array(text).default([]),
  headers: z.record(z.string(), text).default({}),
  timeoutSeconds: z.number().positive().max(60).default(5),
  requestsAtOnce: z.int().min(1).max(500).default(500),
  ...Object.fromEntries(KINDS.map((kind) => [kind, endpoints])),
});

/** Every endpoint of a description, in order: its own, then those of the files it includes. */
export async function readDescription(file, includers = []) {
  const path = resolve(file);
  if (includers.includes(path)) throw badFeed(file, 'includes itself.');
  const { data, error } = descriptionSchema.safeParse(await readFeedFile(file));
  if (error) {
    const [{ path: field, message }] = error.issues;
    const reason = `${z.core.toDotPath(field) || 'the file'}: ${message}`;
    throw badFeed(file, `is neither records ("instruments") nor a valid description. ${reason}`);
  }
  const own = KINDS.flatMap((kind) =>
    data[kind].map((endpoint) => ({
      ...endpoint,
      kind,
      file,
      map: endpoint.map && jsonata(`(${data.define}\n${endpoint.map})`),
      only: new RegExp(endpoint.only),
      headers: { ...data.headers, ...endpoint.headers },
      timeoutMs: data.timeoutSeconds * 1000,
    })),
  );
  const included = await Promise.all(
    data.include.map((name) => readDescription(resolve(dirname(path), name), [...includers, path])),
  );
  return [...own, ...included.flat()].map((endpoint) => ({
    ...endpoint,
    requestsAtOnce: Math.min(endpoint.requestsAtOnce ?? Infinity, data.requestsAtOnce),
  }));
}
