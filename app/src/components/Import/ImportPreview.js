import { View } from 'react-native';
import { useAmounts } from '../../hooks/useAmounts';
import { countOf } from '../../utils/words';
import { AppText, Row, Section, SwitchRow } from '../ui';

const MOST_SKIPPED = 200;
const EXCERPT_LENGTH = 90;

function HoldingLine({ row }) {
  const { quantity, unitCost } = useAmounts({ reveal: true });
  const describe = (position) => {
    if (!position.quantity) return 'no position';
    const cost = position.avgCost && ` at ${unitCost(position.avgCost, row.quoteCurrency)}`;
    return quantity(position.quantity) + (cost ?? ', no cost');
  };
  return (
    <View>
      <Row
        label={row.symbol}
        value={describe(row)}
        detail={row.before ? `Now ${describe(row.before)}` : row.displayName}
      />
      {row.notice && (
        <AppText variant="caption" color="warning">
          {row.notice}
        </AppText>
      )}
    </View>
  );
}

export function ImportPreview({ plan: { added, changed, skipped }, replacing, onReplacing }) {
  const unlisted = skipped.length - MOST_SKIPPED;
  const lines = (rows) => rows.map((row) => <HoldingLine key={row.line} row={row} />);
  return (
    <>
      {added.length > 0 && (
        <Section title={`${countOf(added.length, 'item')} to add`}>{lines(added)}</Section>
      )}
      {changed.length > 0 && (
        <Section title={`${changed.length} already here`}>
          <SwitchRow label="Use the file’s positions" value={replacing} onChange={onReplacing} />
          {lines(changed)}
        </Section>
      )}
      {skipped.length > 0 && (
        <Section
          title={`${countOf(skipped.length, 'row')} not used`}
          note={unlisted > 0 && `And ${unlisted} more.`}
        >
          {skipped.slice(0, MOST_SKIPPED).map(({ line, text, reason }) => (
            <Row
              key={line}
              label={`Line ${line}: ${reason}`}
              detail={text.slice(0, EXCERPT_LENGTH)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
