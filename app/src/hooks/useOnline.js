import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export function useOnline() {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
