import { useSyncExternalStore } from 'react';
import { isOnline, onOnlineChange } from '../api/online';

export function useOnline() {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
