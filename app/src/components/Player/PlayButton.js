import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { pause, play } from '../../services/playback/controls';
import { selectSound, selectSourceKind } from '../../store/playerSlice';
import { colors, radius } from '../../theme/index.js';
import { Icon, Touchable } from '../ui/index.js';

const FACES = {
  playing: { label: 'Pause', icon: 'pause', onPress: pause },
  waiting: { label: 'Pause', icon: 'pause', onPress: pause },
  paused: { label: 'Play', icon: 'play', onPress: play },
  ended: { label: 'Play again', icon: 'refresh', onPress: play },
};

const SPIN_AFTER_MS = 500;

/** Every start waits a moment; only a wait that lasts is shown. */
function useLongWait(waiting) {
  const [long, setLong] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setLong(true), SPIN_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setLong(false);
    };
  }, [waiting]);
  return long;
}

export function PlayButton({ size }) {
  const sound = useSelector(selectSound);
  const silent = !['music', 'announcement'].includes(useSelector(selectSourceKind));
  const spinning = useLongWait(sound === 'waiting' && silent);
  const { label, icon, onPress } = FACES[sound];
  // A triangle's weight lies to the left of its box.
  const nudge = icon === 'play' && { marginLeft: size / 18 };
  return (
    <Touchable label={label} onPress={onPress} style={[styles.disc, { width: size, height: size }]}>
      {spinning ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <Icon name={icon} size={size * 0.46} style={nudge} />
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
