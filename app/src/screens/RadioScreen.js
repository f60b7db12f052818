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
import { selectRadio } from '../store/radioSlice';

function Station({ onLeave }) {
  const { phase, reached } = useSelector(selectRadio);
  const briefing = useSelector(selectCurrentBriefing);
  const store = useStore();
  useEffect(startRadio, []);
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
  const onAir = phase === 'on' && reached.length > 0 && briefing;
  return onAir ? <OnAir briefing={briefing} onStop={stop} /> : null;
}

export default function RadioScreen({ navigation }) {
  const leave = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <NightScreen title="Radio Mode" onClose={leave}>
      <RadioGuard>
        <Station onLeave={leave} />
      </RadioGuard>
    </NightScreen>
  );
}
