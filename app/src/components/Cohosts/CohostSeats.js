import { StyleSheet, View } from 'react-native';
import { cohostById } from '#core/cohosts.js';
import { colors, radius, space } from '../../theme/index.js';
import { AppText, IconButton, Touchable } from '../ui/index.js';
import { Portrait } from './Portrait';

export const SEAT_NAMES = ['Lead', 'Cohost'];

function Seat({ name, cohostId, open, onPress }) {
  const cohost = cohostById(cohostId);
  return (
    <Touchable
      role="radio"
      label={`${name}: ${cohost.name}`}
      aria-checked={open}
      onPress={onPress}
      style={[styles.seat, open && styles.open]}
    >
      <Portrait cohostId={cohostId} size={64} />
      <AppText variant="cardTitle" maxFontSizeMultiplier={1.4}>
        {cohost.name}
      </AppText>
      <AppText variant="caption" color="brandMid" maxFontSizeMultiplier={1.4}>
        {name}
      </AppText>
    </Touchable>
  );
}

/** The two chosen cohosts. `open` is the seat that the next choice fills. */
export function CohostSeats({ value, open, onOpen, onSwap }) {
  const seat = (index) => (
    <Seat
      name={SEAT_NAMES[index]}
      cohostId={value[index]}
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
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: colors.well,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  open: { borderColor: colors.brand, backgroundColor: colors.selected },
});
