import { StyleSheet, View } from 'react-native';
import { Portrait } from './Portrait';

/** Two overlapping portraits, the lead in front. */
export function CohostPair({ cohosts: [lead, second], size }) {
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
