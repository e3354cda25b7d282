import { usePathname } from 'expo-router';

import { useIsForeground } from '@/lib/hooks/app/useIsForeground';

/** The map's sheets take the focus from it, but leave it in view. */
export function useIsMapVisible(): boolean {
  const pathname = usePathname();
  return (
    useIsForeground() && (pathname === '/map' || pathname === '/overlays' || pathname.startsWith('/radar/'))
  );
}
