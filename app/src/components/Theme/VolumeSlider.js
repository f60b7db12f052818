import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { colors, TARGET } from '../../theme';
import { Row } from '../ui';

const STEP = 5;
const KEY_STEPS = { ArrowLeft: -STEP, ArrowDown: -STEP, ArrowRight: STEP, ArrowUp: STEP };

/** `value` runs from 0 to 1. The slider counts whole percents, which add up without error. */
export function VolumeSlider({ label, detail, value, onChange }) {
  const percent = Math.round(value * 100);
  const text = percent === 0 ? 'Off' : `${percent}%`;
  const change = (next) => onChange(Math.min(100, Math.max(0, Math.round(next))) / 100);

  // The browser's slider has no keys of its own.
  function onKeyDown(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    change(percent + KEY_STEPS[event.key]);
  }

  return (
    <View>
      <Row label={label} detail={detail} value={text} />
      <Slider
        // The native slider reads only these two, and the browser's only the rest.
        accessibilityLabel={label}
        accessibilityValue={{ text }}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={text}
        tabIndex={0}
        tapToSeek
        value={percent}
        maximumValue={100}
        step={STEP}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.brand}
        onValueChange={change}
        onKeyDown={onKeyDown}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: TARGET, marginTop: -8 } });
