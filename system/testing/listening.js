// Watches what the browser build's audio element really does. Times are the page's, in ms.

function recordAudio() {
  window.heard = [];
  const record = ({ type, target }) => {
    if (type !== 'click' && target.id !== 'briefing-audio') return;
    const { currentTime: seconds, seeking, loop: bridge } = target;
    window.heard.push({ type, at: performance.now(), seconds, seeking, bridge });
  };
  // Media events do not bubble, but they can be captured.
  for (const type of ['click', 'playing', 'waiting', 'ended', 'emptied']) {
    document.addEventListener(type, record, true);
  }

  window.marginSeconds = Infinity;
  setInterval(() => {
    const { buffered, currentTime, playbackRate } = document.getElementById('briefing-audio') ?? {};
    if (!(currentTime > 2 && buffered.length)) return;
    const margin = (buffered.end(buffered.length - 1) - currentTime) / playbackRate;
    window.marginSeconds = Math.min(window.marginSeconds, margin);
  }, 50);
}

/** Call once on a page, before the tap that is to be measured. It lasts through reloads. */
export async function watchAudio(page) {
  await page.addInitScript(recordAudio);
  await page.evaluate(recordAudio);
}

export const audioEvents = (page) => page.evaluate(() => window.heard);

/** The nearest that the player has come to running dry, in seconds on the clock. */
export const leastMarginSeconds = (page) => page.evaluate(() => window.marginSeconds);

export const audioState = (page) =>
  page.locator('#briefing-audio').evaluate((audio) => ({
    seconds: audio.currentTime,
    paused: audio.paused,
    rate: audio.playbackRate,
  }));

/** Waits until a briefing (not Radio Mode's bridge) is playing, past `seconds`. */
export const playsPast = (page, seconds, timeout = 120_000) =>
  page.waitForFunction(
    (mark) => {
      const audio = document.getElementById('briefing-audio');
      return !audio.paused && !audio.loop && !audio.seeking && audio.currentTime > mark;
    },
    seconds,
    { timeout, polling: 50 },
  );

/** From the last tap before the first sound, to that sound. */
export function tapToSoundMs(events) {
  const sound = events.findIndex(({ type, bridge }) => type === 'playing' && !bridge);
  return events[sound].at - events.slice(0, sound).findLast(({ type }) => type === 'click').at;
}

/** Each time that sound ran dry, as `{seconds, ms}`. Loading and seeking are not stalls. */
export function stallsIn(events) {
  const audio = events.filter(({ type }) => type !== 'click');
  return audio.flatMap(({ type, at, seconds, seeking }, index) => {
    if (type !== 'waiting' || seeking || audio[index - 1]?.type !== 'playing') return [];
    const resumed = audio.slice(index).find((later) => later.type === 'playing');
    return { seconds, ms: resumed ? resumed.at - at : Infinity };
  });
}

/** The wait from the end of each briefing to the sound of the next. */
export function gapsBetweenBriefingsMs(events) {
  return events.flatMap(({ type, at }, index) => {
    const next = events.slice(index).find((later) => later.type === 'playing' && !later.bridge);
    return type === 'ended' && next ? next.at - at : [];
  });
}

export const statusShows = (page, status, timeout = 120_000) =>
  page.getByTestId('player-status').filter({ hasText: status, visible: true }).waitFor({ timeout });

/** Waits until the app has saved `count` briefings for offline listening. */
export const briefingsKept = (page, count) =>
  page.waitForFunction(
    (expected) =>
      localStorage.getItem('store/briefings')?.match(/"kept":true/g)?.length === expected,
    count,
    { timeout: 180_000, polling: 100 },
  );

/** The transcript on screen, as `[{speaker, text}]`. */
export async function transcriptOf(page) {
  const lines = await page.getByTestId('transcript-line').allInnerTexts();
  return lines.map((line) => {
    const [speaker, text] = line.split('\n');
    return { speaker, text };
  });
}
