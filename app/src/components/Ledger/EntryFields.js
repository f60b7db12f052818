import { StyleSheet, View } from 'react-native';
import { latest, localDate } from '#core/ledger/dates.js';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { CostField } from '../Position/CostField';
import { AppText, Field } from '../ui';
import { DateInput } from './DateInput';
import { KINDS } from './kinds';

/** An entry's figures, for a `useAmountForm`, and its date. */
export function EntryFields({ kind, form, priced, date, onDate, autoFocus, onSubmit }) {
  const { fields, unitField } = KINDS[kind];
  const today = localDate(useNow());
  const field = (name, index) => {
    const props = {
      label: fields[name],
      autoFocus: autoFocus && index === 0,
      onSubmitEditing: onSubmit,
    };
    if (name === unitField)
      return <CostField key={name} form={form} name={name} {...priced} {...props} />;
    const unit = ['amount', 'fee'].includes(name) && priced.currency;
    const label = unit ? `${props.label} (${unit})` : props.label;
    const placeholder = name === 'fee' ? 'None' : undefined;
    return <Field key={name} {...form.field(name)} {...props} {...{ label, placeholder }} />;
  };
  return (
    <>
      {Object.keys(fields)
        .filter((name) => name !== 'fee')
        .map(field)}
      <View style={styles.pair}>
        <View style={styles.date}>
          <AppText variant="captionStrong">Date</AppText>
          <DateInput label="Date" value={date} latest={latest([today, date])} onChange={onDate} />
        </View>
        {fields.fee && <View style={styles.fee}>{field('fee')}</View>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  date: { gap: space.xs, alignItems: 'flex-start', maxWidth: '100%' },
  fee: { flexGrow: 1, flexBasis: 90 },
});
