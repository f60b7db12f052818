import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Button, Dialog, Row } from '../ui';

/** Stands where the listener's own music will be. */
export function AddOwnMusic({ onPress }) {
  return (
    <View style={styles.add}>
      <Row icon="add-circle" label="My music" detail="Use a song of your own" onPress={onPress} />
    </View>
  );
}

export function OwnMusicOptions({ name, onReplace, onRemove }) {
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <View style={styles.buttons}>
      <Button variant="tonal" label="Change" onPress={onReplace} style={styles.button} />
      <Button
        variant="secondary"
        label="Remove"
        onPress={() => setAsking(true)}
        style={styles.button}
      />
      <Dialog
        visible={asking}
        title="Remove your music?"
        message={`The clips from “${name}” will leave this device. Your file is not touched.`}
        onClose={close}
        actions={[
          { label: 'Keep it', variant: 'secondary', onPress: close },
          { label: 'Remove it', variant: 'danger', onPress: onRemove },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  add: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  button: { flexGrow: 1 },
});
