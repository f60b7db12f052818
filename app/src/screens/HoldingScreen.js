import { RefreshControl } from 'react-native';
import { PriceChart } from '../components/Chart/PriceChart';
import { SayAsSection } from '../components/Cohosts/SayAsSection';
import { Fundamentals } from '../components/Holding/Fundamentals';
import { Headlines } from '../components/Holding/Headlines';
import { PositionSection } from '../components/Holding/PositionSection';
import { PriceHeader } from '../components/Holding/PriceHeader';
import { ConflictNotice } from '../components/Ledger/ConflictNotice';
import { Dividends } from '../components/Ledger/Dividends';
import { EntriesSection } from '../components/Ledger/EntriesSection';
import { PositionQuestion } from '../components/Ledger/PositionQuestion';
import { SpeakGainsQuestion } from '../components/Position/SpeakGains';
import { MarketNotices } from '../components/Quote';
import { IconButton, Screen } from '../components/ui';
import { withHolding } from '../guards/PortfolioGuard';
import { useRemoveHolding } from '../hooks/useRemoveHolding';

function HoldingScreen({ row, valuation: { status, market, from, pending }, route, navigation }) {
  const { holding, quote, history } = row;
  const removeHolding = useRemoveHolding();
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
      <PriceHeader row={row} loading={status.loading} />
      <ConflictNotice holdingId={holding.id} />
      <PositionQuestion rows={[row]} />
      {quote && history?.closes.length > 0 && <PriceChart row={row} from={from} now={market.now} />}
      <PositionSection row={row} totalPending={pending} />
      <SpeakGainsQuestion holdings={[holding]} />
      <Dividends row={row} />
      <EntriesSection row={row} onShowAll={() => navigation.navigate('Entries', route.params)} />
      {quote && <Fundamentals quote={quote} />}
      <Headlines item={holding} />
      <SayAsSection holding={holding} />
    </Screen>
  );
}

export default withHolding(HoldingScreen);
