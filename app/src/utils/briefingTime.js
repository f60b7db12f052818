import dayjs from 'dayjs';
import { locale } from './locale';

/** "9:05 AM" today, otherwise "Jan 4, 9:05 AM". */
export function briefingTime(iso) {
  const day = dayjs(iso).isSame(dayjs(), 'day') ? {} : { month: 'short', day: 'numeric' };
  return new Date(iso).toLocaleString(locale, { ...day, hour: 'numeric', minute: '2-digit' });
}
