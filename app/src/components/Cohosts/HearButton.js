import { Button } from '../ui';

/** Plays `samples` on `voices`, from `useVoiceSamples`, under the key `id`. */
export function HearButton({ voices, id, samples, label, ...button }) {
  const on = voices.playing === id;
  const speaking = on && !voices.loading;
  return (
    <Button
      variant="tonal"
      label={speaking ? 'Stop' : label}
      icon={speaking ? 'stop' : 'play'}
      busy={on && voices.loading}
      onPress={() => voices.toggle(id, samples)}
      {...button}
    />
  );
}
