import { describeDate, describeReason } from '../../utils/words';
import { AppText, Notice } from '../ui';

/** Symbols that share a reason share a line. */
function linesOf(entries) {
  const reasons = [...new Set(entries.map(describeReason))];
  return reasons.map((reason) => {
    const symbols = entries
      .filter((entry) => describeReason(entry) === reason)
      .map(({ symbol }) => symbol);
    return `${symbols.join(', ')}: ${reason}`;
  });
}

function LeftOut({ title, entries }) {
  if (entries.length === 0) return null;
  return (
    <Notice tone="warning" message={title}>
      {linesOf(entries).map((line) => (
        <AppText key={line} variant="caption">
          {line}
        </AppText>
      ))}
    </Notice>
  );
}

export const describeOldRate = ({ currency, asOf }) =>
  `${currency} is converted at an old rate, from ${describeDate(asOf)}`;

export function ConversionNote({ currency, currencyGain }) {
  return (
    <AppText variant="caption" color="muted">
      Gains are converted to {currency} at the latest rate.{' '}
      {currencyGain === null
        ? 'They leave currency moves out, which need dated purchases and the rates of those days.'
        : 'Currency moves are what rates have added since each dated entry.'}
    </AppText>
  );
}

export function SummaryNotes({ total }) {
  return (
    <>
      {total.oldRates.map((rate) => (
        <Notice
          key={rate.currency}
          tone="warning"
          icon="time-outline"
          message={describeOldRate(rate)}
        />
      ))}
      <LeftOut title="Left out of the total" entries={total.leftOut} />
      <LeftOut title="Left out of the day’s change" entries={total.dayLeftOut} />
    </>
  );
}
