import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ImportPreview } from '../components/Import/ImportPreview';
import { AppText, Button, EmptyState, Notice, Row, Screen } from '../components/ui';
import { useSnackbar } from '../context/SnackbarContext';
import { withPortfolio } from '../guards/PortfolioGuard';
import { useTask } from '../hooks/useTask';
import { pickFile } from '../services/platform/csvFiles';
import { planImport, readImport } from '../services/holdings/importHoldings';
import { addHoldings } from '../services/library/edits';
import { selectHoldings } from '../store/librarySlice';
import { attempt } from '../utils/attempt';
import { countOf } from '../utils/words';

function ImportScreen({ portfolio, navigation }) {
  const dispatch = useDispatch();
  const show = useSnackbar();
  const held = useSelector((state) => selectHoldings(state, portfolio.id));
  const [file, setFile] = useState(null);
  const [replacing, setReplacing] = useState(false);
  const { run, busy, error } = useTask();
  const choose = () => run(async () => setFile((await pickFile(readImport)) ?? file));

  const plan = file && planImport(file, held);
  const rows = plan ? [...plan.added, ...(replacing ? plan.changed : [])] : [];
  const count = countOf(rows.length, 'item');
  const confirm = () => {
    const { error: refusal } = attempt(() => dispatch(addHoldings(portfolio.id, rows)));
    show({ message: refusal ?? `Imported ${count}` });
    if (!refusal) navigation.goBack();
  };
  const main = plan
    ? {
        label: rows.length ? `Import ${count}` : 'Nothing to import',
        disabled: !rows.length,
        onPress: confirm,
      }
    : { label: 'Choose a CSV file', icon: 'folder-open-outline', busy, onPress: choose };

  return (
    <Screen title="Import holdings" onBack={navigation.goBack} footer={<Button block {...main} />}>
      {error && <Notice tone="error" message={error} />}
      {plan ? (
        <>
          <Row
            icon="document-text-outline"
            label={file.name}
            trailing={<Button variant="secondary" label="Change" busy={busy} onPress={choose} />}
          />
          <ImportPreview plan={plan} replacing={replacing} onReplacing={setReplacing} />
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="Bring in a CSV file"
          message="Use an export from Fidelity, Schwab, Vanguard, Yahoo Finance or Zerodha, or your own sheet with Symbol, Quantity and Average cost columns."
        >
          <AppText variant="caption" color="muted" align="center">
            You see a preview first. Only the symbols leave this device.
          </AppText>
        </EmptyState>
      )}
    </Screen>
  );
}

export default withPortfolio(ImportScreen);
