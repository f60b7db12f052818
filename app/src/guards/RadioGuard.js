import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { checkRadioMode } from '../services/radio/subscription';
import { selectRadioIsOn } from '../store/radioSlice';

/** Shows `children` to subscribers and the paywall to others. A briefing on air may finish. */
export function RadioGuard({ children }) {
  const navigation = useNavigation();
  const store = useStore();
  const [admitted, setAdmitted] = useState(() => selectRadioIsOn(store.getState()));
  useEffect(() => {
    if (admitted) return undefined;
    let here = true;
    checkRadioMode().then((entitled) => {
      if (!here) return;
      if (entitled) setAdmitted(true);
      else navigation.replace('Paywall', { thenRadio: true });
    });
    return () => {
      here = false;
    };
  }, [admitted, navigation]);
  return admitted ? children : null;
}
