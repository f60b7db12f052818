import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { PROBLEMS } from '#core/sync/problems.js';
import { useNow } from '../../hooks/useNow.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useTask } from '../../hooks/useTask.js';
import { syncer } from '../../services/sync/syncer.js';
import { selectSync } from '../../store/syncSlice.js';
import { describeMoment } from '../../utils/words.js';
import { Notice, SwitchRow } from '../ui/index.js';

const SAFE = 'Everything is still on this device.';
const LINK_AGAIN = `${SAFE} If another device still syncs, enter its code here.`;

function lastSynced(time, now) {
  if (time === null) return 'Not synced yet';
  if (now - time < 90_000) return 'Last synced just now';
  return `Last synced ${describeMoment(time, now)}`;
}

/** The switch, its status line, and what to do when sync is paused. */
export function SyncStatus({ turnOnAtOnce = false }) {
  const { enabled, problem: code, cause, lastSyncedAt } = useSelector(selectSync);
  const now = useNow();
  const online = useOnline();
  const { run, busy, error } = useTask();
  const onShown = useEffectEvent(() => turnOnAtOnce && !enabled && run(syncer.turnOn));
  useEffect(() => void onShown(), []);
  const problem = enabled ? PROBLEMS[code ?? (online ? null : 'offline')] : undefined;
  const status = [problem?.label, lastSynced(lastSyncedAt, now)].filter(Boolean).join(' · ');
  const offStatus = busy ? 'Turning on…' : 'Off';
  const newCode = { label: 'Sync with a new code', busy, onPress: () => run(syncer.makeNewCode) };
  return (
    <>
      <SwitchRow
        icon="sync-outline"
        label="Sync"
        detail={enabled ? status : offStatus}
        value={enabled}
        onChange={(on) => (on ? run(syncer.turnOn) : syncer.turnOff())}
      />
      {error && <Notice tone="error" message={error} />}
      {problem && problem !== PROBLEMS.offline && (
        <Notice
          tone="warning"
          message={`${cause} ${problem.needsNewCode ? LINK_AGAIN : SAFE}`}
          action={problem.needsNewCode && newCode}
        />
      )}
    </>
  );
}
