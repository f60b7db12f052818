import { useState } from 'react';
import { FileBar } from '../components/Import/FileBar';
import { FindInstrument } from '../components/Import/FindInstrument';
import { ImportIntro } from '../components/Import/ImportIntro';
import { ImportPreview, isChange } from '../components/Import/ImportPreview';
import { ImportQuestion } from '../components/Import/ImportQuestion';
import { Button, Notice, Screen } from '../components/ui';
import { withPortfolio } from '../guards/PortfolioGuard';
import { useImport } from '../hooks/useImport';
import { useUndoable } from '../hooks/useUndoable';
import { importHoldings } from '../services/library/edits';
import { countOf } from '../utils/words';

function ImportButton({ portfolio, plan: { items, changes }, busy, onDone }) {
  const save = useUndoable();
  const changed = changes.filter(isChange).length;
  const count = countOf(changed, 'item');
  const confirm = () => {
    save(importHoldings(portfolio.id, items), `Imported ${count}`);
    onDone();
  };
  return (
    <Button
      block
      label={changed > 0 ? `Import ${count}` : 'Nothing to import'}
      disabled={changed === 0}
      busy={busy}
      onPress={confirm}
    />
  );
}

function ImportScreen({ portfolio, navigation }) {
  const { step, busy, error, choose, answer, back } = useImport(portfolio.id);
  const [sought, setSought] = useState(null);
  if (sought) {
    return <FindInstrument sought={sought} onAnswer={answer} onClose={() => setSought(null)} />;
  }

  const { file, plan } = step ?? {};
  const question = plan?.questions[0];
  const footer = plan ? (
    !question && <ImportButton {...{ portfolio, plan, busy }} onDone={navigation.goBack} />
  ) : (
    <Button
      block
      label="Choose a CSV file"
      icon="folder-open-outline"
      busy={busy}
      onPress={choose}
    />
  );
  return (
    // The key starts each question, and any error, at the top of the page.
    <Screen
      key={`${question?.id} ${error}`}
      title="Import"
      onBack={back ?? navigation.goBack}
      footer={footer}
    >
      {error && <Notice tone="error" message={error} />}
      {!plan && <ImportIntro />}
      {plan && <FileBar file={file} busy={busy} onChange={choose} />}
      {question && (
        <ImportQuestion
          questions={plan.questions}
          table={file.table}
          busy={busy}
          onAnswer={answer}
          onFind={setSought}
        />
      )}
      {plan && !question && <ImportPreview plan={plan} onAnswer={answer} onFind={setSought} />}
    </Screen>
  );
}

export default withPortfolio(ImportScreen);
