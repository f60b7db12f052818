import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { Icon, IconButton, Touchable } from '../ui';

const EARLIER = [
  { beats: -16, icon: 'play-back', words: '16 beats earlier' },
  { beats: -1, icon: 'chevron-back', words: 'one beat earlier' },
];
const LATER = [
  { beats: 1, icon: 'chevron-forward', words: 'one beat later' },
  { beats: 16, icon: 'play-forward', words: '16 beats later' },
];

/** Plays `part`, and moves it from `beat` without a drag. */
export function StepButtons({ part, beat, lastBeat, playing, loading, onStep, onToggle }) {
  const stepButton = ({ beats, icon, words }) => (
    <IconButton
      key={beats}
      icon={icon}
      color="onBrand"
      label={`Move the ${part} ${words}`}
      disabled={beats < 0 ? beat === 0 : beat === lastBeat}
      onPress={() => onStep(beats)}
    />
  );
  return (
    <View style={styles.buttons}>
      {EARLIER.map(stepButton)}
      <Touchable
        label={`${playing ? 'Stop' : 'Play'} the ${part}`}
        aria-busy={loading}
        onPress={onToggle}
        style={styles.play}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name={playing ? 'stop' : 'play'} size={26} />
        )}
      </Touchable>
      {LATER.map(stepButton)}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  play: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
});
