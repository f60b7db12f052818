import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAmounts } from '../../hooks/useAmounts';
import { useValued } from '../../hooks/useValued';
import { selectLastBriefingAt } from '../../store/briefingsSlice';
import { selectHoldings } from '../../store/librarySlice';
import { colors, radius, space, TARGET } from '../../theme';
import { countOf, describeMoment } from '../../utils/words';
import { PlayPortfolioButton } from '../Player/PlayPortfolioButton';
import { Breadth } from '../Portfolio/Breadth';
import { BigFigure } from '../Position/BigFigure';
import { Gain } from '../Position/Gain';
import { StaleClock } from '../Quote';
import { AppText, Icon, Touchable } from '../ui';
import { PortfolioMenu } from './PortfolioMenu';

function Day({ rows, total }) {
  const { money } = useAmounts();
  if (!rows.some(({ quote }) => quote)) return null;
  const valued = total.value != null;
  return (
    <View style={styles.day}>
      {valued && <BigFigure largest="heading">{money(total.value, total.currency)}</BigFigure>}
      <View style={styles.line}>
        {rows.some(({ stale, oldRate }) => stale || oldRate) && <StaleClock />}
        <AppText variant="caption" color="muted">
          {total.dayLabel}
        </AppText>
        {valued ? (
          <Gain amount={total.dayChange} pct={total.dayPct} digits={2} currency={total.currency} />
        ) : (
          <Breadth total={total} />
        )}
      </View>
    </View>
  );
}

export function PortfolioTile({ portfolio, market, loading, onOpen }) {
  const briefedAt = useSelector((state) => selectLastBriefingAt(state, portfolio.id));
  const holdings = useSelector((state) => selectHoldings(state, portfolio.id));
  const { rows, total, pending } = useValued(holdings, market, loading);
  const leftOut = pending ? 0 : total.leftOut.length;
  return (
    <View style={styles.tile}>
      <Touchable onPress={onOpen} style={styles.body}>
        <View style={styles.names}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {portfolio.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {countOf(rows.length, 'item')}
            {leftOut > 0 && ` · ${leftOut} left out of the total`}
          </AppText>
        </View>
        {pending ? (
          <AppText color="muted">Loading prices…</AppText>
        ) : (
          <Day rows={rows} total={total} />
        )}
        <View style={styles.briefed}>
          <Icon name="headset-outline" size={16} color="muted" />
          <AppText variant="caption" color="muted" style={styles.shrink}>
            {briefedAt
              ? `Last briefing ${describeMoment(briefedAt, market.now)}`
              : 'No briefing yet'}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.play}>
        <PlayPortfolioButton portfolio={portfolio} />
      </View>
      <View style={styles.options}>
        <PortfolioMenu portfolio={portfolio} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, borderColor: colors.hairline, borderRadius: radius.card },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  names: { marginRight: TARGET - space.md },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  briefed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 58,
    paddingTop: space.sm,
    paddingRight: 56,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  shrink: { flexShrink: 1 },
  play: { position: 'absolute', right: space.md, bottom: space.sm },
  options: { position: 'absolute', top: space.xs, right: 0 },
});
