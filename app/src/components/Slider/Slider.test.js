import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from './Slider.ios';

test.each([
  ['increment', { value: 70, step: 10 }, 80],
  ['decrement', { value: 70 }, 65],
  ['increment', { value: 98 }, 100],
])("VoiceOver's %s moves %j to %d", (actionName, props, expected) => {
  const onValueChange = jest.fn();
  render(
    <Slider
      accessibilityLabel="Music"
      maximumValue={100}
      onValueChange={onValueChange}
      {...props}
    />,
  );
  const slider = screen.getByRole('adjustable', { name: 'Music' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onValueChange).toHaveBeenCalledWith(expected);
});
