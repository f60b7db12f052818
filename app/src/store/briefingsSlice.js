import { createSelector, createSlice } from '@reduxjs/toolkit';
import { briefingCued } from './playerSlice';

// Far more than can be made in the hour for which the server keeps each.
const MOST_PENDING_DELETES = 200;

const byId = (list, id) => list.find((briefing) => briefing.id === id);

function queueDelete(state, serverId) {
  state.pendingDeletes = [...state.pendingDeletes, serverId].slice(-MOST_PENDING_DELETES);
}

/** briefingsFormat.js says what this holds. */
const briefingsSlice = createSlice({
  name: 'briefings',
  initialState: { list: [], lastCuedId: null, pendingDeletes: [] },
  reducers: {
    briefingAdded(state, { payload }) {
      state.list.push(payload);
    },
    briefingChanged(state, { payload }) {
      const briefing = byId(state.list, payload.id);
      if (briefing) Object.assign(briefing, payload);
    },
    /** The server's answer may come after the briefing was cancelled or given up on. */
    briefingAccepted(state, { payload: { id, serverId } }) {
      const briefing = byId(state.list, id);
      if (briefing) briefing.serverId = serverId;
      else queueDelete(state, serverId);
    },
    briefingsDropped(state, { payload: ids }) {
      for (const { id, serverId } of state.list) {
        if (serverId && ids.includes(id)) queueDelete(state, serverId);
      }
      state.list = state.list.filter(({ id }) => !ids.includes(id));
    },
    serverCopyUnneeded(state, { payload: id }) {
      const briefing = byId(state.list, id);
      queueDelete(state, briefing.serverId);
      briefing.serverId = null;
    },
    serverCopyDeleted(state, { payload: serverId }) {
      state.pendingDeletes = state.pendingDeletes.filter((each) => each !== serverId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(briefingCued, (state, { payload: { id } }) => {
      state.lastCuedId = id;
    }),
});

export const {
  briefingAdded,
  briefingChanged,
  briefingAccepted,
  briefingsDropped,
  serverCopyUnneeded,
  serverCopyDeleted,
} = briefingsSlice.actions;

export const selectBriefings = (state) => state.briefings.list;

export const selectBriefing = (state, id) => byId(selectBriefings(state), id);

export const selectCurrentBriefing = (state) => selectBriefing(state, state.player.currentId);

/** A portfolio's briefings that play without a connection, newest first. */
export const selectKeptBriefings = createSelector(
  [selectBriefings, (_state, portfolioId) => portfolioId],
  (list, portfolioId) =>
    list.filter((each) => each.kept && each.portfolioId === portfolioId).reverse(),
);

/** An ISO time, or null when the portfolio has nothing to play. */
export const selectLastBriefingAt = (state, portfolioId) =>
  selectBriefings(state).findLast(
    (each) => each.portfolioId === portfolioId && each.status === 'ready',
  )?.createdAt ?? null;

export const selectPendingDeletes = (state) => state.briefings.pendingDeletes;

/** `[{path}]` for every briefing of this device that the server may still hold. */
export const selectBriefingsOnServer = (state) =>
  [...selectBriefings(state).map(({ serverId }) => serverId), ...selectPendingDeletes(state)]
    .filter(Boolean)
    .map((serverId) => ({ path: `/briefing/${serverId}` }));

export default briefingsSlice.reducer;
