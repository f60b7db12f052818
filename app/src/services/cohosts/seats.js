import { selectPreferences } from '../../store/librarySlice';
import { setPreferences } from '../library/edits';

/** Seat 0 leads. Choosing whoever has the other seat swaps the two. */
export const seatCohost = (id, seat) => (dispatch, getState) => {
  const before = selectPreferences(getState()).cohostIds;
  const other = before[1 - seat] === id ? before[seat] : before[1 - seat];
  dispatch(setPreferences({ cohostIds: seat === 0 ? [id, other] : [other, id] }));
};
