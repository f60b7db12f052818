import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPlayerStatus } from '../../store/nowPlaying';
import { OneLine } from './OneLine';

/** The briefing's state, then a `detail`. */
export function StatusLine({ detail }) {
  return (
    <View style={styles.line}>
      <OneLine testID="player-status" style={styles.state}>
        {useSelector(selectPlayerStatus)}
      </OneLine>
      {detail ? <OneLine style={styles.detail}>· {detail}</OneLine> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4, maxWidth: '100%' },
  state: { flexShrink: 0 },
  detail: { flexShrink: 1 },
});
