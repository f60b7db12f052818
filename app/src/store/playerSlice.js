import { createSlice } from '@reduxjs/toolkit';

/**
 * The player's state.
 * - `currentId`: the briefing in the player, or null.
 * - `sound`: that briefing is 'paused', 'waiting' (wanted, but not to be heard yet), 'playing' or
 *   'ended'.
 * - `announcement`: the name of one to be said before the briefing goes on, or null.
 * - `source`: what the output holds, or null. Its `kind` is the briefing's 'stream' or 'file', the
 *   waiting 'music' or the 'announcement'. Its `phase` is 'loading', 'loaded', 'stalled' (it has
 *   run out of audio) or 'broken'.
 *
 * The playhead changes several times a second, so it is in services/playback/playhead.js.
 */
const initialState = { currentId: null, sound: 'paused', announcement: null, source: null };

const isBriefing = (source) => ['stream', 'file'].includes(source?.kind);

const playerSlice = createSlice({
  name: 'player',
  initialState,
  reducers: {
    briefingCued: (_state, { payload: { id, play, announcement = null } }) => ({
      currentId: id,
      sound: play ? 'waiting' : 'paused',
      announcement,
      source: null,
    }),
    playRequested(state) {
      state.sound = 'waiting';
    },
    pauseRequested(state) {
      state.sound = 'paused';
    },
    seekRequested(state) {
      if (state.sound === 'ended') state.sound = 'paused';
    },
    announced(state, { payload: name }) {
      state.announcement = name;
    },
    sourceChosen(state, { payload: kind }) {
      state.source = kind && { kind, phase: 'loading' };
      if (state.sound === 'playing') state.sound = 'waiting';
    },
    sourceLoaded(state) {
      state.source.phase = 'loaded';
    },
    /** The payload is one of the reports that services/playback/output.js lists. */
    outputReported(state, { payload: report }) {
      const { source } = state;
      if (source.kind === 'announcement' && ['ended', 'broken'].includes(report)) {
        Object.assign(state, { announcement: null, source: null });
      } else if (['stalled', 'broken'].includes(report)) {
        source.phase = report;
        if (state.sound === 'playing') state.sound = 'waiting';
      } else {
        if (report === 'playing') source.phase = 'loaded';
        state.sound = isBriefing(source) || report === 'paused' ? report : 'waiting';
      }
    },
  },
});

export const {
  briefingCued,
  playRequested,
  pauseRequested,
  seekRequested,
  announced,
  sourceChosen,
  sourceLoaded,
  outputReported,
} = playerSlice.actions;

export const selectPlayer = (state) => state.player;
export const selectSound = (state) => state.player.sound;
export const selectWantsSound = (state) => ['waiting', 'playing'].includes(selectSound(state));
export const selectSourceKind = (state) => state.player.source?.kind ?? null;
export const selectSourcePhase = (state) => state.player.source?.phase ?? null;

/** Whether the output holds the briefing itself, and not music or an announcement. */
export const selectHoldsBriefing = (state) => isBriefing(state.player.source);

export default playerSlice.reducer;
