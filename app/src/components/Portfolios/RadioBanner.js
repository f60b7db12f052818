import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

export function RadioBanner({ onPress }) {
  return (
    <Touchable
      label="Radio Mode"
      accessibilityHint="Plays every portfolio in turn"
      onPress={onPress}
    >
      <LinearGradient
        colors={colors.gradient}
        end={{ x: 1, y: 1 }}
        start={{ x: 0, y: 0 }}
        style={styles.banner}
      >
        <View style={styles.words}>
          <AppText variant="cardTitle" color="onBrand">
            Radio Mode
          </AppText>
          <AppText variant="caption" color="onBrandMuted">
            Every portfolio, hands-free
          </AppText>
        </View>
        <View style={styles.disc}>
          <Icon name="radio" size={26} />
        </View>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  words: { flex: 1 },
  disc: { padding: 11, borderRadius: radius.pill, backgroundColor: colors.page },
});
