import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '../ui/index.js';

export function CopyButton({ label, text, ...button }) {
  const [outcome, setOutcome] = useState(null);
  const copy = async () =>
    setOutcome({ text, copied: await setStringAsync(text).catch(() => false) });
  const copied = outcome?.text === text ? outcome.copied : undefined;
  return (
    <Button
      variant="tonal"
      icon={copied ? 'checkmark' : 'copy-outline'}
      label={{ true: 'Copied', false: 'Could not copy' }[copied] ?? label}
      onPress={copy}
      {...button}
    />
  );
}
