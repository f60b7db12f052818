import { changeOf } from '#core/market/quotes.js';
import { formatPercent, toneOf } from '#core/money/format.js';
import { locale } from '../../utils/locale';
import { AppText } from '../ui';

export function DayChange({ quote, variant = 'captionStrong' }) {
  const change = changeOf(quote);
  return (
    <AppText variant={variant} color={change ? toneOf(change.pct, 2) : 'muted'}>
      {change ? formatPercent(change.pct, { locale, digits: 2 }) : 'Change unknown'}
    </AppText>
  );
}
