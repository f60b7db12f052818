import AsyncStorage from '@react-native-async-storage/async-storage';
import { sandboxExpiry } from '#core/entitlement.js';

const KEY = 'sandbox-purchase';
const FORMAT = 1;

async function getEntitlement() {
  const { expiresAt = null } = JSON.parse(await AsyncStorage.getItem(KEY)) ?? {};
  const now = Date.now();
  return {
    radioMode: Date.parse(expiresAt) > now,
    expiresAt,
    checkedAt: new Date(now).toISOString(),
  };
}

/**
 * The seam for a billing provider; this version keeps a sandbox purchase on the device. Each
 * method gives `{radioMode, expiresAt, checkedAt}`, and throws when it cannot tell.
 */
export const EntitlementService = {
  getEntitlement,
  async purchaseRadioMode() {
    const purchase = { format: FORMAT, expiresAt: sandboxExpiry(Date.now()) };
    await AsyncStorage.setItem(KEY, JSON.stringify(purchase));
    return getEntitlement();
  },
  restore: getEntitlement,
};
