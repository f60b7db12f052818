import { StyleSheet, View } from 'react-native';
import { DRAFT } from '../../hooks/useCohostDraft';
import { sampleOf } from '../../services/cohosts/samples';
import { space } from '../../theme';
import { HearButton } from '../Cohosts/HearButton';
import { AppText, Button } from '../ui';

const OFFLINE = 'Hearing needs a connection. Saving does not.';

export function EditorFooter({ cohost, voices, onSave }) {
  const { error } = voices;
  const samples = [sampleOf({ ...cohost, own: true })];
  return (
    <>
      {error && (
        <AppText role="alert" variant="caption" color="warning">
          {error.code === 'offline' ? OFFLINE : error.message}
        </AppText>
      )}
      <View style={styles.buttons}>
        <HearButton
          block
          voices={voices}
          id={DRAFT}
          samples={samples}
          label="Hear"
          style={styles.button}
        />
        <Button block label="Save" onPress={onSave} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
