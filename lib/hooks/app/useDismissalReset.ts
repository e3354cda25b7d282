import { useEffect } from 'react';

import { clearDismissedNotices } from '@/lib/stores/dismissedNoticeStore';

import { useIsForeground } from './useIsForeground';

/** The process can run for days, so a dismissal ends when the app enters the background. */
export function useDismissalReset(): void {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) clearDismissedNotices();
  }, [isForeground]);
}
