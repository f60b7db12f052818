import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One choice among `options`: `[{value, label, detail}]`. `label` names the group unseen. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText variant={chosen ? 'label' : 'body'} color={chosen ? 'brand' : 'muted'}>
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
});
