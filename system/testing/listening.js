// Watches what the browser build's audio element really does. Times are the page's, in ms.

function noteAudio() {
  window.heard = [];
  // The app plays bundled sounds from memory, so each is traced back to the address it came from.
  const origins = new Map();
  const [{ blob }, { createObjectURL }] = [Response.prototype, URL];
  Response.prototype.blob = async function () {
    const body = await blob.call(this);
    origins.set(body, this.url);
    return body;
  };
  URL.createObjectURL = (body) => {
    const address = createObjectURL(body);
    origins.set(address, origins.get(body));
    return address;
  };
  const announcementIn = ({ currentSrc }) =>
    (origins.get(currentSrc) ?? currentSrc)?.match(/announcements\/(\w+)/)?.[1];

  window.isBridge = (audio) => audio.loop || Boolean(announcementIn(audio));

  const noteEvent = ({ type, target }) => {
    if (type !== 'click' && target.id !== 'briefing-audio') return;
    const { currentTime: seconds, seeking } = target;
    const announcement = announcementIn(target);
    const bridge = window.isBridge(target);
    window.heard.push({ type, at: performance.now(), seconds, seeking, bridge, announcement });
  };
  // Media events do not bubble, but they can be captured.
  for (const type of ['click', 'playing', 'waiting', 'ended', 'emptied']) {
    document.addEventListener(type, noteEvent, true);
  }

  const noteTime = ({ target }) => {
    if (!window.isBridge(target) && target.currentTime > 0)
      window.lastHeardSeconds = target.currentTime;
  };
  document.addEventListener('timeupdate', noteTime, true);

  window.lockScreenButtons = {};
  const setHandler = navigator.mediaSession.setActionHandler.bind(navigator.mediaSession);
  navigator.mediaSession.setActionHandler = (action, handler) => {
    setHandler(action, handler);
    window.lockScreenButtons[action] = handler;
  };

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
  await page.addInitScript(noteAudio);
  await page.evaluate(noteAudio);
}

export const lastHeardSeconds = (page) => page.evaluate(() => window.lastHeardSeconds);

export const audioEvents = (page) => page.evaluate(() => window.heard);

/** The nearest that the player has come to running dry, in seconds on the clock. */
export const leastMarginSeconds = (page) => page.evaluate(() => window.marginSeconds);

export const audioState = (page) =>
  page.locator('#briefing-audio').evaluate((audio) => ({
    seconds: audio.currentTime,
    paused: audio.paused,
    rate: audio.playbackRate,
  }));

/** Waits until a briefing (not the waiting music or an announcement) is playing, past `seconds`. */
export const playsPast = (page, seconds, timeout = 120_000) =>
  page.waitForFunction(
    (mark) => {
      const audio = document.getElementById('briefing-audio');
      return (
        !window.isBridge?.(audio) && !audio.paused && !audio.seeking && audio.currentTime > mark
      );
    },
    seconds,
    { timeout, polling: 50 },
  );

export const announces = (page, name) =>
  page.waitForFunction(
    (wanted) =>
      window.heard.some((each) => each.type === 'playing' && each.announcement === wanted),
    name,
    { timeout: 120_000, polling: 100 },
  );

/** Calls the app's Media Session handler, on a page that was loaded after `watchAudio`. */
export const pressOnLockScreen = (page, action, details) =>
  page.evaluate((press) => void window.lockScreenButtons[press.action](press), {
    action,
    ...details,
  });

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
