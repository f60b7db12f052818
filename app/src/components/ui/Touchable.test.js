import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

beforeAll(() => jest.useFakeTimers());

test.each([
  ['on another control under the same finger is dropped', 'Clear', 5, 150, ['Save']],
  ['on the same control counts', 'Save', 5, 150, ['Save', 'Save']],
  ['elsewhere counts', 'Clear', 120, 150, ['Save', 'Clear']],
  ['after a pause counts', 'Clear', 5, 500, ['Save', 'Clear']],
])('a second tap %s', (_name, second, pageY, waitMs, expected) => {
  const pressed = [];
  const control = (label) => (
    <Touchable key={label} label={label} onPress={() => pressed.push(label)} />
  );
  render(<>{['Save', 'Clear'].map(control)}</>);
  jest.advanceTimersByTime(1000);
  fireEvent.press(screen.getByLabelText('Save'), { nativeEvent: { pageX: 0, pageY: 0 } });
  jest.advanceTimersByTime(waitMs);
  fireEvent.press(screen.getByLabelText(second), { nativeEvent: { pageX: 0, pageY } });
  expect(pressed).toEqual(expected);
});
