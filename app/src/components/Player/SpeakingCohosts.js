import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useSpokenSegment } from '../../hooks/usePlayhead';
import { selectCohosts } from '../../store/nowPlaying';
import { selectSound } from '../../store/playerSlice';
import { colors, radius, space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { Portrait } from '../Cohosts/Portrait';
import { OneLine } from './OneLine';
import { VoiceBars } from './VoiceBars';

const spotlight = (dimmed) => ({
  opacity: dimmed ? 0.6 : 1,
  transform: [{ scale: dimmed ? 0.88 : 1 }],
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: 250,
});

function Host({ cohost, size, lit, dimmed, beside }) {
  const { name } = cohost;
  return (
    <View
      accessible
      role="img"
      aria-label={lit ? `${name}, speaking` : name}
      style={[styles.host, beside && styles.beside]}
    >
      <Animated.View style={[styles.ring, lit && styles.lit, spotlight(dimmed)]}>
        <Portrait cohost={cohost} size={size} />
        {lit && (
          <View style={styles.badge}>
            <VoiceBars color={colors.brand} />
          </View>
        )}
      </Animated.View>
      <OneLine variant="label" color={dimmed ? night.dim : 'onBrand'} style={styles.name}>
        {name}
      </OneLine>
    </View>
  );
}

/** Both cohosts, with the speaker lit. Small portraits have their names beside them. */
export function SpeakingCohosts({ size }) {
  const cohosts = useSelector(selectCohosts);
  const speaker = useSpokenSegment()?.speaker;
  const playing = useSelector((state) => selectSound(state) === 'playing');
  return (
    <View style={styles.pair}>
      {cohosts.map((cohost) => (
        <Host
          key={cohost.id}
          cohost={cohost}
          size={size}
          beside={size < 60}
          lit={playing && speaker === cohost.id}
          dimmed={playing && speaker !== undefined && speaker !== cohost.id}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', gap: space.xl, maxWidth: '100%' },
  host: { flexShrink: 1, alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1, maxWidth: '100%' },
  beside: { flexDirection: 'row' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  lit: { borderColor: colors.onBrand, boxShadow: `0 0 32px 8px ${night.glow}` },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
});
