import { keepPreviousData, useQuery } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { searchQuery } from '../api/market';

const PAUSE_MS = 200;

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
    enabled: settled !== '',
    placeholderData: keepPreviousData,
  });
  const found = text ? (query.data ?? []) : [];
  return {
    results: found.filter((result) => result.type === type),
    searching: text !== '' && (text !== settled || query.isFetching),
    error: text ? query.error : null,
    retry: () => query.refetch(),
  };
}
