import { useSelector } from 'react-redux';
import { partsOf } from '#core/sync/server-items.js';
import { useTask } from '../../hooks/useTask.js';
import { syncer } from '../../services/sync/syncer.js';
import { selectSync } from '../../store/syncSlice.js';
import { countOf } from '../../utils/words.js';
import { AppText, Notice } from '../ui/index.js';

const NAMES = {
  sync: () => 'synced data',
  share: (count) => countOf(count, 'share code'),
  briefing: (count) => countOf(count, 'briefing'),
};

const describe = (items) =>
  Object.entries(NAMES)
    .flatMap(([kind, nameOf]) => {
      const { length } = items.filter((item) => partsOf(item).kind === kind);
      return length > 0 ? nameOf(length) : [];
    })
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');

/** What the listener has deleted and the server still has. `children` show once it has gone. */
export function LeftOnServer({ style, children = null }) {
  const { pendingDeletes, deleteFailure } = useSelector(selectSync);
  const { run, busy } = useTask();
  const left = describe(pendingDeletes);
  if (!left) return children;
  if (!deleteFailure)
    return <Notice style={style} message={`Deleting from the server: ${left}…`} />;
  return (
    <Notice
      tone="warning"
      style={style}
      message={`Still on the server: ${left}.`}
      action={{ label: 'Try again', busy, onPress: () => run(syncer.cycle) }}
    >
      <AppText variant="caption">
        {deleteFailure} Keep the app installed, and it will try again by itself.
      </AppText>
    </Notice>
  );
}
