import { useCallback, useState } from 'react';
import { RefreshControl } from 'react-native';
import { themeName } from '#core/themes.js';
import { ConflictNotice } from '../components/Ledger/ConflictNotice';
import { PositionQuestion } from '../components/Ledger/PositionQuestion';
import { BriefingActions } from '../components/Player/BriefingActions';
import { CostMethodDialog, costMethodName } from '../components/Portfolio/CostMethodDialog';
import { HoldingsSection } from '../components/Portfolio/HoldingsSection';
import { SummaryCard } from '../components/Portfolio/SummaryCard';
import { PortfolioMenu } from '../components/Portfolios/PortfolioMenu';
import { SpeakGainsQuestion } from '../components/Position/SpeakGains';
import { MarketNotices } from '../components/Quote';
import { ShareButton } from '../components/Share/ShareButton';
import { Button, EmptyState, Screen } from '../components/ui';
import { useSnackbar } from '../context/SnackbarContext';
import { withPortfolio } from '../guards/PortfolioGuard';
import { useValuation } from '../hooks/useValuation';
import { exportHoldings } from '../services/holdings/exportHoldings';

function PortfolioDetailScreen({ portfolio, navigation }) {
  const portfolioId = portfolio.id;
  const valuation = useValuation(portfolioId);
  const { holdings, rows, market, status } = valuation;
  const [choosingMethod, setChoosingMethod] = useState(false);
  const show = useSnackbar();

  const open = (screen, params) => navigation.navigate(screen, { portfolioId, ...params });
  const openHolding = useCallback(
    ({ id }) => navigation.navigate('Holding', { portfolioId, holdingId: id }),
    [navigation, portfolioId],
  );
  const addItem = { label: 'Add item', icon: 'add', onPress: () => open('AddItem') };
  const importFile = {
    label: 'Import from CSV',
    icon: 'download-outline',
    onPress: () => open('Import'),
  };
  const exportFile = () =>
    exportHoldings(portfolio, holdings).catch(() =>
      show({ message: 'The file could not be exported.' }),
    );
  const filled = rows.length > 0;
  const menu = [
    {
      icon: 'musical-notes-outline',
      label: 'Theme music',
      value: portfolio.themeTrackId ? themeName(portfolio.themeTrackId) : 'Usual theme',
      onPress: () => open('Theme'),
    },
    {
      icon: 'calculator-outline',
      label: 'Cost method',
      value: costMethodName(portfolio.costMethod),
      onPress: () => setChoosingMethod(true),
    },
    filled && { icon: 'refresh', label: 'Refresh prices', onPress: status.refresh },
    importFile,
    filled && { icon: 'document-text-outline', label: 'Export as CSV', onPress: exportFile },
  ];

  return (
    <Screen
      title={portfolio.name}
      onBack={navigation.goBack}
      refreshControl={<RefreshControl refreshing={status.refreshing} onRefresh={status.refresh} />}
      footer={<BriefingActions portfolioId={portfolioId} />}
      actions={
        <>
          <ShareButton portfolioId={portfolioId} />
          <PortfolioMenu portfolio={portfolio} items={menu} onDeleted={navigation.goBack} />
        </>
      }
    >
      {filled ? (
        <>
          <MarketNotices {...status} quotes={market.quotes} />
          <ConflictNotice portfolioId={portfolioId} />
          <PositionQuestion rows={rows} />
          <SpeakGainsQuestion holdings={holdings} />
          <SummaryCard valuation={valuation} />
          <HoldingsSection
            rows={rows}
            addItem={addItem}
            loading={status.loading}
            totalPending={valuation.pending}
            onOpen={openHolding}
          />
        </>
      ) : (
        <EmptyState
          icon="trending-up"
          title="Nothing here yet"
          message="Add a stock, a coin, a currency pair or an index. Positions are optional."
          action={addItem}
        >
          <Button variant="secondary" {...importFile} />
        </EmptyState>
      )}
      <CostMethodDialog
        visible={choosingMethod}
        portfolio={portfolio}
        onClose={() => setChoosingMethod(false)}
      />
    </Screen>
  );
}

export default withPortfolio(PortfolioDetailScreen);
