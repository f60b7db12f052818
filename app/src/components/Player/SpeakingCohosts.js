import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { cohostById } from '#core/cohosts.js';
import { useSpokenSegment } from '../../hooks/usePlayhead';
import { selectSound } from '../../store/playerSlice';
import { colors, radius, space } from '../../theme/index.js';
import { night } from '../../theme/night';
import { Portrait } from '../Cohosts/Portrait';
import { AppText } from '../ui/index.js';
import { VoiceBars } from './VoiceBars';

const spotlight = (dimmed) => ({
  opacity: dimmed ? 0.6 : 1,
  transform: [{ scale: dimmed ? 0.88 : 1 }],
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: 250,
});

function Host({ cohostId, size, lit, dimmed, beside }) {
  const { name } = cohostById(cohostId);
  return (
    <View
      accessible
      role="img"
      aria-label={lit ? `${name}, speaking` : name}
      style={[styles.host, beside && styles.beside]}
    >
      <Animated.View style={[styles.ring, lit && styles.lit, spotlight(dimmed)]}>
        <Portrait cohostId={cohostId} size={size} />
        {lit && (
          <View style={styles.badge}>
            <VoiceBars color={colors.brand} />
          </View>
        )}
      </Animated.View>
      <AppText variant="label" color={dimmed ? night.dim : 'onBrand'} maxFontSizeMultiplier={1.2}>
        {name}
      </AppText>
    </View>
  );
}

/** Both cohosts, with the speaker lit. Small portraits have their names beside them. */
export function SpeakingCohosts({ cohostIds, size }) {
  const speaker = useSpokenSegment()?.speaker;
  const playing = useSelector((state) => selectSound(state) === 'playing');
  return (
    <View style={styles.pair}>
      {cohostIds.map((id) => (
        <Host
          key={id}
          cohostId={id}
          size={size}
          beside={size < 60}
          lit={playing && speaker === id}
          dimmed={playing && speaker !== undefined && speaker !== id}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', justifyContent: 'center', gap: space.xl },
  host: { alignItems: 'center', gap: space.sm },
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
