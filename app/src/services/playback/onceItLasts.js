import { onChange } from '../../store/listeners';
import { sleep } from '../platform/sleep';

/** A listener that runs `effect` once `selector` has given the same truthy value for `ms`. */
export const onceItLasts = (selector, ms, effect) =>
  onChange(selector, async (value, api) => {
    api.cancelActiveListeners();
    if (!value) return;
    await api.pause(sleep(ms));
    effect();
  });
