import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { themeName } from '#core/themes.js';
import { setPreferences } from '../../services/library/edits';
import { selectChosenCohosts, selectPreferences } from '../../store/librarySlice';
import { space } from '../../theme';
import { TalkChoice } from '../Cohosts/TalkChoice';
import { Row, Section, Segments } from '../ui';

const LENGTHS = [
  { value: 'short', label: 'Short', detail: '2 min' },
  { value: 'standard', label: 'Standard', detail: '5 min' },
  { value: 'long', label: 'Long', detail: '10 min' },
];

export function BriefingSection() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const cohosts = useSelector(selectChosenCohosts);
  const { music, length } = useSelector(selectPreferences);
  return (
    <Section
      title="Briefings"
      note="Lengths are rough, and a briefing is shorter when there is less to say."
    >
      <Row
        icon="people-outline"
        label="Cohosts"
        value={cohosts.map(({ name }) => name).join(' and ')}
        onPress={() => navigation.navigate('Cohosts')}
      />
      <TalkChoice />
      <Row
        icon="musical-notes-outline"
        label="Theme music"
        value={themeName(music.themeTrackId)}
        onPress={() => navigation.navigate('Theme')}
      />
      <View style={styles.length}>
        <Row icon="timer-outline" label="Briefing length" />
        <Segments
          label="Briefing length"
          options={LENGTHS}
          value={length}
          onChange={(value) => dispatch(setPreferences({ length: value }))}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ length: { paddingBottom: space.sm } });
