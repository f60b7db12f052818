import { useState } from 'react';
import { restoreRadioMode } from '../services/radio/subscription';

/** `restore()` resolves to whether Radio Mode is now open; `outcome` is Notice props. */
export function useRestorePurchase() {
  const [outcome, setOutcome] = useState(null);
  async function restore() {
    try {
      const restored = await restoreRadioMode();
      setOutcome(
        restored
          ? { tone: 'success', message: 'Radio Mode is restored.' }
          : { tone: 'info', message: 'No current purchase was found on this device.' },
      );
      return restored;
    } catch {
      setOutcome({ tone: 'error', message: "Purchases couldn't be checked. Try again." });
      return false;
    }
  }
  return { restore, outcome, setOutcome };
}
