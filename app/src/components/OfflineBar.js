import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { onOnlineChange } from '../api/online';
import { useOnline } from '../hooks/useOnline';
import { colors, radius, space } from '../theme';
import { AppText, Icon } from './ui';

const BACK_ONLINE_MS = 2500;

function useJustReconnected() {
  const [recent, setRecent] = useState(false);
  useEffect(() => onOnlineChange(setRecent), []);
  useEffect(() => {
    if (!recent) return undefined;
    const timer = setTimeout(() => setRecent(false), BACK_ONLINE_MS);
    return () => clearTimeout(timer);
  }, [recent]);
  return recent;
}

export function OfflineBar() {
  const online = useOnline();
  const reconnected = useJustReconnected();
  if (online && !reconnected) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.bar, online && styles.online]}>
      <Icon
        name={online ? 'cloud-done-outline' : 'cloud-offline-outline'}
        size={18}
        color="onBrand"
      />
      <AppText
        variant="captionStrong"
        color="onBrand"
        maxFontSizeMultiplier={1.3}
        style={styles.words}
      >
        {online ? 'Back online' : 'Offline. New briefings need a connection.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  online: { backgroundColor: colors.gain },
  words: { flexShrink: 1 },
});
