import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AddEntry } from '../components/Ledger/AddEntry';
import { EntryDialog } from '../components/Ledger/EntryDialog';
import { EntryRow } from '../components/Ledger/EntryRow';
import { newestFirst } from '../components/Ledger/kinds';
import { EmptyState, Screen } from '../components/ui';
import { withHolding } from '../guards/PortfolioGuard';
import { space } from '../theme';

function EntriesScreen({ row, navigation }) {
  const { symbol, entries } = row.holding;
  const [editing, setEditing] = useState(null);
  return (
    <Screen
      title={`${symbol} entries`}
      scroll={false}
      onBack={navigation.goBack}
      footer={<AddEntry block row={row} />}
    >
      <FlatList
        data={useMemo(() => newestFirst(entries), [entries])}
        initialNumToRender={16}
        windowSize={5}
        renderItem={({ item }) => (
          <EntryRow row={row} entry={item} onPress={() => setEditing(item)} />
        )}
        ListEmptyComponent={<EmptyState icon="receipt-outline" title="No entries" />}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {editing && <EntryDialog row={row} entry={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

export default withHolding(EntriesScreen);

const styles = StyleSheet.create({
  list: { margin: -space.lg },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
