import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { countOf } from '../../utils/words';
import { AppText, Button, Icon } from '../ui';

export function FileBar({ file, busy, onChange }) {
  return (
    <View style={styles.bar}>
      <Icon name="document-text-outline" />
      <View style={styles.words}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        <AppText variant="caption" color="muted">
          {countOf(file.table.rows.length, 'row')}
        </AppText>
      </View>
      <Button variant="secondary" label="Change" busy={busy} onPress={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
