import { useEffect, useState } from 'react';

import { loadStoredState } from '@/lib/stores/loadStoredState';

/** Returns true once the stored state has loaded. A read failure goes to the error boundary. */
export function useIsHydrated(): boolean {
  const [isHydrated, setIsHydrated] = useState(false);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    loadStoredState().then(() => setIsHydrated(true), setError);
  }, []);

  if (error) throw error;
  return isHydrated;
}
