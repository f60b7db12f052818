import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/index.js';
import { AppText } from '../ui/index.js';

/** A centred page for when there is nothing to play: `art`, some words, then `children`. */
export function Interlude({ art, title, message, alert, children }) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {art}
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        color="onBrand"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        role={alert ? 'alert' : undefined}
        variant="large"
        color="onBrandMuted"
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: space.md,
    padding: space.xl,
  },
  title: { maxWidth: '100%', marginTop: space.md },
  message: { maxWidth: '100%', marginBottom: space.md },
});
