import { planImport } from '#core/holdings-file/import.js';
import { checkSize } from '#core/holdings-file/layout/lines.js';
import { readTable } from '#core/holdings-file/layout/table.js';
import { previewImport } from '#core/holdings-file/preview.js';
import { selectHoldings, selectPortfolio } from '../../store/librarySlice';
import { attempt } from '../../utils/attempt';
import { locale } from '../../utils/locale';
import { pickFile } from '../platform/csvFiles';
import { newId } from '../platform/random';
import { importSource } from './importSource';

/** Gives `{name, table}`, or null if the listener cancels. */
export const chooseFile = () =>
  pickFile(async (file) => {
    checkSize(file.size);
    return { name: file.name, table: readTable(await file.text()) };
  });

/**
 * A thunk that gives the `{questions}` still open. With none it gives the whole plan, and either
 * its `changes` to the portfolio or the `refusal` that importing it would meet.
 */
export const nextStep = (table, portfolioId, answers) => async (_dispatch, getState) => {
  const plan = await planImport(table, {
    market: importSource,
    now: Date.now(),
    held: selectHoldings(getState(), portfolioId),
    costMethod: selectPortfolio(getState(), portfolioId).costMethod,
    answers,
    locale,
  }).catch((error) => {
    if (!error.question) throw error;
    return { questions: [error.question] };
  });
  if (plan.questions.length > 0) return plan;
  const { value: changes = [], error: refusal } = attempt(() =>
    previewImport(getState().library, portfolioId, plan.items, { now: Date.now(), newId }),
  );
  return { ...plan, changes, refusal };
};
