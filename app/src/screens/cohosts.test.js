import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider, useSelector } from 'react-redux';
import { phone } from '../../testing/fakeExpoAudio';
import { client } from '../api/client';
import { queryClient } from '../api/queryClient';
import { SayAsSection } from '../components/Cohosts/SayAsSection';
import { Snackbar } from '../components/Snackbar';
import { SnackbarProvider } from '../context/SnackbarContext';
import { createPortfolio } from '../services/library/edits';
import * as library from '../store/librarySlice';
import { createAppStore } from '../store/store';
import CohostsScreen from './CohostsScreen';
import OwnCohostScreen from './OwnCohostScreen';

jest.mock('expo-audio', () => require('../../testing/fakeExpoAudio'));
// The stand-in server's "audio" is its request, so that a player's source tells what is said.
jest.mock('../services/platform/clipFiles', () => ({
  clipSource: (clip) => JSON.parse(atob(clip)),
}));

const Stack = createNativeStackNavigator();
let store;

function open(First = CohostsScreen) {
  render(
    <Provider store={store}>
      <SnackbarProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="First" component={First} />
            <Stack.Screen name="OwnCohost" component={OwnCohostScreen} />
          </Stack.Navigator>
        </NavigationContainer>
        <Snackbar />
      </SnackbarProvider>
    </Provider>,
  );
}

const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));
async function press(name) {
  fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
  await wait();
}
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const slide = (label, percent) =>
  fireEvent(screen.getByRole('adjustable', { name: label }), 'valueChange', percent);
const sounding = () => phone.players.filter(({ playing }) => playing).map(({ source }) => source);
const said = () => sounding().flatMap(({ lines }) => lines.map(({ text }) => text));
const pair = () => library.selectChosenCohosts(store.getState()).map(({ name }) => name);

async function makeGran() {
  await press('Make your own cohost');
  type('Name', 'Gran');
  await press('Save');
}

beforeEach(() => {
  jest.useFakeTimers();
  store = createAppStore();
  queryClient.clear();
  client.defaults.adapter = jest.fn(async (config) => ({
    status: 200,
    data: new TextEncoder().encode(config.data),
    config,
  }));
});

test('two taps choose the lead and the cohost, who are never the same', async () => {
  open();
  await press(/^Emma, .*Risk/);
  await press(/^Theo, /);
  expect(pair()).toEqual(['Emma', 'Theo']);
  await press(/^Theo, /);
  expect(pair()).toEqual(['Theo', 'Emma']);
  await press('Swap who leads');
  await press('Lead: Emma');
  await press(/^George, /);
  expect(pair()).toEqual(['George', 'Theo']);
  await press('How much talk');
  await press('Chatty');
  expect(library.selectPreferences(store.getState()).talk).toBe('chatty');
});

test('the pair speak in order, one preview plays at a time, and leaving stops it', async () => {
  open();
  await makeGran();
  await press('Hear them together');
  expect(said()).toEqual(["Hi, I'm Gran. Glad you're here.", "I'll bring you the headlines."]);
  await act(async () => phone.finishTrack());
  const second = sounding();
  await press('Preview Bella');
  expect(sounding()).not.toEqual(second);
  await press('Preview Marcus');
  expect(sounding()).toEqual(second);
  screen.unmount();
  expect(sounding()).toEqual([]);
});

test('each change is heard, and a slide asks the server once', async () => {
  open();
  await press('Make your own cohost');
  for (const percent of [105, 110, 115]) slide('Pace', percent);
  slide('Blend', 30);
  await wait();
  expect(client.defaults.adapter).toHaveBeenCalledTimes(1);
  expect(sounding()[0].lines[0].voice).toMatchObject({ speed: 1.15, blend: { weight: 0.3 } });
  type('Name', '小明');
  await press('Dry');
  expect(said()).toEqual(["I'm your cohost.", 'Do contain yourself.']);
  screen.getByText(/cannot read this name/);
  await press('Risk');
  expect(said()).toEqual(['I watch where your risk sits.']);
});

test('offline, a cohost is not heard but can be saved, once it has a name', async () => {
  client.defaults.adapter.mockRejectedValue(new Error('Network Error'));
  open();
  await press('Cohost: Marcus');
  await press('Make your own cohost');
  await press('Hear');
  screen.getByText(/needs a connection/);
  await press('Save');
  screen.getByText('Give your cohost a name.');
  type('Name', ' Gran ');
  await press('Save');
  expect(pair()).toEqual(['Nora', 'Gran']);
});

test('leaving asks first, and an edit and a delete can each be undone', async () => {
  open();
  await makeGran();
  await press('Edit Gran');
  type('Name', 'Nan');
  await press('Back');
  await press('Keep editing');
  await press('Save');
  await press('Edit Nan');
  await press('Delete Nan');
  expect(pair()).toEqual(['Nora', 'Marcus']);
  await press('Undo');
  expect(pair()).toEqual(['Nan', 'Marcus']);
  await press('Undo');
  expect(pair()).toEqual(['Gran', 'Marcus']);
});

test('a pronunciation is heard before it is saved, and one that cannot be read is not', async () => {
  const items = [{ type: 'stock', symbol: 'NKE', displayName: 'Nike, Inc.' }];
  store.dispatch(createPortfolio({ name: 'Shoes', items }));
  const saved = () => library.selectEveryHolding(store.getState())[0].sayAs;
  const Holding = () => <SayAsSection holding={useSelector(library.selectEveryHolding)[0]} />;
  open(Holding);
  await press('Say it as');
  type('How it sounds', '耐克');
  await press('Save');
  screen.getByText(/cannot read this/);
  expect(saved()).toBe(null);

  type('How it sounds', 'nigh key');
  await press('Hear Nora say it');
  expect(said()).toEqual(['Next up, nigh key.']);
  await press('Save');
  expect([saved(), sounding()]).toEqual(['nigh key', []]);
  await press('Say it as');
  await press('Say it as usual');
  expect(saved()).toBe(null);
});
