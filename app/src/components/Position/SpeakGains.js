import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { setPreferences } from '../../services/library/edits';
import { selectPreferences } from '../../store/librarySlice';
import { AppText, Card, ChoiceRow } from '../ui';

const CHOICES = [
  { value: 'amounts', label: 'As amounts', detail: 'The server sees your values and gains.' },
  {
    value: 'percentages',
    label: 'As percentages',
    detail:
      'No amounts or quantities are sent. The server can still tell what you hold, roughly what you paid a share, and which three moved you most.',
  },
  { value: 'off', label: 'Not at all', detail: 'Briefings cover the market only.' },
];

const useSpeakGains = () => useSelector((state) => selectPreferences(state).speakGains);

export function SpeakGainsChoices() {
  const dispatch = useDispatch();
  const chosen = useSpeakGains();
  return (
    <View role="radiogroup" aria-label="Speak my gains">
      {CHOICES.map(({ value, ...words }) => (
        <ChoiceRow
          key={value}
          {...words}
          chosen={value === chosen}
          onPress={() => dispatch(setPreferences({ speakGains: value }))}
        />
      ))}
    </View>
  );
}

/** Asked once there is a position, until it is answered. Until then no gains are sent. */
export function SpeakGainsQuestion({ holdings }) {
  const answered = useSpeakGains() !== null;
  if (answered || !holdings.some(({ quantity, avgCost }) => quantity && avgCost)) return null;
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} variant="cardTitle">
          Speak my gains?
        </AppText>
        <AppText variant="caption" color="muted">
          To voice your gains, the app sends them with each briefing. You can change this in
          Settings.
        </AppText>
      </View>
      <SpeakGainsChoices />
    </Card>
  );
}
