import { onlineManager } from '@tanstack/react-query';

export const isOnline = () => onlineManager.isOnline();

export const onOnlineChange = (listener) => onlineManager.subscribe(listener);
