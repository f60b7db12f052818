import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A titled group. Its children sit in one card, unless it is `bare`. */
export function Section({ title, action, note, bare, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {bare ? children : <Card style={styles.card}>{children}</Card>}
      {note ? (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  card: { gap: space.xs, paddingVertical: space.md },
});
