import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme/index.js';
import { AppText, Icon, IconButton, Touchable } from '../ui/index.js';
import { Portrait } from './Portrait';

export const SEAT_NAMES = ['Lead', 'Cohost'];

function Seat({ name, cohost, open, speaking, onPress }) {
  return (
    <Touchable
      role="radio"
      label={`${name}: ${cohost.name}`}
      aria-checked={open}
      onPress={onPress}
      style={[styles.seat, open && styles.open]}
    >
      <View>
        <Portrait cohost={cohost} size={64} />
        {speaking && (
          <View style={styles.badge}>
            <Icon name="volume-high" size={16} color="onBrand" />
          </View>
        )}
      </View>
      <AppText
        variant="cardTitle"
        numberOfLines={1}
        style={styles.name}
        maxFontSizeMultiplier={1.4}
      >
        {cohost.name}
      </AppText>
      <AppText variant="caption" color="brandMid" maxFontSizeMultiplier={1.4}>
        {name}
      </AppText>
    </Touchable>
  );
}

/** `open` is the seat that the next choice fills, `speaking` the one heard. */
export function CohostSeats({ pair, open, speaking, onOpen, onSwap }) {
  const seat = (index) => (
    <Seat
      name={SEAT_NAMES[index]}
      cohost={pair[index]}
      speaking={speaking === index}
      open={open === index}
      onPress={() => onOpen(index)}
    />
  );
  return (
    <View role="radiogroup" aria-label="Seat to change" style={styles.seats}>
      {seat(0)}
      <IconButton icon="swap-horizontal" label="Swap who leads" onPress={onSwap} />
      {seat(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  seats: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  seat: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: colors.well,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  name: { maxWidth: '100%' },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: 0,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  open: { borderColor: colors.brand, backgroundColor: colors.selected },
});
