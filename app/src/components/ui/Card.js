import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../../theme';

export function Card({ raised, style, ...view }) {
  return <View style={[styles.card, raised ? shadow : styles.outlined, style]} {...view} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
});
