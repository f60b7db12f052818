import { StyleSheet, View } from 'react-native';
import { beatById } from '#core/cohosts.js';
import { colors, radius, space } from '../../theme/index.js';
import { AppText, Chip, IconButton, Touchable } from '../ui/index.js';
import { Portrait } from './Portrait';

export function CohostRow({ cohost, seatName, speaking, loading, onChoose, onPreview, onEdit }) {
  const { name, tagline, accent, own } = cohost;
  const beat = beatById(cohost.beat);
  const stopIcon = loading ? 'ellipsis-horizontal' : 'stop';
  return (
    <View style={[styles.row, seatName && styles.seated]}>
      <Touchable
        label={`${name}, ${accent}. ${tagline}. ${beat.name}: ${beat.description}`}
        aria-pressed={Boolean(seatName)}
        accessibilityState={{ selected: Boolean(seatName) }}
        onPress={onChoose}
        style={styles.choice}
      >
        <Portrait cohost={cohost} size={52} />
        <View style={styles.words}>
          <View style={styles.nameLine}>
            <AppText variant="cardTitle" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption" color="muted">
              {accent}
            </AppText>
            {seatName && <Chip label={seatName} ink="onBrand" ground="brand" />}
          </View>
          <AppText variant="caption">{tagline}</AppText>
          <AppText variant="caption" color="muted" style={styles.beat}>
            <AppText variant="captionStrong" color="brandMid">
              {beat.name}.
            </AppText>{' '}
            {beat.description}
          </AppText>
        </View>
      </Touchable>
      <View>
        <IconButton
          filled={speaking}
          size={26}
          icon={speaking ? stopIcon : 'play-circle-outline'}
          label={speaking ? `Stop ${name}'s preview` : `Preview ${name}`}
          onPress={onPreview}
        />
        {own && <IconButton icon="create-outline" label={`Edit ${name}`} onPress={onEdit} />}
      </View>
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
  name: { flexShrink: 1 },
  beat: { marginTop: 2 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
