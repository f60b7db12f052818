import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { countOf } from '../../utils/words';
import { AppText, Button, Card, Row } from '../ui';
import { RowExcerpt } from './RowExcerpt';

/** The first of the open `questions`. One tap answers it. */
export function ImportQuestion({ questions, table, busy, onAnswer, onFind }) {
  const [{ id, line, title, detail, choices, sought }, ...later] = questions;
  return (
    <>
      <View aria-live="polite" style={styles.words}>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        {detail && <AppText color="muted">{detail}</AppText>}
      </View>
      <RowExcerpt table={table} line={line} />
      <View testID="import-choices" style={styles.choices}>
        {choices.map(({ value, ...row }) => (
          <Card key={JSON.stringify(value)} style={styles.choice}>
            <Row {...row} disabled={busy} onPress={() => onAnswer({ [id]: value })} />
          </Card>
        ))}
      </View>
      {sought && (
        <Button variant="text" icon="search" label="Find another" onPress={() => onFind(sought)} />
      )}
      {later.length > 0 && (
        <AppText variant="caption" color="muted" align="center">
          {countOf(later.length, 'more question')}, then a preview
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  choices: { gap: space.sm },
  choice: { paddingVertical: space.xs },
});
