import { ANNOUNCEMENTS } from '../../../assets/announcements';
import { serverUrl } from '../../api/client';
import { selectCurrentBriefing } from '../../store/briefingsSlice';
import { selectCurrentContent } from '../../store/contentsSlice';
import { selectPlayer, selectWantsSound } from '../../store/playerSlice';
import { selectRadio, selectRadioIsOn, selectUpNext } from '../../store/radioSlice';
import { audioUri } from '../briefing/files';
import { waitingMusic } from '../music/briefingMusic';
import { bundledUri } from '../platform/bundledUri';
import { keepSounds, keptSound } from '../platform/keepSounds';

const SILENCE = { sound: require('../../../assets/silence.mp3'), volume: 1 };

/**
 * With no music chosen, silence is looped: iOS suspends an app that plays nothing, and a locked
 * Android phone has only the player's events to keep time by.
 */
function waitingMusicFor(state) {
  const next = selectRadio(state).phase === 'advancing' ? selectUpNext(state)[0] : undefined;
  return waitingMusic(state, next?.id ?? selectCurrentBriefing(state)?.portfolioId) ?? SILENCE;
}

/** The kind of source that the output should hold now, or null. */
export function selectBestSource(state) {
  const { sound, source, announcement } = selectPlayer(state);
  const briefing = selectCurrentBriefing(state);
  const { streamUrl, reconnecting } = selectCurrentContent(state);
  const onRadio = selectRadioIsOn(state);
  if (!source && !onRadio && !selectWantsSound(state)) return null;
  if (announcement) return 'announcement';
  if (selectRadio(state).phase === 'advancing') return 'music';
  if (!briefing || briefing.status === 'failed' || sound === 'ended') return null;

  const hasAudioInHand = source?.kind === 'stream' && source.phase === 'loaded';
  // Changing source would be heard, so a stream gives way to the file only in a silence.
  if (briefing.kept) return hasAudioInHand && sound === 'playing' ? 'stream' : 'file';
  if (briefing.status === 'generating') return onRadio ? 'music' : null;
  if (reconnecting) return hasAudioInHand ? 'stream' : 'music';
  return streamUrl ? 'stream' : null;
}

/** A browser cannot fetch these once the signal has gone, which is when they are needed. */
export function keepFillerSounds(state) {
  const { sound } = waitingMusicFor(state);
  keepSounds([...Object.values(ANNOUNCEMENTS), ...(sound.uri ? [] : [sound])]);
}

const uriOf = (sound) => keptSound(sound).uri ?? bundledUri(sound);

const TRACKS = {
  file: async (state) => ({ uri: await audioUri(selectPlayer(state).currentId) }),
  stream: (state) => ({ uri: serverUrl(selectCurrentContent(state).streamUrl), live: true }),
  announcement: async (state) => ({
    uri: await uriOf(ANNOUNCEMENTS[selectPlayer(state).announcement]),
  }),
  async music(state) {
    const { sound, volume } = waitingMusicFor(state);
    return { uri: await uriOf(sound), volume, loop: true };
  },
};

/** What the output needs to play a source: `{uri, live, loop, volume}`. */
export const trackFor = async (kind, state) => ({
  live: false,
  loop: false,
  volume: 1,
  ...(await TRACKS[kind](state)),
});
