import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTask } from '../hooks/useTask.js';
import { selectSaveProblem } from '../store/savesSlice.js';
import { persistence } from '../store/store.js';
import { space } from '../theme/index.js';
import { Notice } from './ui/index.js';

const retry = { label: 'Try again', fix: () => persistence.restore() };

const PROBLEMS = {
  unsaved: {
    message: 'Your changes could not be saved. Free some space on this device.',
    ...retry,
  },
  unread: { message: 'Your saved data could not be opened, so changes are not saved.', ...retry },
  newer: { message: 'Your data is from a newer version of the app. Update it to save changes.' },
  damaged: {
    message: 'Some saved data is damaged, so changes are not saved.',
    label: 'Set it aside and go on',
    fix: () => persistence.setAsideDamaged(),
  },
};

export default function SaveFailureBar() {
  const problem = useSelector(selectSaveProblem);
  const { run, busy } = useTask();
  const { top } = useSafeAreaInsets();
  if (!problem) return null;
  const { message, label, fix } = PROBLEMS[problem];
  const action = fix && { label, busy, onPress: () => run(fix) };
  return (
    <Notice
      tone="error"
      message={message}
      action={action}
      style={[styles.bar, { marginTop: top + space.sm }]}
    />
  );
}

const styles = StyleSheet.create({ bar: { margin: space.sm } });
