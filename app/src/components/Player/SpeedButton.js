import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectDevice, setDevice } from '../../store/deviceSlice';
import { colors, TARGET } from '../../theme/index.js';
import { Slider } from '../Slider/Slider';
import { AppText, Dialog, Segments } from '../ui/index.js';
import { ToolButton } from './ToolButton';

const PRESETS = [1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value}×` }));
const SLOWEST = 0.75;
const FASTEST = 2;

export function SpeedButton() {
  const dispatch = useDispatch();
  const speed = useSelector((state) => selectDevice(state).speed);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const setSpeed = (value) => dispatch(setDevice({ speed: Number(value.toFixed(2)) }));
  return (
    <>
      <ToolButton
        icon="speedometer-outline"
        caption={`${speed}×`}
        label={`Speed, ${speed}×`}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title="Speed"
        onClose={close}
        actions={[{ label: 'Done', onPress: close }]}
      >
        <AppText variant="display" align="center">
          {speed}×
        </AppText>
        <Slider
          accessibilityLabel="Speed"
          accessibilityValue={{ text: `${speed}×` }}
          aria-valuemin={SLOWEST}
          aria-valuemax={FASTEST}
          aria-valuenow={speed}
          value={speed}
          minimumValue={SLOWEST}
          maximumValue={FASTEST}
          step={0.05}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.brand}
          onValueChange={setSpeed}
          style={styles.slider}
        />
        <Segments label="Usual speeds" options={PRESETS} value={speed} onChange={setSpeed} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: TARGET },
});
