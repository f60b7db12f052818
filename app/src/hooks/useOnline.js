import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const isOnline = () => onlineManager.isOnline();

export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export function useOnline() {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
