import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectChosenCohosts } from '../../store/librarySlice';
import { Portrait } from './Portrait';

/** The chosen cohosts' portraits, the lead in front. */
export function CohostPair({ size }) {
  const [lead, second] = useSelector(selectChosenCohosts);
  return (
    <View style={styles.pair}>
      <View style={{ marginLeft: -size / 4 }}>
        <Portrait cohost={second} size={size} />
      </View>
      <Portrait cohost={lead} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
});
