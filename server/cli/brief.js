import { constants } from 'node:fs';
import { access, stat, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { Readable } from 'node:stream';
import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { cohostById } from '#core/cohosts.js';
import { gainsToSpeak } from '#core/valuation/gains.js';
import { Refusal } from '#core/refusal.js';
import { parseOrRefuse } from '#core/validate.js';
import { planBriefing } from '../briefings/script/plan.js';
import { voiceScript } from '../briefings/voicing/voice-script.js';
import { progressOf, timedSegments } from '../briefings/status.js';
import { openMarket } from '../market/index.js';
import { sourceOver } from '../market/source.js';
import { openVoices } from '../voices/index.js';
import { createWriter } from '../writer/index.js';
import { valueHoldingsFile } from './holdings.js';
import { startLifetime } from './lifetime.js';
import { jsonReport } from './report.js';

const clock = (ms) => new Date(ms).toISOString().slice(14, 19);

async function checkWritable(out, holdingsFile) {
  const refuse = (why) => Promise.reject(new Refusal('bad_output', `Cannot write ${out}: ${why}.`));
  if (resolve(out) === resolve(holdingsFile)) await refuse('it is the holdings file');
  if ((await stat(out).catch(() => null))?.isDirectory()) await refuse('it is a folder');
  await access(dirname(out), constants.W_OK).catch(() =>
    refuse('its folder is missing or read-only'),
  );
}

async function briefingRequest({ holdings, quotes, valuation }, market, options) {
  const request = await requestFor({
    items: holdings,
    quotes,
    source: sourceOver(market),
    now: options.now(),
    cohostIds: options.cohosts,
    length: options.length,
    gains: gainsToSpeak(valuation, 'amounts'),
    music: { themeTrackId: options.theme },
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  return parseOrRefuse(briefingRequestSchema, request);
}

async function perform(request, { now, scriptOnly }, { config, log, onProgress, own }) {
  const { modelsDir, voiceProcesses: processes } = config;
  const { show, plan } = planBriefing(request, now());
  const writer = createWriter(config);
  const voices = scriptOnly || own(await openVoices({ modelsDir, processes, onProgress, log }));

  const script = [];
  async function* chapters() {
    for await (const segments of writer.write(show)) {
      script.push(...segments);
      yield segments;
    }
  }
  if (scriptOnly) {
    await Readable.from(chapters()).toArray();
    return { segments: timedSegments(script, []) };
  }

  const onLine = ({ lines }) => {
    const done = progressOf(timedSegments(script, lines), plan.chapterCount);
    onProgress({ label: 'Voicing', done: Math.round(done * 100), total: 100 });
  };
  const { lines, ...audio } = await voiceScript({ chapters: chapters(), plan, voices, onLine });
  return { segments: timedSegments(script, lines), ...audio };
}

export async function briefCommand(file, options) {
  const lifetime = startLifetime();
  const { config, log } = lifetime;
  const { now, out, scriptOnly } = options;
  try {
    if (!scriptOnly) await checkWritable(out, file);
    const feed = options.feed ?? config.marketFeed ?? 'sample';
    const market = await openMarket({ feed, now, env: process.env, log });
    if (market.sample) console.error('Prices are invented samples. Name a real feed with --feed.');
    const portfolio = await valueHoldingsFile(file, market, options);
    const request = await briefingRequest(portfolio, market, options);
    const { segments, mp3, durationMs } = await perform(request, options, lifetime);
    if (mp3) await writeFile(out, mp3);
    await lifetime.close();

    if (options.json)
      console.log(JSON.stringify(jsonReport(portfolio.valuation, segments), null, 2));
    else
      for (const { speaker, text } of segments) console.log(`${cohostById(speaker).name}: ${text}`);
    if (mp3) {
      console.error(`Wrote ${out} (${clock(durationMs)}) in ${process.uptime().toFixed(1)} s.`);
    }
  } finally {
    await lifetime.close();
  }
}
