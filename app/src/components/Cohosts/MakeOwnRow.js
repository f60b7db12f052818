import { StyleSheet, View } from 'react-native';
import { MOST_OWN_COHOSTS } from '#core/cohosts.js';
import { colors, radius, space } from '../../theme';
import { AppText, Icon, Notice, Touchable } from '../ui';

export function MakeOwnRow({ count, onPress }) {
  if (count >= MOST_OWN_COHOSTS) {
    return (
      <Notice
        message={`You can keep ${MOST_OWN_COHOSTS} cohosts of your own. Delete one to make another.`}
      />
    );
  }
  return (
    <Touchable label="Make your own cohost" onPress={onPress} style={styles.row}>
      <View style={styles.disc}>
        <Icon name="add" size={28} />
      </View>
      <View style={styles.words}>
        <AppText variant="cardTitle">Make your own</AppText>
        <AppText variant="caption">A name, a face and a new voice</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.row,
  },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  words: { flex: 1 },
});
