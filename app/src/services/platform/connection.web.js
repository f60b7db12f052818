import { onlineManager } from '@tanstack/react-query';

/** The query cache follows the browser's events by itself, but assumes that it starts online. */
export function watchConnection() {
  onlineManager.setOnline(navigator.onLine);
}
