import { usePathname } from 'expo-router';

import { useIsForeground } from '@/lib/hooks/app/useIsForeground';

/** Under one of its sheets, the map is visible but not focused. */
export function useIsMapVisible(): boolean {
  const pathname = usePathname();
  return (
    useIsForeground() && (pathname === '/map' || pathname === '/overlays' || pathname.startsWith('/radar/'))
  );
}
