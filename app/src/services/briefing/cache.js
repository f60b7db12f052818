import pLimit from 'p-limit';
import { deleteBriefing, isOutage } from '../../api/briefing';
import {
  briefingsDropped,
  selectBriefings,
  selectPendingDeletes,
  serverCopyDeleted,
  serverCopyUnneeded,
} from '../../store/briefingsSlice';
import { onChange, whenever } from '../../store/listeners';
import { selectSourceKind } from '../../store/playerSlice';
import { select, store } from '../../store/store';
import { selectSurplusIds } from './bounds';
import { listFiles, removeFiles } from './files';
import { cancelJob } from './jobs';

const serially = pLimit(1);

/** Works off the pending deletes, as far as the server can be reached. Never rejects. */
export const sendDeletes = () =>
  serially(async () => {
    for (const serverId of select(selectPendingDeletes)) {
      const failure = await deleteBriefing(serverId).then(() => false, isOutage);
      if (failure) return;
      store.dispatch(serverCopyDeleted(serverId));
    }
  });

async function removeStrayFiles() {
  const names = await listFiles();
  const ids = select(selectBriefings).map(({ id }) => id);
  await removeFiles(names.filter((name) => !ids.includes(name.split('.')[0])));
}

/** Stops these briefings' work and removes them from the device and the server. */
export function dropBriefings(ids) {
  ids.forEach(cancelJob);
  store.dispatch(briefingsDropped(ids));
  // A file that cannot be removed now is a stray at the next launch.
  removeFiles(ids.flatMap((id) => [`${id}.mp3`, `${id}.json`])).catch(() => {});
}

export function dropAllBriefings() {
  dropBriefings(select(selectBriefings).map(({ id }) => id));
  return removeStrayFiles();
}

/** While either could not be read from storage, nothing can be told to be unwanted. */
const isStoreWhole = ({ saves }) =>
  [saves.library, saves.briefings].every((problem) => !problem || problem === 'unsaved');

/** A phone restored from a backup has the list of briefings without their audio. */
export async function matchFilesToList() {
  if (!select(isStoreWhole)) return;
  const keptIds = select(selectBriefings).flatMap(({ id, kept }) => (kept ? id : []));
  const names = await listFiles();
  const missing = keptIds.filter((id) => !names.includes(`${id}.mp3`));
  if (missing.length > 0) dropBriefings(missing);
  await removeStrayFiles();
}

function selectIdsToDrop(state) {
  const ids = selectSurplusIds(state);
  return ids.length > 0 && isStoreWhole(state) && ids;
}

/** A briefing that is kept or has failed, and whose stream the player is not reading. */
const selectIdDoneOnServer = (state) =>
  selectBriefings(state).find(({ id, serverId, kept, status }) => {
    const isStreaming = id === state.player.currentId && selectSourceKind(state) === 'stream';
    return serverId && (kept || status === 'failed') && !isStreaming;
  })?.id;

export const cacheListeners = [
  whenever(selectIdsToDrop, dropBriefings),
  whenever(selectIdDoneOnServer, (id) => store.dispatch(serverCopyUnneeded(id))),
  onChange((state) => selectPendingDeletes(state).at(-1), sendDeletes),
];
