import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CohostPicker } from '../components/Cohosts/CohostPicker';
import { IntroCards } from '../components/Onboarding/IntroCards';
import { Button, Screen } from '../components/ui';
import { completeOnboarding } from '../services/onboarding';

export default function OnboardingScreen() {
  const dispatch = useDispatch();
  const [introduced, setIntroduced] = useState(false);
  const [busy, setBusy] = useState(false);
  if (!introduced) return <IntroCards onDone={() => setIntroduced(true)} />;

  const finish = () => {
    setBusy(true);
    dispatch(completeOnboarding());
  };
  return (
    <Screen
      title="Choose two cohosts"
      onBack={() => setIntroduced(false)}
      footer={<Button block label="Get started" busy={busy} onPress={finish} />}
    >
      <CohostPicker />
    </Screen>
  );
}
