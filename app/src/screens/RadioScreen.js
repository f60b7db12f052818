import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { NightScreen } from '../components/Player/NightScreen';
import { OnAir } from '../components/Radio/OnAir';
import { SignOff } from '../components/Radio/SignOff';
import { RadioGuard } from '../guards/RadioGuard';
import { closeBriefing } from '../services/briefings';
import { startRadio } from '../services/radio';
import { selectCurrentBriefing } from '../store/briefingsSlice';
import { selectRadio } from '../store/radioSlice';

function Station({ onLeave }) {
  const { phase, turns } = useSelector(selectRadio);
  const briefing = useSelector(selectCurrentBriefing);
  useEffect(startRadio, []);

  function stop() {
    closeBriefing();
    onLeave();
  }

  if (phase === 'finished') return <SignOff onDone={stop} />;
  const onAir = phase === 'on' && turns.length > 0 && briefing;
  return onAir ? <OnAir briefing={briefing} onStop={stop} /> : null;
}

export default function RadioScreen({ navigation }) {
  const leave = () => navigation.goBack();
  return (
    <NightScreen title="Radio Mode" onClose={leave}>
      <RadioGuard>
        <Station onLeave={leave} />
      </RadioGuard>
    </NightScreen>
  );
}
