import { useRef, useState } from 'react';

/** `run(work)` does one piece of work at a time; `error` is the message of the last that failed. */
export function useTask() {
  const [{ busy, error }, setState] = useState({ busy: false, error: null });
  const running = useRef(false);
  async function run(work) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work();
      setState({ busy: false, error: null });
    } catch (failure) {
      setState({ busy: false, error: failure.message });
    }
    running.current = false;
  }
  const clear = () => setState((state) => ({ ...state, error: null }));
  return { run, busy, error, clear };
}
