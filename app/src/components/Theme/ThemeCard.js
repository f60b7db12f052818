import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { AppText, Icon, IconButton, Touchable } from '../ui';
import { Waveform } from './Waveform';

/**
 * A choice of music. One that has a `waveform` can also be heard without choosing it. Its
 * `children` show while it is chosen.
 */
export function ThemeCard({ name, description, chosen, onChoose, children, ...preview }) {
  const { waveform, playing, progress, onPreview } = preview;
  const played = { from: 0, to: playing ? progress : 0, color: colors.brand };
  return (
    <View style={[styles.card, chosen && styles.chosenCard]}>
      <View style={[styles.head, chosen && styles.chosenHead]}>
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
          <AppText variant="caption" numberOfLines={3}>
            {description}
          </AppText>
          {waveform && (
            <Waveform heights={waveform} height={26} color={colors.brandSoft} marks={[played]} />
          )}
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
      {chosen && children && <View style={styles.options}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  chosenCard: { borderColor: colors.brand },
  head: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  chosenHead: { backgroundColor: colors.selected },
  choice: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2, padding: space.md },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  options: { gap: space.sm, padding: space.md },
});
