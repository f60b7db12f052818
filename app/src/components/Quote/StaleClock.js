import { Icon } from '../ui';

export function StaleClock() {
  return <Icon name="time-outline" size={15} color="warning" label="Stale price" />;
}
