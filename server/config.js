import { BlockList, isIP } from 'node:net';
import { join } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { parseOrRefuse } from '#core/validate.js';
import { defaultModelsDir } from './models/folder.js';

const wholeNumber = (least, most) => {
  const error = `expected a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int(error).min(least, error).max(most, error);
};
const webAddress = z
  .url({ protocol: /^https?$/, error: 'expected an http or https address' })
  .transform((url) => url.replace(/\/+$/, ''));
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('portfolio-podcast', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address that starts with postgres://')
    .optional(),
  MARKET_FEED: z.string().optional(),
  MODELS_DIR: z.string().default(defaultModelsDir),
  WRITER_MODEL: z.string().optional(),
  WRITER_URL: webAddress.optional(),
  WRITER_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'expected a key with no spaces')
    .optional(),
  VOICE_PROCESSES: wholeNumber(1, 256).optional(),
  PUBLIC_URL: webAddress.optional(),
  WEB_DIR: z.string().default(join(import.meta.dirname, '../app/dist')),
  IOS_APP_ID: z.string().optional(),
  ANDROID_APP_ID: z.string().default('app.portfoliopodcast'),
  ANDROID_CERT_SHA256: list.optional(),
  ALLOWED_ORIGINS: list.default([]),
  TRUST_PROXY: list.optional(),
  STORAGE_MB: wholeNumber(16, 1e9).default(10_240),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(3000),
  BRIEFINGS_PER_MINUTE: wholeNumber(1, 1e9).default(30),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());

/** The settings, checked, under camel-case names: DATA_DIR is `dataDir`. Empty means unset. */
export function readConfig(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const settings = Object.entries(parseOrRefuse(settingsSchema, given));
  return Object.fromEntries(settings.map(([name, value]) => [camelCase(name), value]));
}

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export const isLoopback = (host) =>
  host === 'localhost' || (isIP(host) > 0 && loopback.check(host, `ipv${isIP(host)}`));
