import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { allowsRadioMode } from '#core/entitlement.js';
import { useNow } from '../../hooks/useNow';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { checkRadioMode } from '../../services/radio/subscription';
import { selectEntitlement } from '../../store/entitlementSlice';
import { locale } from '../../utils/locale';
import { Notice, Row, Section } from '../ui/index.js';

const CHECK_EVERY_MS = 60 * 60_000;

const dayOf = (iso) =>
  new Date(iso).toLocaleDateString(locale, { year: 'numeric', month: 'short', day: 'numeric' });

function statusOf({ radioMode, expiresAt }, active, now) {
  if (active) return expiresAt ? `Active until ${dayOf(expiresAt)}` : 'Active';
  if (Date.parse(expiresAt) <= now) return `Ended ${dayOf(expiresAt)}`;
  return radioMode ? 'Not confirmed' : 'Not subscribed';
}

export function SubscriptionSection() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  // The shared clock ticks seldom, and may be behind a check that was made just now.
  const now = Math.max(useNow(), Date.parse(entitlement.checkedAt) || 0);
  const active = allowsRadioMode(entitlement, now);
  const { restore, outcome, setOutcome } = useRestorePurchase();
  const period = Math.floor(now / CHECK_EVERY_MS);
  useEffect(() => void checkRadioMode(), [period]);

  function openPaywall() {
    setOutcome(null);
    navigation.navigate('Paywall');
  }

  return (
    <Section title="Subscription">
      <Row
        icon="radio-outline"
        label="Radio Mode"
        value={statusOf(entitlement, active, now)}
        onPress={active ? undefined : openPaywall}
      />
      <Row icon="refresh-outline" label="Restore purchase" chevron={false} onPress={restore} />
      {outcome && <Notice {...outcome} />}
    </Section>
  );
}
