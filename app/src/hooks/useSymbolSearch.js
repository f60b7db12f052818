import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { searchQuery } from '../api/market';

const PAUSE_MS = 200;

/** With nothing typed, the results are whatever the feed suggests. */
export function useSymbolSearch(type, typed) {
  const text = typed.trim();
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
  useEffect(() => {
    settle(text);
    return settle.cancel;
  }, [settle, text]);

  const query = useQuery({
    ...searchQuery(type, settled),

    placeholderData: keepPreviousData,
  });

  return {
    results: (query.data ?? []).filter((result) => result.type === type),
    searching: text !== settled || query.isFetching,
    error: query.error,
    retry: () => query.refetch(),
  };
}
