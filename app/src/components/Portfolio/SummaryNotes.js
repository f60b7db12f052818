import { AppText, Notice } from '../ui';

/** Symbols that share a reason share a line. */
function linesOf(entries) {
  const reasons = [...new Set(entries.map(({ message }) => message))];
  return reasons.map((reason) => {
    const symbols = entries.filter(({ message }) => message === reason).map(({ symbol }) => symbol);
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

export function ConversionNote({ currency }) {
  return (
    <AppText variant="caption" color="muted">
      Converted to {currency} at the latest rate. Gains leave currency moves out.
    </AppText>
  );
}

export function SummaryNotes({ total }) {
  return (
    <>
      {total.converted && <ConversionNote currency={total.currency} />}
      <LeftOut title="Left out of the total" entries={total.leftOut} />
      <LeftOut title="Left out of the day’s change" entries={total.dayLeftOut} />
    </>
  );
}
