import { useSelector } from 'react-redux';
import { useTask } from '../../hooks/useTask';
import { takeUpdate } from '../../services/webApp/webApp';
import { selectCanReload, selectWebApp } from '../../store/webAppSlice';
import { Notice } from '../ui';

/** For a screen with no form of its own, since taking the update reloads the page. */
export function UpdateNotice() {
  const isDue = useSelector((state) => selectWebApp(state).updateReady && selectCanReload(state));
  const { run, busy, error } = useTask();
  if (!isDue) return null;
  return (
    <Notice
      icon="arrow-up-circle-outline"
      message={error ?? 'A new version is ready.'}
      action={{ label: 'Update now', busy, onPress: () => run(takeUpdate) }}
    />
  );
}
