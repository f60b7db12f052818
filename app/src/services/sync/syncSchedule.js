import debounce from 'lodash.debounce';
import { AppState } from 'react-native';
import { onOnlineChange } from '../../api/online';
import { onChange } from '../../store/listeners';

const AFTER_EDIT_MS = 2000;
const WHILE_OPEN_MS = 60_000;

/** Runs `cycle` now, on coming back, on reconnecting, after an edit and each minute while open. */
export function scheduleSync(store, cycle) {
  const afterEdit = debounce(() => cycle(), AFTER_EDIT_MS);
  const timer = setInterval(() => AppState.currentState !== 'background' && cycle(), WHILE_OPEN_MS);
  // Timers stop once the app is left, so an edit that is still waiting goes up at that moment.
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? cycle() : afterEdit.flush(),
  );
  const stops = [
    afterEdit.cancel,
    () => clearInterval(timer),
    () => appState.remove(),
    onOnlineChange((online) => online && cycle()),
    store.dispatch(onChange((state) => state.library, afterEdit)),
  ];
  cycle();
  return () => stops.forEach((stop) => stop());
}
