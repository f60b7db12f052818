import { StyleSheet, View } from 'react-native';
import { COHOST_NAME_LENGTH } from '#core/cohosts.js';
import { spokenName } from '../../services/cohosts/sampleLines';
import { space } from '../../theme';
import { Portrait } from '../Cohosts/Portrait';
import { Field } from '../ui';

const UNREADABLE = 'The voices cannot read this name, so they will say “your cohost”.';

export function NameAndPortrait({ cohost, ...field }) {
  return (
    <View style={styles.line}>
      <Portrait cohost={cohost} size={104} />
      <View style={styles.name}>
        <Field
          label="Name"
          placeholder="Such as Sam"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={COHOST_NAME_LENGTH}
          value={cohost.name}
          hint={cohost.name.trim() && !spokenName(cohost.name) && UNREADABLE}
          {...field}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  name: { flex: 1 },
});
