import { useEffect, useRef } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { useIsForeground } from '@/lib/hooks/app/useIsForeground';
import { dispatchLocationEvent } from '@/lib/stores/locationActions';
import { syncPermissions } from '@/lib/stores/permissionActions';

/** Checks the permissions at launch and on each return to the foreground. */
export function usePermissionSync(): void {
  const { permissions } = useDependencies();
  const isForeground = useIsForeground();
  // An Android permission dialog sends the app to the background, so its return must not start a second check.
  const isSyncing = useRef(false);

  useEffect(() => {
    if (isSyncing.current) return;
    if (!isForeground) {
      dispatchLocationEvent({ type: 'appBackgrounded' });
      return;
    }
    isSyncing.current = true;
    void syncPermissions(permissions).finally(() => {
      isSyncing.current = false;
    });
  }, [isForeground, permissions]);
}
