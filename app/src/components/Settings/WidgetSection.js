import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { hasWidgets } from '../../services/widgets/homeScreen';
import { selectWidgetPortfolio } from '../../services/widgets/widgets.js';
import { setDevice } from '../../store/deviceSlice.js';
import { selectPortfolios } from '../../store/librarySlice.js';
import { ChoiceRow, Dialog, Row, Section } from '../ui/index.js';

export function WidgetSection() {
  const dispatch = useDispatch();
  const portfolios = useSelector(selectPortfolios);
  const shown = useSelector(selectWidgetPortfolio);
  const [choosing, setChoosing] = useState(false);
  if (!hasWidgets) return null;
  const close = () => setChoosing(false);
  return (
    <Section
      title="Widgets"
      note="Touch and hold your home screen to add one. It shows prices, never what you hold."
    >
      <Row
        icon="grid-outline"
        label="Portfolio shown"
        value={shown?.name ?? 'None yet'}
        onPress={shown && (() => setChoosing(true))}
      />
      <Dialog
        visible={choosing}
        title="Portfolio shown"
        actions={[{ label: 'Done', onPress: close }]}
        onClose={close}
      >
        <View role="radiogroup">
          {portfolios.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              label={name}
              chosen={id === shown.id}
              onPress={() => dispatch(setDevice({ widgetPortfolioId: id }))}
            />
          ))}
        </View>
      </Dialog>
    </Section>
  );
}
