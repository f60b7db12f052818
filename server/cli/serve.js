import { networkInterfaces } from 'node:os';
import { isLoopback } from '../config.js';
import { serve } from '../serve.js';
import { startService } from './lifetime.js';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

const urlOf = (host, port) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

function phoneAdvice({ host, publicUrl }, port) {
  if (publicUrl) return `A phone reaches it at ${publicUrl}`;
  if (isLoopback(host)) {
    return 'Only this computer can reach it. For a phone on your network, start it with HOST=0.0.0.0 MARKET_FEED=sample';
  }
  const ownAddresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const urls = (EVERY_ADDRESS.includes(host) ? ownAddresses : [host]).map((at) => urlOf(at, port));
  return `A phone on your network reaches it at ${urls.join(' or ') || "this computer's address"}`;
}

export async function serveCommand({ feed, ...options }) {
  const lifetime = startService();
  const config = { ...lifetime.config, marketFeed: feed ?? lifetime.config.marketFeed };

  function onListening({ port, sample }) {
    const host = EVERY_ADDRESS.includes(config.host) ? 'localhost' : config.host;
    console.log(`Portfolio Podcast is at ${urlOf(host, port)}`);
    console.log(phoneAdvice(config, port));
    if (sample) console.log('Prices are invented samples. For live ones, see docs/feeds.md');
  }

  await serve({ ...lifetime, ...options, config, env: process.env, onListening });
  console.log(config.databaseUrl ? 'Ready. Workers do the voicing.' : 'Ready to make briefings.');
}
