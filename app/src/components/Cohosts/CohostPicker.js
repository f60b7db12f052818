import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cohostById, COHOSTS } from '#core/cohosts.js';
import { PREVIEWS } from '../../../assets/previews';
import { playPreview } from '../../services/previews/preview';
import { space } from '../../theme/index.js';
import { AppText } from '../ui/index.js';
import { CohostRow } from './CohostRow';
import { CohostSeats, SEAT_NAMES } from './CohostSeats';

function useVoicePreview() {
  const [speakingId, setSpeakingId] = useState(null);
  const preview = useRef(null);
  useEffect(() => () => preview.current?.stop(), []);

  function toggle(id) {
    preview.current?.stop();
    if (id === speakingId) return;
    preview.current = playPreview(PREVIEWS[id], { onEnd: () => setSpeakingId(null) });
    setSpeakingId(id);
  }
  return [speakingId, toggle];
}

/** `value` is always two different cohosts, the lead first. */
export function CohostPicker({ value, onChange }) {
  const [seat, setSeat] = useState(0);
  const [speakingId, togglePreview] = useVoicePreview();
  const swap = () => onChange([value[1], value[0]]);

  function choose(id) {
    if (id === value[1 - seat]) swap();
    else onChange(seat === 0 ? [id, value[1]] : [value[0], id]);
    setSeat(1 - seat);
  }

  return (
    <View style={styles.picker}>
      <CohostSeats value={value} open={seat} onOpen={setSeat} onSwap={swap} />
      <AppText variant="label" aria-live="polite" style={styles.prompt}>
        {seat === 0 ? 'Choose who leads the show' : `Choose who joins ${cohostById(value[0]).name}`}
      </AppText>
      {COHOSTS.map((cohost) => (
        <CohostRow
          key={cohost.id}
          cohost={cohost}
          seatName={SEAT_NAMES[value.indexOf(cohost.id)]}
          speaking={cohost.id === speakingId}
          onChoose={() => choose(cohost.id)}
          onPreview={() => togglePreview(cohost.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  prompt: { marginTop: space.sm },
});
