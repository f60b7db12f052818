import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { FollowArt } from '../components/Art/FollowArt';
import { ConflictNotice } from '../components/Ledger/ConflictNotice';
import { NameDialog } from '../components/Portfolios/NameDialog';
import { PortfolioTile } from '../components/Portfolios/PortfolioTile';
import { RadioBanner } from '../components/Portfolios/RadioBanner';
import { ReorderList } from '../components/Portfolios/ReorderList';
import { MarketNotices } from '../components/Quote';
import { EnterShareCode } from '../components/Share/EnterShareCode';
import { SyncNotices } from '../components/Sync/SyncNotices';
import { Button, EmptyState, IconButton, Screen } from '../components/ui';
import { UpdateNotice } from '../components/WebApp/UpdateNotice';
import { useMarket } from '../hooks/useMarket';
import { useTypeCorrection } from '../hooks/useTypeCorrection';
import { createPortfolio } from '../services/library/edits';
import { selectEveryHolding, selectPortfolios } from '../store/librarySlice';

export default function PortfoliosScreen({ navigation }) {
  const dispatch = useDispatch();
  const portfolios = useSelector(selectPortfolios);
  const holdings = useSelector(selectEveryHolding);
  const { market, loading, ...status } = useMarket(holdings);
  // This screen stays mounted under all the others.
  useTypeCorrection(holdings, market, loading);
  const [mode, setMode] = useState('list');

  if (mode === 'reorder') {
    return (
      <Screen title="Portfolios" actions={<Button label="Done" onPress={() => setMode('list')} />}>
        <ReorderList portfolios={portfolios} />
      </Screen>
    );
  }

  const create = () => setMode('create');
  return (
    <Screen
      title="Portfolios"
      refreshControl={<RefreshControl refreshing={status.refreshing} onRefresh={status.refresh} />}
      actions={
        <>
          {portfolios.length > 1 && (
            <IconButton
              icon="swap-vertical"
              label="Reorder portfolios"
              onPress={() => setMode('reorder')}
            />
          )}
          <IconButton filled icon="add" label="New portfolio" onPress={create} />
        </>
      }
    >
      <SyncNotices />
      <UpdateNotice />
      {portfolios.length === 0 ? (
        <EmptyState
          art={<FollowArt width={240} />}
          title="No portfolios yet"
          message="Add what you follow, and your cohosts will turn it into a podcast."
          action={{ label: 'Create your first portfolio', icon: 'add', onPress: create }}
        >
          <EnterShareCode />
        </EmptyState>
      ) : (
        <>
          <RadioBanner onPress={() => navigation.navigate('Radio')} />
          <MarketNotices quotes={market.quotes} {...status} />
          <ConflictNotice />
          {portfolios.map((portfolio) => (
            <PortfolioTile
              key={portfolio.id}
              portfolio={portfolio}
              market={market}
              loading={loading}
              onOpen={() => navigation.navigate('Portfolio', { portfolioId: portfolio.id })}
            />
          ))}
          <EnterShareCode />
        </>
      )}
      {mode === 'create' && (
        <NameDialog
          title="New portfolio"
          saveLabel="Create"
          onSave={(name) => dispatch(createPortfolio({ name }))}
          onClose={() => setMode('list')}
        />
      )}
    </Screen>
  );
}
