import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../context/SnackbarContext';
import { deleteHolding, undoEdit } from '../services/library/edits';
import { attempt } from '../utils/attempt';

/** Removes a holding at once, and offers to undo it. */
export function useRemoveHolding() {
  const dispatch = useDispatch();
  const show = useSnackbar();
  return useCallback(
    ({ id, symbol }) => {
      const { value: token, error } = attempt(() => dispatch(deleteHolding(id)));
      const undo = () => {
        const { error: refusal } = attempt(() => dispatch(undoEdit(token)));
        show(refusal ? { message: refusal } : null);
      };
      if (error) show({ message: error });
      else show({ message: `Removed ${symbol}`, action: { label: 'Undo', onPress: undo } });
    },
    [dispatch, show],
  );
}
