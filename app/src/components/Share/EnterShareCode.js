import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { readShareCode } from '#core/share/snapshot.js';
import { CodeField } from '../Sync/CodeField.js';
import { Button, Dialog } from '../ui/index.js';

export function EnterShareCode(button) {
  const navigation = useNavigation();
  const [form, setForm] = useState(null);
  const close = () => setForm(null);
  function open() {
    const code = readShareCode(form.typed);
    if (!code) return setForm({ ...form, error: 'A share code has 8 letters and digits.' });
    close();
    navigation.navigate('SharedPortfolio', { code });
  }
  return (
    <>
      <Button
        variant="text"
        icon="enter-outline"
        label="Enter a share code"
        onPress={() => setForm({ typed: '' })}
        {...button}
      />
      <Dialog
        keepOpen
        visible={form !== null}
        title="Open a shared portfolio"
        onClose={close}
        actions={[
          { label: 'Cancel', variant: 'secondary', onPress: close },
          { label: 'Open', onPress: open },
        ]}
      >
        <CodeField
          label="Share code or link"
          value={form?.typed ?? ''}
          error={form?.error}
          onChangeText={(typed) => setForm({ typed })}
          onSubmitEditing={open}
        />
      </Dialog>
    </>
  );
}
