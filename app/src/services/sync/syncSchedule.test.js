import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setDevice } from '../../store/deviceSlice.js';
import { createPortfolio } from '../library/edits';
import { createAppStore } from '../../store/store.js';
import { scheduleSync } from './syncSchedule.js';

test('a cycle runs at launch, 2 s after an edit, each minute while open, on foreground and on reconnect', () => {
  jest.useFakeTimers();
  const store = createAppStore();
  const cycle = jest.fn();
  const cyclesDuring = (happen) => {
    cycle.mockClear();
    happen();
    return cycle.mock.calls.length;
  };
  const pass = (ms) => cyclesDuring(() => jest.advanceTimersByTime(ms));
  const become = (state) =>
    cyclesDuring(() => {
      AppState.currentState = state;
      AppState.addEventListener.mock.lastCall[1](state);
    });

  expect(cyclesDuring(() => scheduleSync(store, cycle))).toBe(1);
  store.dispatch(createPortfolio({ name: 'One' }));
  store.dispatch(createPortfolio({ name: 'Two' }));
  expect([pass(1999), pass(1)]).toEqual([0, 1]);
  store.dispatch(setDevice({ speed: 2 }));
  expect([pass(57_000), pass(1000)]).toEqual([0, 1]);

  store.dispatch(createPortfolio({ name: 'Just before leaving' }));
  expect([become('background'), pass(180_000), become('active')]).toEqual([1, 0, 1]);
  const connect = (online) => cyclesDuring(() => onlineManager.setOnline(online));
  expect([connect(false), connect(true)]).toEqual([0, 1]);
});
