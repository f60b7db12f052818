import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { PROBLEMS } from '#core/sync/problems.js';
import { selectSync } from '../../store/syncSlice.js';
import { Notice } from '../ui/index.js';
import { LeftOnServer } from './LeftOnServer.js';

/** Says that devices are not in step, or that a deletion is unfinished. Offline has its own bar. */
export function SyncNotices() {
  const navigation = useNavigation();
  const { problem: code, cause } = useSelector(selectSync);
  const problem = code !== 'offline' && PROBLEMS[code];
  const openSync = { label: 'Sync settings', onPress: () => navigation.navigate('Sync') };
  return (
    <>
      {problem && (
        <Notice
          tone={problem.isPaused ? 'warning' : 'info'}
          icon="sync-outline"
          message={`Sync is ${problem.label.toLowerCase()}. ${cause}`}
          action={problem.isPaused && openSync}
        />
      )}
      <LeftOnServer />
    </>
  );
}
