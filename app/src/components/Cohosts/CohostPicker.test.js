import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { COHOSTS } from '#core/cohosts.js';
import { PREVIEWS } from '../../../assets/previews';
import { phone } from '../../../testing/fakeExpoAudio';
import { CohostPicker } from './CohostPicker';
import { PORTRAITS } from './portraits';

jest.mock('expo-audio', () => require('../../../testing/fakeExpoAudio'));

let chosen;
function Picker() {
  const [value, setValue] = useState(['nora', 'marcus']);
  return <CohostPicker value={value} onChange={(ids) => setValue((chosen = ids))} />;
}

const press = (name) => fireEvent.press(screen.getByLabelText(name));

test('every cohost has a portrait and a bundled preview', () => {
  const ids = COHOSTS.map(({ id }) => id).sort();
  expect(Object.keys(PORTRAITS).sort()).toEqual(ids);
  expect(Object.keys(PREVIEWS).sort()).toEqual(ids);
});

test('two taps choose the lead and the cohost, who are never the same', () => {
  render(<Picker />);
  press(/^Emma, /);
  press(/^Theo, /);
  expect(chosen).toEqual(['emma', 'theo']);
  press(/^Theo, /);
  expect(chosen).toEqual(['theo', 'emma']);
  press('Swap who leads');
  expect(chosen).toEqual(['emma', 'theo']);
  press('Lead: Emma');
  press(/^George, /);
  expect(chosen).toEqual(['george', 'theo']);
});

test('one preview plays at a time, and leaving stops it', () => {
  render(<Picker />);
  press('Preview Bella');
  press('Preview Felix');
  expect(phone.players.map(({ playing }) => playing)).toEqual([true]);
  expect(screen.getAllByLabelText(/^Stop /)).toEqual([
    screen.getByLabelText("Stop Felix's preview"),
  ]);
  screen.unmount();
  expect(phone.players).toEqual([]);
});
