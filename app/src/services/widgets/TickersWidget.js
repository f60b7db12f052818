import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { WIDGET_ROWS } from '#core/widget/snapshot.js';
import { colors, radius, space } from '../../theme/index.js';

// A widget cannot grow with the system's text size, and a figure cut short would be a wrong one.
const Words = (text) => (
  <TextWidget allowFontScaling={false} maxLines={1} truncate="END" {...text} />
);

function Ticker({ symbol, price, change, tone }) {
  return (
    <FlexWidget style={styles.wide}>
      <FlexWidget style={styles.line}>
        <FlexWidget style={styles.share}>
          <Words text={symbol} style={styles.symbol} />
        </FlexWidget>
        <Words text={change} style={{ ...styles.symbol, color: colors[tone] }} />
      </FlexWidget>
      <Words text={price} style={styles.quiet} />
    </FlexWidget>
  );
}

/** The Android widget. It is drawn outside React, so it takes no hooks and no StyleSheet. */
export function TickersWidget({ snapshot, size }) {
  const { rows, caption } = snapshot[size];
  const columns = [rows.slice(0, WIDGET_ROWS.small), rows.slice(WIDGET_ROWS.small)];
  const spoken = rows.map(({ symbol, price, change }) => `${symbol} ${price} ${change}`);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.url }}
      accessibilityLabel={[snapshot.title, ...spoken, caption].join('. ')}
      style={styles.card}
    >
      <Words text={snapshot.title} style={styles.title} />
      <FlexWidget style={styles.line}>
        {columns.slice(0, size === 'small' ? 1 : 2).map((tickers, column) => (
          <FlexWidget key={column} style={{ ...styles.share, marginLeft: column * space.lg }}>
            {tickers.map((ticker, index) => (
              <Ticker key={index} {...ticker} />
            ))}
          </FlexWidget>
        ))}
      </FlexWidget>
      <Words text={caption} maxLines={2} style={styles.quiet} />
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  wide: { width: 'match_parent' },
  line: { width: 'match_parent', flexDirection: 'row' },
  share: { flex: 1, width: 0 },
  title: { fontSize: 14, fontWeight: 'bold', color: colors.brand },
  symbol: { fontSize: 12, fontWeight: 'bold', color: colors.text },
  quiet: { fontSize: 11, color: colors.muted },
};
