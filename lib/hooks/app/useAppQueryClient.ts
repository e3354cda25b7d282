import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryClient, setQueriesForeground } from '@/lib/frames/queryClient';

import { useIsForeground } from './useIsForeground';

/** Creates the app's query client and synchronises its focus with the app state. */
export function useAppQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  const isForeground = useIsForeground();

  useEffect(() => setQueriesForeground(queryClient, isForeground), [isForeground, queryClient]);

  return queryClient;
}
