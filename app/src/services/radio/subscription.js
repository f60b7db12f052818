import dayjs from 'dayjs';
import { allowsRadioMode } from '#core/entitlement.js';
import { entitlementVerified, selectEntitlement } from '../../store/entitlementSlice';
import { store } from '../../store/store';
import { EntitlementService } from './EntitlementService';
import { NotificationService } from '../platform/NotificationService';

const REMINDER_ID = 'radio-mode-ending';

const allowed = () => allowsRadioMode(selectEntitlement(store.getState()), Date.now());

function remind({ radioMode, expiresAt }) {
  if (!radioMode || !expiresAt) return NotificationService.cancel(REMINDER_ID);
  return NotificationService.schedule({
    id: REMINDER_ID,
    at: dayjs(expiresAt).subtract(1, 'day').toISOString(),
    title: 'Radio Mode ends tomorrow',
    body: 'Renew it to keep listening hands-free.',
  });
}

function adopt(entitlement) {
  store.dispatch(entitlementVerified(entitlement));
  remind(entitlement);
  return allowed();
}

/** Whether Radio Mode may play. When the service cannot tell, the cached verdict decides. */
export const checkRadioMode = () => EntitlementService.getEntitlement().then(adopt, allowed);

export const buyRadioMode = () => EntitlementService.purchaseRadioMode().then(adopt);

export const restoreRadioMode = () => EntitlementService.restore().then(adopt);
