import { useQuery } from '@tanstack/react-query';
import { loadShare } from '../services/sync/shares.js';

/** `data` is the snapshot, or null when the code is unknown or has expired. */
export const useShare = (code) =>
  useQuery({
    queryKey: ['share', code],
    queryFn: () => loadShare(code),
    staleTime: Infinity,
    gcTime: 0,
  });
