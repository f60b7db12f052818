import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { pause, play } from '../../services/playback/playback';
import { selectSound } from '../../store/playerSlice';
import { colors, radius } from '../../theme/index.js';
import { Icon, Touchable } from '../ui/index.js';

const FACES = {
  playing: { label: 'Pause', icon: 'pause', onPress: pause },
  waiting: { label: 'Pause', onPress: pause },
  paused: { label: 'Play', icon: 'play', onPress: play },
  ended: { label: 'Play again', icon: 'refresh', onPress: play },
};

export function PlayButton({ size }) {
  const { label, icon, onPress } = FACES[useSelector(selectSound)];
  // A triangle's weight lies to the left of its box.
  const nudge = icon === 'play' && { marginLeft: size / 18 };
  return (
    <Touchable label={label} onPress={onPress} style={[styles.disc, { width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.46} style={nudge} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.brand} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
});
