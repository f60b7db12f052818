import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EmptyState, Screen } from '../components/ui';
import { useValuation } from '../hooks/useValuation';
import { selectPortfolio } from '../store/librarySlice';

/** For a screen whose subject has been deleted, perhaps on another device. */
function Gone({ title, message }) {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <EmptyState
        icon="file-tray-outline"
        title="No longer here"
        message={message}
        action={{ label: 'Go to your portfolios', onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}

/** Gives a screen the `portfolio` that its route names, for as long as that exists. */
export function withPortfolio(Guarded) {
  return function PortfolioGuard({ route, navigation }) {
    const portfolio = useSelector((state) => selectPortfolio(state, route.params.portfolioId));
    if (!portfolio) return <Gone title="Portfolio" message="This portfolio has been deleted." />;
    return (
      <Guarded key={portfolio.id} portfolio={portfolio} route={route} navigation={navigation} />
    );
  };
}

/** The same for a holding: gives a screen its valued `row`, and the portfolio's `valuation`. */
export const withHolding = (Guarded) =>
  withPortfolio(function HoldingGuard({ portfolio, ...screen }) {
    const valuation = useValuation(portfolio.id);
    const row = valuation.rows.find(({ holding }) => holding.id === screen.route.params.holdingId);
    if (!row) return <Gone title={portfolio.name} message="This item has been removed." />;
    return <Guarded row={row} valuation={valuation} {...screen} />;
  });
