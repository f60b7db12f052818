/**
 * A stand-in for expo-audio 58 and the phone around it. The classes in players/ follow its
 * native source; this file is its JavaScript interface, and what a test does to the phone.
 */
import { Platform } from 'react-native';
import { AndroidPlayer } from './players/AndroidPlayer';
import { IosPlayer } from './players/IosPlayer';
import { session } from './players/Player';

export function createAudioPlayer(source, options = {}) {
  const Player = Platform.OS === 'ios' ? IosPlayer : AndroidPlayer;
  const player = new Player(options);
  session.players.push(player);
  if (source) player.replace(source);
  return player;
}

export async function setAudioModeAsync(mode) {
  session.mode = mode;
}

const sounding = () => session.players.filter((player) => player.playing);
const onLockScreen = () => session.players.find(({ lockScreen }) => lockScreen);

/** The first player is the briefing's. */
export const phone = {
  reset() {
    Object.assign(session, { players: [], mode: {}, hasFocus: false, inCall: false });
    Object.assign(session, { offline: false, lockScreenFails: false });
  },
  get players() {
    return session.players;
  },
  /** Takes `offline` and `lockScreenFails`. */
  set: (conditions) => Object.assign(session, conditions),
  lock() {
    const { shouldPlayInBackground, interruptionMode } = session.mode;
    const allowed = shouldPlayInBackground && interruptionMode?.startsWith('doNotMix');
    for (const player of sounding()) if (!allowed || !player.lockScreen) player.stop();
  },
  pass(seconds) {
    for (const player of sounding()) {
      player.currentTime += seconds * player.rate;
      player.emit();
    }
  },
  /** An ordinary status event is still on its way when a track ends or breaks. */
  finishTrack() {
    phone.pass(0);
    for (const player of sounding()) if (!player.loop) player.finish();
  },
  runDry: () => session.players[0].change({ state: 'buffering' }),
  refill: () => session.players[0].change({ state: 'ready' }),
  breakTrack() {
    phone.pass(0);
    session.players[0].fail();
  },
  /** A call or a spoken prompt. */
  interrupt() {
    session.inCall = true;
    session.players.forEach((player) => player.onCallBegan());
  },
  endInterruption() {
    session.inCall = false;
    session.players.forEach((player) => player.onCallEnded());
  },
  /** iOS's `oldDeviceUnavailable`, and ExoPlayer's `setHandleAudioBecomingNoisy`. */
  dropBluetooth: () => session.players.forEach((player) => player.stop()),
  /** The lock screen drives the native player, and JavaScript only hears of it afterwards. */
  pressLockScreenButton() {
    const player = onLockScreen();
    if (player.playing) player.stop();
    else player.play();
  },
  seekOnLockScreen: (seconds) => onLockScreen().seekTo(seconds, 0, 0),
};

phone.reset();
