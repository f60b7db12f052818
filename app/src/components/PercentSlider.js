import { StyleSheet, View } from 'react-native';
import { colors, TARGET } from '../theme';
import { Slider } from './Slider/Slider';
import { Row } from './ui';

const STEP = 5;
const KEY_STEPS = { ArrowLeft: -STEP, ArrowDown: -STEP, ArrowRight: STEP, ArrowUp: STEP };

/** `text` is the `value` in words. The slider counts whole percents, which add up without error. */
export function PercentSlider({ label, detail, text, value, min = 0, max = 1, onChange }) {
  const [percent, least, most] = [value, min, max].map((share) => Math.round(share * 100));
  const change = (next) => onChange(Math.min(most, Math.max(least, Math.round(next))) / 100);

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
        aria-valuemin={least}
        aria-valuemax={most}
        aria-valuenow={percent}
        aria-valuetext={text}
        tabIndex={0}
        tapToSeek
        value={percent}
        minimumValue={least}
        maximumValue={most}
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
