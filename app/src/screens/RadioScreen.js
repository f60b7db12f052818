import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { NightScreen } from '../components/Player/NightScreen';
import { OnAir } from '../components/Radio/OnAir';
import { SignOff } from '../components/Radio/SignOff';
import { RadioGuard } from '../guards/RadioGuard';
import { closeBriefing } from '../services/playback/commands';
import { startRadio } from '../services/radio/radio';
import { selectCurrentBriefing } from '../store/briefingsSlice';
import { selectRadio, selectRadioIsOn } from '../store/radioSlice';

function Station({ lockedAt, onLeave }) {
  const { phase } = useSelector(selectRadio);
  const isOn = useSelector(selectRadioIsOn);
  const briefing = useSelector(selectCurrentBriefing);
  const store = useStore();
  useEffect(() => startRadio({ lockedAt }), [lockedAt]);
  // Coming back from the player or the paywall, the radio may have been stopped there.
  useFocusEffect(
    useCallback(() => {
      if (['off', 'locked'].includes(selectRadio(store.getState()).phase)) onLeave();
    }, [store, onLeave]),
  );

  function stop() {
    closeBriefing();
    onLeave();
  }

  if (phase === 'finished') return <SignOff onDone={stop} />;
  return isOn && briefing ? <OnAir briefing={briefing} onStop={stop} /> : null;
}

export default function RadioScreen({ navigation, route }) {
  const leave = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <NightScreen title="Radio Mode" onClose={leave}>
      <RadioGuard>
        <Station lockedAt={route.params?.lockedAt} onLeave={leave} />
      </RadioGuard>
    </NightScreen>
  );
}
