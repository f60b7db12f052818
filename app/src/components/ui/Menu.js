import { useRef } from 'react';
import { Platform, View } from 'react-native';
import { Dialog } from './Dialog';
import { Row } from './Row';

/** `items` are Row props; a falsy one is left out. */
export function Menu({ items, onClose, ...dialog }) {
  const chosen = useRef(null);
  const runChosen = () => {
    chosen.current?.();
    chosen.current = null;
  };
  const choose = (action) => {
    chosen.current = action;
    onClose();
    // iOS cannot present a dialog or a sheet until this one has gone.
    if (Platform.OS !== 'ios') runChosen();
  };
  return (
    <Dialog
      {...dialog}
      onClose={onClose}
      onDismiss={runChosen}
      actions={[{ label: 'Close', variant: 'secondary', onPress: onClose }]}
    >
      <View>
        {items.filter(Boolean).map(({ onPress, ...row }) => (
          <Row key={row.label} chevron={false} onPress={() => choose(onPress)} {...row} />
        ))}
      </View>
    </Dialog>
  );
}
