import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme/index.js';
import { AppText, Chip, IconButton, Touchable } from '../ui/index.js';
import { Portrait } from './Portrait';

export function CohostRow({ cohost, seatName, speaking, onChoose, onPreview }) {
  const { id, name, tagline, accent } = cohost;
  return (
    <View style={[styles.row, seatName && styles.seated]}>
      <Touchable
        label={`${name}, ${accent}. ${tagline}`}
        aria-pressed={Boolean(seatName)}
        accessibilityState={{ selected: Boolean(seatName) }}
        onPress={onChoose}
        style={styles.choice}
      >
        <Portrait cohostId={id} size={52} />
        <View style={styles.words}>
          <View style={styles.nameLine}>
            <AppText variant="cardTitle">{name}</AppText>
            <AppText variant="caption" color="muted">
              {accent}
            </AppText>
            {seatName && <Chip label={seatName} ink="onBrand" ground="brand" />}
          </View>
          <AppText variant="caption">{tagline}</AppText>
        </View>
      </Touchable>
      <IconButton
        filled={speaking}
        size={26}
        icon={speaking ? 'stop' : 'play-circle-outline'}
        label={speaking ? `Stop ${name}'s preview` : `Preview ${name}`}
        onPress={onPreview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.row,
  },
  seated: { borderColor: colors.brand },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  words: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
