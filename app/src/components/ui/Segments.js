import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * One choice among `options`: `[{value, label, detail, name}]`, where `name` spells out a short
 * label for a screen reader. `label` names the group unseen. `plain` leaves out the outlines.
 */
export function Segments({ label, options, value, onChange, plain }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.name}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen, plain && styles.plain]}
          >
            <AppText
              maxFontSizeMultiplier={plain ? 1.3 : undefined}
              variant={chosen ? 'label' : 'body'}
              color={chosen ? 'brand' : 'muted'}
            >
              {option.label}
            </AppText>
            {option.detail && (
              <AppText variant="caption" color={chosen ? 'brand' : 'muted'}>
                {option.detail}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: 24,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.selected },
  plain: { flexBasis: 0, paddingHorizontal: 0, borderWidth: 0 },
});
