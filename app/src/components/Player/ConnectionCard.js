import { StyleSheet, View } from 'react-native';
import { useTask } from '../../hooks/useTask';
import { retryBriefing } from '../../services/playback/commands';
import { radius, space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { AppText, Button } from '../ui/index.js';
import { LastBriefingButton } from './LastBriefingButton';

/** Shown while the server cannot be reached for the rest of a briefing that has begun. */
export function ConnectionCard({ briefing }) {
  const { run, busy, error } = useTask();
  return (
    <View style={styles.card}>
      <AppText role="status" variant="label" color={night.warning} maxFontSizeMultiplier={1.3}>
        {error ? 'Still no connection.' : 'Connection lost.'} Trying again…
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="light"
          label="Retry"
          busy={busy}
          onPress={() => run(retryBriefing)}
          style={styles.action}
        />
        <LastBriefingButton briefing={briefing} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: night.glass,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minHeight: 48, borderRadius: radius.button },
});
