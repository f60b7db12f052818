import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { PROBLEMS } from '#core/sync/problems.js';
import { useNow } from '../../hooks/useNow.js';
import { useOnline } from '../../hooks/useOnline.js';
import { useTask } from '../../hooks/useTask.js';
import { syncer } from '../../services/sync/syncer.js';
import { selectSync } from '../../store/syncSlice.js';
import { locale } from '../../utils/locale.js';
import { Notice, SwitchRow } from '../ui/index.js';

function lastSynced(time, now) {
  if (time === null) return 'Not synced yet';
  if (now - time < 90_000) return 'Last synced just now';
  const options = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' };
  return `Last synced ${new Date(time).toLocaleString(locale, options)}`;
}

/** The switch, its status line, and what to do when sync is paused. */
export function SyncStatus({ turnOnAtOnce = false }) {
  const { enabled, problem: code, lastSyncedAt } = useSelector(selectSync);
  const now = useNow();
  const online = useOnline();
  const { run, busy, error } = useTask();
  const onShown = useEffectEvent(() => turnOnAtOnce && !enabled && run(syncer.turnOn));
  useEffect(() => void onShown(), []);
  const problem = enabled ? PROBLEMS[code ?? (online ? null : 'offline')] : undefined;
  const status = [problem?.label, lastSynced(lastSyncedAt, now)].filter(Boolean).join(' · ');
  const offStatus = busy ? 'Turning on…' : 'Off';
  const startAgain = { label: 'Sync with a new code', busy, onPress: () => run(syncer.startAgain) };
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
          message={problem.message}
          action={problem.needsNewCode && startAgain}
        />
      )}
    </>
  );
}
