import { useCallback } from 'react';
import { deleteHolding } from '../services/library/edits';
import { useUndoable } from './useUndoable';

export function useRemoveHolding() {
  const save = useUndoable();
  return useCallback(({ id, symbol }) => save(deleteHolding(id), `Removed ${symbol}`), [save]);
}
