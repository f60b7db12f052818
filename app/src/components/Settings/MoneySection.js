import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DISPLAY_CURRENCIES } from '#core/money/currencies.js';
import { selectDevice, setDevice } from '../../store/deviceSlice';
import { setPreferences } from '../../services/library/edits';
import { selectPreferences } from '../../store/librarySlice';
import { SpeakGainsChoices } from '../Position/SpeakGains';
import { ChoiceRow, Dialog, Row, Section, SwitchRow } from '../ui';

function CurrencyRow() {
  const dispatch = useDispatch();
  const { currency } = useSelector(selectPreferences);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const choose = (code) => {
    dispatch(setPreferences({ currency: code }));
    close();
  };
  return (
    <>
      <Row
        icon="cash-outline"
        label="Display currency"
        value={currency}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={open}
        title="Display currency"
        message="Values and totals convert to it. Prices stay in their own currency."
        onClose={close}
        actions={[{ label: 'Close', variant: 'secondary', onPress: close }]}
      >
        <View role="radiogroup" aria-label="Display currency">
          {DISPLAY_CURRENCIES.map(({ code, name }) => (
            <ChoiceRow
              key={code}
              label={name}
              value={code}
              chosen={code === currency}
              onPress={() => choose(code)}
            />
          ))}
        </View>
      </Dialog>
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
