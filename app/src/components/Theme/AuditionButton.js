import { AUDITION } from '../../hooks/useThemeSounds';
import { Button } from '../ui';

export function AuditionButton({ sounds, onStart, ...button }) {
  const playing = sounds.playing === AUDITION;
  return (
    <Button
      label={playing ? 'Stop' : 'Hear it with my cohosts'}
      icon={playing ? 'stop' : 'headset-outline'}
      onPress={playing ? sounds.stop : onStart}
      {...button}
    />
  );
}
