import { RefreshControl } from 'react-native';
import { Fundamentals } from '../components/Holding/Fundamentals';
import { Headlines } from '../components/Holding/Headlines';
import { PositionSection } from '../components/Holding/PositionSection';
import { PriceHeader } from '../components/Holding/PriceHeader';
import { SpeakGainsQuestion } from '../components/Position/SpeakGains';
import { MarketNotices } from '../components/Quote';
import { IconButton, Screen } from '../components/ui';
import { Gone, withPortfolio } from '../guards/PortfolioGuard';
import { useRemoveHolding } from '../hooks/useRemoveHolding';
import { useValuation } from '../hooks/useValuation';

function HoldingScreen({ portfolio, route, navigation }) {
  const { rows, loading, pending, ...status } = useValuation(portfolio.id);
  const removeHolding = useRemoveHolding();
  const row = rows.find(({ holding }) => holding.id === route.params.holdingId);
  if (!row) return <Gone title={portfolio.name} message="This item has been removed." />;

  const { holding, quote } = row;
  const remove = () => {
    navigation.goBack();
    removeHolding(holding);
  };
  return (
    <Screen
      title={holding.symbol}
      onBack={navigation.goBack}
      refreshControl={<RefreshControl refreshing={status.refreshing} onRefresh={status.refresh} />}
      actions={
        <IconButton icon="trash-outline" label={`Remove ${holding.symbol}`} onPress={remove} />
      }
    >
      <MarketNotices {...status} quotes={[quote]} />
      <PriceHeader row={row} loading={loading} />
      <SpeakGainsQuestion holdings={[holding]} />
      <PositionSection row={row} pending={pending} />
      {quote && <Fundamentals quote={quote} />}
      <Headlines item={holding} />
    </Screen>
  );
}

export default withPortfolio(HoldingScreen);
