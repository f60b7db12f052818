import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { chooseFile, nextStep } from '../services/holdings/importFile';
import { useTask } from './useTask';

/**
 * Takes a file through its questions. `step` is `{file, answers, plan}`, or undefined until a file
 * is chosen; `back` is there while an answer can be taken back.
 */
export function useImport(portfolioId) {
  const dispatch = useDispatch();
  const [steps, setSteps] = useState([]);
  const { run, busy, error, clear } = useTask();
  const step = steps.at(-1);

  async function advance(earlier, file, answers) {
    const plan = await dispatch(nextStep(file.table, portfolioId, answers));
    setSteps([...earlier, { file, answers, plan }]);
  }
  const choose = () =>
    run(async () => {
      const file = await chooseFile();
      if (file) await advance([], file, {});
    });
  const answer = (given) => run(() => advance(steps, step.file, { ...step.answers, ...given }));
  function back() {
    clear();
    setSteps(steps.slice(0, -1));
  }
  return { step, busy, error, choose, answer, back: steps.length > 1 ? back : null };
}
