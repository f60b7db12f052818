import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SANDBOX_DAYS } from '#core/entitlement.js';
import { CohostPair } from '../components/Cohosts/CohostPair';
import { GhostButton } from '../components/Player/GhostButton';
import { Interlude } from '../components/Player/Interlude';
import { NightScreen } from '../components/Player/NightScreen';
import { AppText, Button, Icon, Notice } from '../components/ui/index.js';
import { useRestorePurchase } from '../hooks/useRestorePurchase';
import { buyRadioMode } from '../services/radio/subscription';
import { space } from '../theme/index.js';

const BENEFITS = [
  ['albums-outline', 'Every portfolio, back to back'],
  ['time-outline', 'Each made just before its turn'],
  ['car-outline', 'Plays on with the screen locked'],
];

export default function PaywallScreen({ navigation, route }) {
  const { thenRadio, lockedAt } = route.params ?? {};
  const ranOut = lockedAt !== undefined;
  const { restore, outcome, setOutcome } = useRestorePurchase();
  const [buying, setBuying] = useState(false);

  function goOn(entitled) {
    if (!entitled) return;
    if (thenRadio) navigation.replace('Radio', { lockedAt });
    else navigation.goBack();
  }

  async function buy() {
    setOutcome(null);
    setBuying(true);
    const entitled = await buyRadioMode().catch(() => false);
    setBuying(false);
    if (entitled) goOn(true);
    else setOutcome({ tone: 'error', message: "The purchase didn't go through. Try again." });
  }

  return (
    <NightScreen title="Radio Mode" closeIcon="close" onClose={() => navigation.goBack()}>
      <Interlude
        art={<CohostPair size={88} />}
        title={ranOut ? 'Your subscription has ended' : 'Your own market station'}
        message={ranOut ? 'Renew to carry on down the list.' : 'One tap, then eyes on the road.'}
      >
        <View style={styles.benefits}>
          {BENEFITS.map(([icon, words]) => (
            <View key={icon} style={styles.benefit}>
              <Icon name={icon} color="brandSoft" />
              <AppText color="onBrand" style={styles.words}>
                {words}
              </AppText>
            </View>
          ))}
        </View>
        {outcome && <Notice {...outcome} style={styles.notice} />}
        <Button block variant="light" label="Sandbox purchase" busy={buying} onPress={buy} />
        <GhostButton label="Restore purchase" onPress={() => restore().then(goOn)} />
        <AppText variant="caption" color="onBrandMuted" align="center">
          This is a sandbox purchase: nothing is charged. It opens Radio Mode on this device for{' '}
          {SANDBOX_DAYS} days.
        </AppText>
      </Interlude>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: space.md, maxWidth: '100%', marginBottom: space.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
  notice: { alignSelf: 'stretch' },
});
