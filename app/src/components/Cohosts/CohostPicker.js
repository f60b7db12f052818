import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { cohostById, COHOSTS } from '#core/cohosts.js';
import { useSnackbar } from '../../context/SnackbarContext';
import { useVoiceSamples } from '../../hooks/useVoiceSamples';
import { keepSamples, sampleOf } from '../../services/cohosts/samples';
import { seatCohost } from '../../services/cohosts/seats';
import { selectChosenCohosts, selectOwnCohosts } from '../../store/librarySlice';
import { space } from '../../theme';
import { AppText } from '../ui';
import { CohostRow } from './CohostRow';
import { CohostSeats, SEAT_NAMES } from './CohostSeats';
import { HearButton } from './HearButton';
import { MakeOwnRow } from './MakeOwnRow';
import { TalkChoice } from './TalkChoice';

const PAIR = 'the pair';

/** Chooses the two cohosts and how much they talk. Each choice is saved as it is made. */
export function CohostPicker() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const show = useSnackbar();
  const pair = useSelector(selectChosenCohosts);
  const own = useSelector(selectOwnCohosts);
  const voices = useVoiceSamples();
  const [seat, setSeat] = useState(0);

  useEffect(() => keepSamples([...pair, ...COHOSTS]), [pair]);
  useEffect(() => {
    if (voices.error) show({ message: voices.error.message });
  }, [voices.error, show]);

  function place(id, at) {
    if (voices.playing === PAIR) voices.stop();
    dispatch(seatCohost(id, at));
  }

  const rowOf = (cohost) => (
    <CohostRow
      key={cohost.id}
      cohost={cohost}
      seatName={SEAT_NAMES[pair.findIndex(({ id }) => id === cohost.id)]}
      speaking={voices.playing === cohost.id}
      loading={voices.loading}
      onChoose={() => {
        place(cohost.id, seat);
        setSeat(1 - seat);
      }}
      onPreview={() => voices.toggle(cohost.id, [sampleOf(cohost)])}
      onEdit={() => navigation.navigate('OwnCohost', { cohostId: cohost.id })}
    />
  );

  return (
    <View style={styles.picker}>
      <CohostSeats
        pair={pair}
        open={seat}
        speaking={voices.playing === PAIR ? voices.index : undefined}
        onOpen={setSeat}
        onSwap={() => place(pair[1].id, 0)}
      />
      <HearButton
        voices={voices}
        id={PAIR}
        samples={pair.map(sampleOf)}
        label="Hear them together"
      />
      <TalkChoice />
      <AppText variant="label" aria-live="polite">
        {seat === 0 ? 'Choose who leads the show' : `Choose who joins ${pair[0].name}`}
      </AppText>
      {own.map(({ id }) => rowOf(cohostById(id, own)))}
      <MakeOwnRow count={own.length} onPress={() => navigation.navigate('OwnCohost', { seat })} />
      {COHOSTS.map(rowOf)}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
