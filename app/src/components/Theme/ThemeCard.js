import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText, Icon, IconButton, Touchable } from '../ui';
import { Waveform } from './Waveform';

/** A choice of music. One that has a `waveform` can also be heard without choosing it. */
export function ThemeCard(props) {
  const { name, description, waveform, chosen, playing, progress, onChoose, onPreview } = props;
  return (
    <View style={[styles.card, chosen && styles.chosen]}>
      <Touchable
        role="radio"
        aria-checked={chosen}
        label={`${name}. ${description}`}
        onPress={onChoose}
        style={styles.choice}
      >
        <View style={styles.nameLine}>
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            color={chosen ? 'brand' : 'outline'}
          />
          <AppText variant="cardTitle" style={styles.name}>
            {name}
          </AppText>
        </View>
        <AppText variant="caption">{description}</AppText>
        {waveform && <Waveform heights={waveform} played={playing ? progress : 0} />}
      </Touchable>
      {waveform && (
        <IconButton
          filled
          icon={playing ? 'stop' : 'play'}
          label={playing ? `Stop ${name}` : `Preview ${name}`}
          onPress={onPreview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexBasis: 270,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.selected },
  choice: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, padding: space.md },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
