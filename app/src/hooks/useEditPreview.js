import { useSelector } from 'react-redux';
import { findHolding } from '#core/library/views.js';
import { attempt } from '../utils/attempt';

function libraryAfter(edit, library) {
  let after;
  edit(
    ({ payload }) => (after = payload),
    () => ({ library }),
  );
  return after;
}

/** Tries an edit without saving it: `{value}` is the holding after it, `{error}` its refusal. */
export function useEditPreview(holdingId, edit) {
  const library = useSelector((state) => state.library);
  return edit ? attempt(() => findHolding(libraryAfter(edit, library), holdingId)) : {};
}
