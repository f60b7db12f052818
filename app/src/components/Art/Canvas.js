import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

/** A 280 by 220 drawing on a lavender ground. It leaves a short screen room for the words. */
export function Canvas({ width = 300, children }) {
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden style={[styles.frame, { maxWidth: Math.min(width, height * 0.4) }]}>
      <Svg width="100%" height="100%" viewBox="0 0 280 220">
        <Path
          d="M24 122C14 66 62 14 132 12c66-2 128 34 130 98 2 60-50 100-120 100S34 178 24 122Z"
          fill={colors.selected}
        />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: 280 / 220 } });
