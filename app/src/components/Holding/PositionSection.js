import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAmounts } from '../../hooks/useAmounts';
import { setPosition } from '../../services/library/edits';
import { colors, space } from '../../theme';
import { attempt } from '../../utils/attempt';
import { EditDialog } from '../Position/EditDialog';
import { TradeDialog, TRADES } from '../Position/TradeDialog';
import { AppText, Button, Notice, Row, Section } from '../ui';
import { PositionFigures } from './PositionFigures';

const tradesFor = ({ holding, leftOut }) => {
  if (!holding.quantity || ['index', 'currency-changed'].includes(leftOut?.code)) return [];
  return holding.type === 'stock' ? ['purchase', 'sale', 'split'] : ['purchase', 'sale'];
};

export function PositionSection({ row, pending }) {
  const { holding, quote, leftOut } = row;
  const dispatch = useDispatch();
  const show = useSnackbar();
  const twinNotice = useAmounts().twinNotice(holding);
  const [open, setOpen] = useState(null);
  const held = Boolean(holding.quantity ?? holding.avgCost);
  if (!held && holding.type === 'index') return null;

  const write = (position, done) => {
    const { error } = attempt(() => dispatch(setPosition(holding.id, position)));
    show(error ? { message: error } : done);
  };
  const save = (position, message = 'Position saved') => {
    const { quantity, avgCost, quoteCurrency } = holding;
    const undo = () => write({ quantity, avgCost, quoteCurrency }, null);
    write(
      { ...position, quoteCurrency: quote?.currency ?? quoteCurrency },
      { message, action: { label: 'Undo', onPress: undo } },
    );
    setOpen(null);
  };
  const dialog = { row, onSave: save, onClose: () => setOpen(null) };
  const edit = held ? { label: 'Edit position' } : { label: 'Add position', icon: 'add' };

  return (
    <Section
      title="Your position"
      action={<Button variant="tonal" {...edit} onPress={() => setOpen('edit')} />}
    >
      {twinNotice && <Notice tone="warning" message={twinNotice} />}
      {leftOut && !pending && (
        <Notice tone="warning" message={`Left out of the total. ${leftOut.message}.`} />
      )}
      {held ? (
        <>
          <PositionFigures row={row} pending={pending} />
          <View style={styles.actions}>
            {tradesFor(row).map((kind) => (
              <Row
                key={kind}
                icon={TRADES[kind].icon}
                label={TRADES[kind].title}
                onPress={() => setOpen(kind)}
              />
            ))}
            <Row
              icon="close-circle-outline"
              label="Clear position"
              chevron={false}
              onPress={() => save({ quantity: null, avgCost: null }, 'Position cleared')}
            />
          </View>
        </>
      ) : (
        <AppText color="muted">
          You follow the price only. Add a quantity and a cost to see your gain.
        </AppText>
      )}
      {open === 'edit' && <EditDialog {...dialog} />}
      {TRADES[open] && <TradeDialog kind={open} {...dialog} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: space.xs, borderTopWidth: 1, borderTopColor: colors.hairline },
});
