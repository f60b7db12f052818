import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../ui/index.js';

/** A `Trigger` button that opens a list to choose from. `children(close)` draws its rows. */
export function ListButton({ title, message, Trigger, children, ...trigger }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Trigger label={title} onPress={() => setOpen(true)} {...trigger} />
      <Dialog
        visible={open}
        title={title}
        message={message}
        onClose={close}
        actions={[{ label: 'Close', variant: 'secondary', onPress: close }]}
      >
        <View>{children(close)}</View>
      </Dialog>
    </>
  );
}
