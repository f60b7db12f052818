import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { allowsRadioMode } from '#core/entitlement.js';
import { useNow } from '../../hooks/useNow';
import { useRestorePurchase } from '../../hooks/useRestorePurchase';
import { selectEntitlement } from '../../store/entitlementSlice';
import { locale } from '../../utils/locale';
import { Notice, Row, Section } from '../ui/index.js';

const dayOf = (iso) =>
  new Date(iso).toLocaleDateString(locale, { year: 'numeric', month: 'short', day: 'numeric' });

function statusOf({ expiresAt }, active, now) {
  if (active) return expiresAt ? `Active until ${dayOf(expiresAt)}` : 'Active';
  return Date.parse(expiresAt) <= now ? `Ended ${dayOf(expiresAt)}` : 'Not subscribed';
}

export function SubscriptionSection() {
  const navigation = useNavigation();
  const entitlement = useSelector(selectEntitlement);
  // The shared clock ticks seldom, and may be behind a check that was made just now.
  const now = Math.max(useNow(), Date.parse(entitlement.checkedAt) || 0);
  const active = allowsRadioMode(entitlement, now);
  const { restore, outcome } = useRestorePurchase();
  return (
    <Section title="Subscription">
      <Row
        icon="radio-outline"
        label="Radio Mode"
        value={statusOf(entitlement, active, now)}
        onPress={active ? undefined : () => navigation.navigate('Paywall')}
      />
      <Row icon="refresh-outline" label="Restore purchase" chevron={false} onPress={restore} />
      {outcome && <Notice {...outcome} />}
    </Section>
  );
}
