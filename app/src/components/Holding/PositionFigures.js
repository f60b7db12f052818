import { useAmounts } from '../../hooks/useAmounts';
import { formatWeight } from '../Portfolio/AllocationRing';
import { ConversionNote } from '../Portfolio/SummaryNotes';
import { Figure } from '../Position/Figure';
import { Gain } from '../Position/Gain';

export function PositionFigures({ row, pending }) {
  const { holding, quote, own, shown, gainPct, weight, dayLabel } = row;
  const { money, quantity, unitCost } = useAmounts();
  const amounts = shown ?? own;
  const currency = amounts?.currency;
  const converted = shown && shown.currency !== own.currency;
  return (
    <>
      {amounts && (
        <>
          <Figure label="Value" value={money(amounts.value, currency)} />
          <Figure label="Gain">
            <Gain amount={amounts.gain} pct={gainPct} currency={currency} />
          </Figure>
          <Figure label={dayLabel}>
            <Gain amount={amounts.dayChange} currency={currency} />
          </Figure>
          <Figure label="Cost" value={money(amounts.cost, currency)} />
        </>
      )}
      {weight && !pending && <Figure label="Share of total" value={formatWeight(weight)} />}
      <Figure label="Quantity" value={quantity(holding.quantity)} />
      <Figure
        label="Average cost"
        value={unitCost(holding.avgCost, holding.quoteCurrency ?? quote?.currency)}
      />
      {converted && (
        <>
          <Figure label={`Value in ${own.currency}`} value={money(own.value, own.currency)} />
          <Figure label={`Gain in ${own.currency}`}>
            <Gain amount={own.gain} currency={own.currency} />
          </Figure>
          <ConversionNote currency={currency} />
        </>
      )}
    </>
  );
}
