import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { selectDevice, setDevice } from '../../store/deviceSlice';
import { setPreferences } from '../../services/library/edits';
import { selectPreferences } from '../../store/librarySlice';
import { SpeakGainsChoices } from '../Position/SpeakGains';
import { ChoiceDialog, Row, Section, SwitchRow } from '../ui';

const CURRENCIES = DISPLAY_CURRENCIES.map(({ code, name }) => ({
  id: code,
  label: name,
  value: code,
}));

function CurrencyRow() {
  const dispatch = useDispatch();
  const { currency } = useSelector(selectPreferences);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="cash-outline"
        label="Display currency"
        value={currency}
        onPress={() => setOpen(true)}
      />
      <ChoiceDialog
        visible={open}
        title="Display currency"
        message="Values and totals convert to it. Prices stay in their own currency."
        options={CURRENCIES}
        chosen={currency}
        onChoose={(code) => dispatch(setPreferences({ currency: code }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function MoneySection() {
  const dispatch = useDispatch();
  const { hideAmounts } = useSelector(selectDevice);
  return (
    <>
      <Section title="Money">
        <CurrencyRow />
        <SwitchRow
          icon="eye-off-outline"
          label="Hide amounts"
          detail="Prices and percentages still show."
          value={hideAmounts}
          onChange={(value) => dispatch(setDevice({ hideAmounts: value }))}
        />
      </Section>
      <Section title="Speak my gains">
        <SpeakGainsChoices />
      </Section>
    </>
  );
}
