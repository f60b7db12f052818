import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Figure } from '../Position/Figure';
import { Gain } from '../Position/Gain';
import { GainFigures } from '../Position/GainFigures';
import { AppText, Icon, Row } from '../ui';
import { AllocationRing } from './AllocationRing';
import { ConversionNote } from './SummaryNotes';

function Performer({ label, holding: { symbol, gainPct } }) {
  return (
    <Figure label={label}>
      <AppText variant="label">
        {symbol} <Gain pct={gainPct} />
      </AppText>
    </Figure>
  );
}

/** What the total is made of, folded away until it is asked for. */
export function Breakdown({ rows, total }) {
  const [open, setOpen] = useState(false);
  const { best, worst, currency, dayCurrencyChange } = total;
  return (
    <View style={styles.breakdown}>
      <Row
        icon="pie-chart-outline"
        label="Gains and allocation"
        aria-expanded={open}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.parts}>
          <View style={styles.figures}>
            <GainFigures figures={total} />
            {total.converted && <ConversionNote {...total} />}
          </View>
          {rows.filter(({ weight }) => weight).length > 1 && <AllocationRing rows={rows} />}
          <View style={styles.figures}>
            {best?.symbol !== worst?.symbol && (
              <>
                <Performer label="Best overall" holding={best} />
                <Performer label="Worst overall" holding={worst} />
              </>
            )}
            {dayCurrencyChange !== null && (
              <Figure label={`${total.dayLabel}’s currency move`}>
                <Gain amount={dayCurrencyChange} currency={currency} />
              </Figure>
            )}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { marginVertical: -space.md },
  parts: { gap: space.lg, paddingBottom: space.md },
  figures: { gap: space.xs },
});
