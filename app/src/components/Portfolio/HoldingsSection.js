import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sortedBy } from '#core/sorting.js';
import { selectDevice, setDevice } from '../../store/deviceSlice';
import { locale } from '../../utils/locale';
import { nameOf } from '../../utils/words';
import { Button, ChoiceDialog, IconButton, Section } from '../ui';
import { HoldingList } from './HoldingList';

/** Rows without the figure go last, in the order added. */
const highestFirst = (figureOf) => (rows) =>
  sortedBy(rows, (row) => (figureOf(row) == null ? Number.MAX_VALUE : -figureOf(row)));

function byName(rows) {
  const { compare } = new Intl.Collator(locale);
  return [...rows].sort((a, b) => compare(nameOf(a.holding, a.quote), nameOf(b.holding, b.quote)));
}

const ORDERS = {
  added: { label: 'As added', sort: (rows) => rows },
  value: { label: 'Largest value', sort: highestFirst(({ shown }) => shown?.value) },
  day: { label: 'Best day', sort: highestFirst(({ changePct }) => changePct) },
  gain: { label: 'Best gain', sort: highestFirst(({ gainPct }) => gainPct) },
  name: { label: 'Name', sort: byName },
};
const OPTIONS = Object.entries(ORDERS).map(([id, { label }]) => ({ id, label }));

/** `addItem` is Button props. */
export function HoldingsSection({ rows, addItem, ...list }) {
  const dispatch = useDispatch();
  const order = useSelector((state) => selectDevice(state).holdingOrder);
  const [sorting, setSorting] = useState(false);
  const { sort } = ORDERS[order] ?? ORDERS.added;
  return (
    <Section
      bare
      title="Holdings"
      note={
        rows.some(({ history }) => history?.closes.length > 0) &&
        'The small charts show the past month.'
      }
      action={
        <>
          {rows.length > 1 && (
            <IconButton
              icon="swap-vertical"
              label="Sort holdings"
              onPress={() => setSorting(true)}
            />
          )}
          <Button variant="tonal" {...addItem} />
        </>
      }
    >
      <HoldingList rows={sort(rows)} {...list} />
      <ChoiceDialog
        visible={sorting}
        title="Sort holdings"
        options={OPTIONS}
        chosen={order}
        onChoose={(holdingOrder) => dispatch(setDevice({ holdingOrder }))}
        onClose={() => setSorting(false)}
      />
    </Section>
  );
}
