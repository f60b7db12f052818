import { StyleSheet, View } from 'react-native';
import { CLIP_PARTS } from '#core/music/clips.js';
import { radius, space } from '../../theme';
import { night } from '../../theme/night';
import { AppText, Touchable } from '../ui';
import { PART_LOOKS, timeText } from './parts';

export function PartTabs({ track, cuts, value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Part" style={styles.tabs}>
      {CLIP_PARTS.map((part) => {
        const { name, color } = PART_LOOKS[part];
        const chosen = part === value;
        return (
          <Touchable
            key={part}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(part)}
            style={[styles.tab, chosen && { backgroundColor: color }]}
          >
            <AppText variant="label" color={chosen ? 'brand' : color}>
              {name}
            </AppText>
            <AppText variant="caption" color={chosen ? 'brand' : 'onBrandMuted'}>
              {timeText(track.beats[cuts[part]])}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.row,
    backgroundColor: night.glass,
  },
});
