import { useState } from 'react';
import { useStore } from 'react-redux';
import { NewPosition } from '../components/AddItem/NewPosition';
import { SymbolSearch } from '../components/AddItem/SymbolSearch';
import { Screen } from '../components/ui';
import { withPortfolio } from '../guards/PortfolioGuard';
import { assertCanAdd } from '../store/librarySlice';
import { attempt } from '../utils/attempt';

function AddItemScreen({ portfolio, navigation }) {
  const store = useStore();
  const [query, setQuery] = useState({ type: 'stock', text: '' });
  const [refusal, setRefusal] = useState();
  const [picked, setPicked] = useState(null);

  if (picked) {
    return (
      <NewPosition portfolioId={portfolio.id} item={picked} onCancel={() => setPicked(null)} />
    );
  }

  const change = (next) => {
    setQuery(next);
    setRefusal(undefined);
  };
  const pick = (item) => {
    const { error } = attempt(() => assertCanAdd(store.getState(), portfolio.id, item));
    setRefusal(error && { symbol: item.symbol, message: error });
    if (!error) setPicked(item);
  };
  return (
    <Screen title="Add item" onBack={navigation.goBack}>
      <SymbolSearch query={query} onChange={change} refusal={refusal} onPick={pick} />
    </Screen>
  );
}

export default withPortfolio(AddItemScreen);
