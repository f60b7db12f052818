import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText, Touchable } from '../ui';

/** One choice among pictures, four to a line. Each of `options` is `{id, name, art, caption?}`. */
export function Tiles({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map(({ id, name, art, caption }) => (
        <Touchable
          key={id}
          role="radio"
          label={name}
          aria-checked={id === value}
          onPress={() => onChange(id)}
          style={[styles.tile, id === value && styles.chosen]}
        >
          {art}
          {caption && (
            <AppText
              variant={id === value ? 'captionStrong' : 'caption'}
              maxFontSizeMultiplier={1.2}
            >
              {caption}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '25%',
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.row,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.selected },
});
