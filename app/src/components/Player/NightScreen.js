import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space, TARGET } from '../../theme/index.js';
import { AppText, IconButton } from '../ui/index.js';

// Flat through the middle, where the transcript fades out into it.
const [dawn, ground, dusk] = colors.gradient;

/** The indigo page of the player, Radio Mode and its paywall. */
export function NightScreen({
  title,
  subtitle,
  onClose,
  closeIcon = 'chevron-down',
  action,
  children,
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[dawn, ground, ground, dusk]}
      locations={[0, 0.26, 0.88, 1]}
      style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View style={styles.header}>
        <IconButton icon={closeIcon} size={26} color="onBrand" label="Back" onPress={onClose} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="cardTitle"
            color="onBrand"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          {subtitle}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.page}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  header: { ...column, flexDirection: 'row', alignItems: 'center', padding: space.sm },
  titles: { flex: 1, alignItems: 'center' },
  title: { maxWidth: '100%' },
  action: { minWidth: TARGET },
  page: { ...column, flex: 1 },
});
