import { Readable } from 'node:stream';
import { remember } from '#core/briefing/memory.js';
import { briefingRequestSchema, requestFor } from '#core/briefing/request.js';
import { cohostById } from '#core/cohosts.js';
import { Refusal } from '#core/refusal.js';
import { OWN_THEME } from '#core/themes.js';
import { parseOrRefuse } from '#core/validate.js';
import { gainsToSpeak } from '#core/valuation/gains.js';
import { planBriefing } from '../briefings/script/plan.js';
import { progressOf, timedSegments } from '../briefings/status.js';
import { openEditor } from '../editor/index.js';
import { openMarket } from '../market/index.js';
import { sourceOver } from '../market/source.js';
import { createWriter } from '../writer/index.js';
import { checkWritable, readMemoryFile, replaceFile, writeMemoryFile } from './brief-files.js';
import { valueHoldingsFile } from './holdings.js';
import { startLifetime } from './lifetime.js';
import { printable } from './printable.js';
import { jsonReport } from './report.js';

const clock = (ms) => new Date(ms).toISOString().slice(14, 19);

async function musicOf({ theme, themeFile }) {
  if (theme === OWN_THEME) throw new Refusal('invalid_input', 'Name your music with --theme-file.');
  if (!themeFile) return { music: { themeTrackId: theme } };
  const { clipsFromFile } = await import('../music/theme-file.js');
  return { music: { themeTrackId: OWN_THEME }, clips: await clipsFromFile(themeFile) };
}

async function briefingRequest({ holdings, quotes, valuation }, market, options) {
  const request = await requestFor({
    items: holdings,
    quotes,
    source: sourceOver(market),
    now: options.now(),
    cohostIds: options.cohosts,
    length: options.length,
    talk: options.talk,
    memory: options.memory,
    gains: gainsToSpeak(valuation, 'amounts'),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...(await musicOf(options)),
  });
  return parseOrRefuse(briefingRequestSchema, request);
}

/** The audio code is loaded only here, so that `--script-only` does not wait for it. */
async function voice({ chapters, plan, clips, script }, { config, log, onProgress, own }) {
  const { openVoicesFor } = await import('../voices/index.js');
  const [voices, { voiceScript }] = await Promise.all([
    openVoicesFor({ config, onProgress, log }).then(own),
    import('../briefings/voicing/voice-script.js'),
  ]);
  const onLine = ({ lines }) => {
    const done = progressOf(timedSegments(script, lines), plan.chapterCount);
    onProgress({ label: 'Voicing', done: Math.round(done * 100), total: 100 });
  };
  return voiceScript({ chapters, plan, clips, voices, onLine });
}

async function makeBriefing(request, { now, scriptOnly }, lifetime) {
  const writer = createWriter(lifetime.config);
  const { show, plan } = await planBriefing(request, now());
  const script = [];
  const chapters = Readable.from(writer.write(show)).map((segments) => {
    script.push(...segments);
    return segments;
  });
  const { lines = [], ...audio } = scriptOnly
    ? await chapters.toArray().then(() => ({}))
    : await voice({ chapters, plan, clips: request.clips, script }, lifetime);
  return { stories: show.stories, segments: timedSegments(script, lines), ...audio };
}

function print({ valuation }, { stories, segments }, { json }) {
  if (json) console.log(JSON.stringify({ ...jsonReport(valuation), stories, segments }, null, 2));
  else
    for (const { speaker, text } of segments) console.log(`${cohostById(speaker).name}: ${text}`);
}

export async function briefCommand(file, { memory: memoryFile, ...options }) {
  const lifetime = startLifetime();
  const { config, log, onProgress, own } = lifetime;
  const { now, out, scriptOnly } = options;
  try {
    const feed = options.feed ?? config.marketFeed ?? 'sample';
    const inputs = { holdings: file, feed, theme: options.themeFile };
    if (!scriptOnly) await checkWritable(out, { ...inputs, memory: memoryFile });
    if (memoryFile) await checkWritable(memoryFile, inputs);
    const editor = own(openEditor({ modelsDir: config.modelsDir, onProgress, log }));
    const market = await openMarket({ feed, now, env: process.env, log, editor });
    if (market.sample) console.error('Prices are invented samples. Name a real feed with --feed.');
    const portfolio = await valueHoldingsFile(file, market, options);
    const memory = memoryFile && (await readMemoryFile(memoryFile));
    await editor.ready;
    const request = await briefingRequest(portfolio, market, { ...options, memory });
    const briefing = await makeBriefing(request, options, lifetime);
    const { mp3, durationMs, segments } = briefing;
    if (mp3) await replaceFile(out, mp3);
    if (memoryFile) await writeMemoryFile(memoryFile, remember(memory, segments, now()));
    await lifetime.close();

    print(portfolio, briefing, options);
    if (mp3) {
      console.error(
        `Wrote ${printable(out)} (${clock(durationMs)}) in ${process.uptime().toFixed(1)} s.`,
      );
    }
  } finally {
    await lifetime.close();
  }
}
