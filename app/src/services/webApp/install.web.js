import { selectPortfolios } from '../../store/librarySlice';
import { onChange } from '../../store/listeners';
import { store } from '../../store/store';
import { webAppChanged } from '../../store/webAppSlice';

let installEvent;

const setInstall = (install) => store.dispatch(webAppChanged({ install }));

const selectHasPortfolios = (state) => selectPortfolios(state).length > 0;

/** Without this, a browser that is short of room may erase the portfolios. */
const askToKeepData = () => navigator.storage?.persist?.().catch(() => {});

export function startInstall() {
  setInstall(matchMedia('(display-mode: standalone)').matches ? 'installed' : 'manual');
  window.addEventListener('beforeinstallprompt', (event) => {
    installEvent = event;
    setInstall('prompt');
  });
  window.addEventListener('appinstalled', () => {
    setInstall('installed');
    askToKeepData();
  });
  // Firefox puts the question to the listener, so it waits until there is something to lose.
  store.dispatch(onChange(selectHasPortfolios, (has) => has && askToKeepData()));
}

export async function promptToInstall() {
  // Each event can prompt only once.
  setInstall('manual');
  await installEvent.prompt();
}
