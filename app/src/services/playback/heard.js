import { selectSegments } from '../../store/contentsSlice';
import { segmentsHeard } from '../../store/memorySlice';
import { select, store } from '../../store/store';

// A segment is heard once it has played, without a jump, from its first quarter to its last tenth.
const JOINED_BY = 0.25;
const HEARD_AT = 0.9;

const pointOf = ({ startMs, endMs }, share) => startMs + (endMs - startMs) * share;

/** Adds to the show's memory whatever a step of the playhead has finished telling. */
export function noteHeard({ joinedAtMs, fromMs, toMs }) {
  const segments = select(selectSegments).filter((segment) => {
    if (!segment.told?.length || segment.endMs == null) return false;
    const heardAtMs = pointOf(segment, HEARD_AT);
    return fromMs < heardAtMs && heardAtMs <= toMs && joinedAtMs <= pointOf(segment, JOINED_BY);
  });
  if (segments.length > 0) store.dispatch(segmentsHeard({ segments, now: Date.now() }));
}
