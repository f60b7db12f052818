import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAmountForm } from '../../hooks/useAmountForm';
import { useQuotes } from '../../hooks/useQuotes';
import { addHolding } from '../../services/library/edits';
import { attempt } from '../../utils/attempt';
import { nameOf } from '../../utils/words';
import { discardQuestion, useCheckedSave } from '../Position/questions';
import { PositionFields } from '../Position/PositionFields';
import { QuoteRow, SampleBadge } from '../Quote';
import { AppText, Button, Dialog, Notice, Screen, Section } from '../ui';

/** The second step of adding an item. Going back from it returns to the search. */
export function NewPosition({ portfolioId, item, onCancel }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const show = useSnackbar();
  const { quotes, loading } = useQuotes(useMemo(() => [item], [item]));
  const [quote] = quotes;
  const form = useAmountForm({ quantity: null, avgCost: null });
  const [refusal, setRefusal] = useState();
  const [asking, setAsking] = useState(false);
  const saved = useRef(false);

  usePreventRemove(true, ({ data }) => {
    const steppingBack = ['GO_BACK', 'POP'].includes(data.action.type);
    if (saved.current || (!steppingBack && !form.dirty)) navigation.dispatch(data.action);
    else if (form.dirty) setAsking(true);
    else onCancel();
  });

  const save = () => {
    if (saved.current) return;

    const displayName = nameOf(item, quote);
    const holding = { ...item, displayName, quoteCurrency: quote?.currency, ...form.values };
    const { error } = attempt(() => dispatch(addHolding(portfolioId, holding)));
    if (error) return setRefusal(error);
    saved.current = true;
    show({ message: `Added ${item.symbol}` });
    navigation.goBack();
  };
  const { submit, question } = useCheckedSave({ form, costField: 'avgCost', quote, save });

  return (
    <Screen
      title={`Add ${item.symbol}`}
      onBack={navigation.goBack}
      footer={<Button block label="Save" onPress={submit} />}
    >
      <SampleBadge quotes={quotes} />
      <QuoteRow item={item} quote={quote} loading={loading} />
      {refusal && <Notice tone="error" message={refusal} />}
      {item.type === 'index' ? (
        <Notice message="An index is in points, so it has no position. To track a fund that follows it, add the fund as a stock." />
      ) : (
        <Section bare title="Your position">
          <AppText color="muted">Optional. Leave it blank to follow the price only.</AppText>
          <PositionFields form={form} item={item} quote={quote} onSubmit={submit} />
        </Section>
      )}
      <Dialog visible={asking} {...discardQuestion(() => setAsking(false), onCancel)} />
      {question && <Dialog visible {...question} />}
    </Screen>
  );
}
