import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSidewaysDrag } from '../../hooks/useSidewaysDrag';
import { colors, radius, space } from '../../theme';
import { AppText, Icon } from '../ui';

const REMOVING_POINTS = 96;

/** `children` is told whether a drag is on, since a browser ends one with a click. */
export function SwipeToRemove({ onRemove, children }) {
  const [offset] = useState(() => new Animated.Value(0));
  const [dragging, setDragging] = useState(false);

  function release({ translationX, canceled }) {
    const back = Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false });
    back.start(({ finished }) => finished && setDragging(false));
    if (!canceled && translationX < -REMOVING_POINTS) onRemove();
  }

  const drag = useSidewaysDrag({
    // Only leftwards: a drag to the right is the navigator's way back.
    activeOffsetX: -10,
    onActivate: () => setDragging(true),
    onUpdate: ({ translationX }) => offset.setValue(Math.min(0, translationX)),
    onDeactivate: release,
  });

  return (
    <GestureDetector {...drag}>
      <View collapsable={false}>
        {dragging && (
          <View aria-hidden style={styles.behind}>
            <Icon name="trash-outline" color="onBrand" />
            <AppText variant="captionStrong" color="onBrand">
              Remove
            </AppText>
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children(dragging)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  behind: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingRight: space.md,
    borderRadius: radius.row,
    backgroundColor: colors.loss,
  },
});
