import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';

/** Closes as soon as one is chosen. Each of `options` is an `id` and Row props. */
export function ChoiceDialog({ options, chosen, onChoose, ...dialog }) {
  const choose = (id) => {
    onChoose(id);
    dialog.onClose();
  };
  return (
    <Dialog
      {...dialog}
      actions={[{ label: 'Close', variant: 'secondary', onPress: dialog.onClose }]}
    >
      <View role="radiogroup" aria-label={dialog.title}>
        {options.map(({ id, ...row }) => (
          <ChoiceRow key={id} {...row} chosen={id === chosen} onPress={() => choose(id)} />
        ))}
      </View>
    </Dialog>
  );
}
