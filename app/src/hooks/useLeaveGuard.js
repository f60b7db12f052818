import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Holds a screen with `unsaved` work: `asking` is true until `stay` or `leave` answers.
 * `finish` goes back with no question.
 */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  const [finished, setFinished] = useState(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(unsaved && !finished, ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  return {
    asking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => navigation.dispatch(heldAction),
    finish: () => setFinished(true),
  };
}
