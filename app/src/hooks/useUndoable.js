import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../context/SnackbarContext';
import { undoEdit } from '../services/library/edits';
import { attempt } from '../utils/attempt';

/**
 * Gives `save(edit, message)`, which shows the message with Undo, or why the edit was refused,
 * and returns whether it was made.
 */
export function useUndoable() {
  const dispatch = useDispatch();
  const show = useSnackbar();
  return useCallback(
    (edit, message) => {
      const run = (thunk) => {
        const { value: token, error } = attempt(() => dispatch(thunk));
        if (error) show({ message: error });
        return token;
      };
      const token = run(edit);
      if (token) show({ message, action: { label: 'Undo', onPress: () => run(undoEdit(token)) } });
      return Boolean(token);
    },
    [dispatch, show],
  );
}
