import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../theme/index.js';
import { BUILT_IN_PORTRAITS, drawingOf } from './portrait/parts';

/** Decoration: the cohost's name always stands beside it. */
export const Portrait = memo(function Portrait({ cohost, size = 48 }) {
  const { ground, shapes } = drawingOf(cohost.portrait ?? BUILT_IN_PORTRAITS[cohost.id]);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Svg width={size} height={size} viewBox="6 6 88 88">
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, overflow: 'hidden' },
});
