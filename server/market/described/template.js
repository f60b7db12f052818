import { daysBefore } from '#core/market/history.js';
import { badFeed } from '../validation/feed-file.js';

const SETTING = /\$\{(\w+)\}/g;
const PLACEHOLDER = /\{(\w+)\}/g;

const RECENT_DAYS = 5;
const ONE_OR_MANY = ['symbol', 'symbols'];
const PERIOD = ['from', 'to', 'fromSeconds', 'toSeconds'];
const PLACEHOLDERS = {
  quotes: ONE_OR_MANY,
  history: [...ONE_OR_MANY, ...PERIOD],
  fundamentals: [...ONE_OR_MANY, ...PERIOD],
  news: ONE_OR_MANY,
  search: ['query'],
  rates: ['currency'],
  rateHistory: ['currency', ...PERIOD],
};

/** What a URL's placeholders and a map's variables stand for, given the keys being asked for. */
export function variablesFor(kind, keys, { now, from = daysBefore(now, RECENT_DAYS) }) {
  const to = daysBefore(now, -1);
  const [fromSeconds, toSeconds] = [from, to].map((date) => String(Date.parse(date) / 1000));
  const values = { symbols: keys, from, to, fromSeconds, toSeconds };
  return Object.fromEntries(PLACEHOLDERS[kind].map((name) => [name, values[name] ?? keys[0]]));
}

function checkPlaceholders({ kind, url, batchSize, file }) {
  const used = [...url.replace(SETTING, '').matchAll(PLACEHOLDER)].map(([, name]) => name);
  const unknown = used.find((name) => !PLACEHOLDERS[kind].includes(name));
  if (unknown) {
    const known = PLACEHOLDERS[kind].map((name) => `{${name}}`).join(' or ');
    throw badFeed(file, `has {${unknown}} in its ${kind} url, which takes only ${known}.`);
  }
  if (batchSize > 1 && (used.includes('symbol') || !PLACEHOLDERS[kind].includes('symbols'))) {
    throw badFeed(file, `has a ${kind} batchSize above 1, which needs {symbols} in the url.`);
  }
}

/**
 * Fills in an endpoint's `${SETTINGS}` from the environment, and gives `{headers, urlFor}`.
 * Only a setting at the very start of the URL, the address, goes in unescaped.
 */
export function prepareRequest(endpoint, env) {
  const { kind, url, file } = endpoint;
  checkPlaceholders(endpoint);
  const setting = (name) => {
    if (!env[name]) throw badFeed(file, `needs the environment variable ${name}.`);
    return env[name].trim();
  };
  const template = url.replace(SETTING, (whole, name, offset) => {
    if (offset > 0) return encodeURIComponent(setting(name));
    return url[whole.length] === '/' ? setting(name).replace(/\/+$/, '') : setting(name);
  });
  // Nothing that a listener types may choose the host.
  if (!/^https?:\/\/[^/{?]+([/?]|$)/.test(template) || !URL.canParse(template)) {
    const source = url.match(/^\$\{(\w+)\}/)?.[1] ?? `its ${kind} url`;
    throw badFeed(file, `needs ${source} to be an http or https address.`);
  }
  const headers = Object.entries(endpoint.headers).map(([name, value]) => [
    name,
    value.replace(SETTING, (_, key) => setting(key)),
  ]);
  const escape = (value) => encodeURIComponent(value.toWellFormed());
  return {
    headers: Object.fromEntries(headers),
    urlFor: (variables) =>
      template.replace(PLACEHOLDER, (_, name) => [variables[name]].flat().map(escape).join(',')),
  };
}
