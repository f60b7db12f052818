import { selectBriefings } from '../../store/briefingsSlice';
import { onChange } from '../../store/listeners';
import { selectWantsSound } from '../../store/playerSlice';
import { selectRadioIsOn } from '../../store/radioSlice';
import { selectSaveProblem } from '../../store/savesSlice';
import { select, store } from '../../store/store';

export const selectBriefingIsArriving = (state) =>
  selectBriefings(state).some(({ kept, status }) => !kept && status !== 'failed');

/** Whether a reload would neither cut the sound nor lose a change that could not be saved. */
export const selectCanReload = (state) =>
  !selectWantsSound(state) && !selectRadioIsOn(state) && selectSaveProblem(state) !== 'unsaved';

/** Resolves once a selector of a boolean gives true, which may be at once. */
export async function until(selector) {
  if (select(selector)) return;
  let stop;
  await new Promise((resolve) => (stop = store.dispatch(onChange(selector, resolve))));
  stop();
}
