import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { instrumentKey } from '#core/instruments.js';
import { SHARE_GONE } from '#core/share/snapshot.js';
import { QuoteRow, SampleBadge } from '../components/Quote/index.js';
import { OpenInApp } from '../components/Share/OpenInApp';
import { AppText, Button, EmptyState, Notice, Screen } from '../components/ui/index.js';
import { useOnline } from '../hooks/useOnline.js';
import { useQuotes } from '../hooks/useQuotes.js';
import { useShare } from '../hooks/useShare.js';
import { useTask } from '../hooks/useTask.js';
import { createPortfolio } from '../services/library/edits';
import { listenToShared } from '../services/playback/commands.js';
import { selectDevice } from '../store/deviceSlice.js';
import { selectPortfolios } from '../store/librarySlice.js';
import { colors, space } from '../theme/index.js';

const TITLE = 'Shared portfolio';

function Shared({ share, navigation }) {
  const { code, name, items } = share;
  const dispatch = useDispatch();
  const online = useOnline();
  const { onboarded } = useSelector(selectDevice);
  const saved = useSelector(selectPortfolios).find(({ sharedFromCode }) => sharedFromCode === code);
  const { quotes, loading } = useQuotes(items);
  const { run, error } = useTask();
  const quoteOf = (item) => quotes.find((quote) => instrumentKey(quote) === instrumentKey(item));

  const open = (portfolioId) => navigation.replace('Portfolio', { portfolioId });

  function save() {
    const held = items.map((item) => ({ ...item, quoteCurrency: quoteOf(item)?.currency }));
    const portfolioId = dispatch(createPortfolio({ name, sharedFromCode: code, items: held }));
    if (onboarded) open(portfolioId);
  }

  const onceSaved = onboarded
    ? { label: 'Open my copy', onPress: () => open(saved.id) }
    : { label: 'Set up the app', onPress: () => navigation.popToTop() };
  const next = saved ? onceSaved : { label: 'Save as my portfolio', onPress: () => run(save) };

  const footer = (
    <>
      {error && <Notice tone="error" message={error} />}
      {saved && <Notice tone="success" message={`Saved in your portfolios as "${saved.name}".`} />}
      <Button
        block
        icon="play"
        label="Listen"
        disabled={!online}
        onPress={() => listenToShared(share)}
      />
      <Button block variant="tonal" {...next} />
    </>
  );
  return (
    <Screen title={TITLE} onBack={navigation.goBack} footer={footer}>
      <View>
        <AppText role="heading" aria-level={2} variant="title">
          {name}
        </AppText>
        <AppText color="muted">Symbols only. Positions are never shared.</AppText>
      </View>
      <SampleBadge quotes={quotes} />
      <View style={styles.list}>
        {items.map((item) => (
          <QuoteRow key={instrumentKey(item)} item={item} quote={quoteOf(item)} loading={loading} />
        ))}
      </View>
      <OpenInApp code={code} />
    </Screen>
  );
}

export default function SharedPortfolioScreen({ route, navigation }) {
  const { data: share, error, isFetching, refetch } = useShare(route.params.code);
  if (share) return <Shared share={share} navigation={navigation} />;
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      {isFetching && <ActivityIndicator aria-label="Loading" color={colors.brand} />}
      {!isFetching && share === null && (
        <EmptyState
          icon="unlink-outline"
          title={SHARE_GONE}
          message="Check the code, or ask for a new link."
        />
      )}
      {!isFetching && error && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Could not open it"
          message={error.message}
          action={{ label: 'Try again', onPress: () => refetch() }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
