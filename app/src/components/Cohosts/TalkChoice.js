import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TALK_LEVELS } from '#core/cohosts.js';
import { setPreferences } from '../../services/library/edits';
import { selectPreferences } from '../../store/librarySlice';
import { space } from '../../theme';
import { Row, Segments } from '../ui';

const LABEL = 'How much talk';
const OPTIONS = TALK_LEVELS.map(({ id, name }) => ({ value: id, label: name }));

export function TalkChoice() {
  const dispatch = useDispatch();
  const { talk } = useSelector(selectPreferences);
  const { description } = TALK_LEVELS.find(({ id }) => id === talk);
  return (
    <View style={styles.choice}>
      <Row label={LABEL} detail={description} />
      <Segments
        label={LABEL}
        options={OPTIONS}
        value={talk}
        onChange={(value) => dispatch(setPreferences({ talk: value }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: space.sm } });
