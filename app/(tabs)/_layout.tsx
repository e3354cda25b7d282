import type { ReactNode } from 'react';

import { AppTabs } from '@/components/navigation/AppTabs';
import { useDismissalReset } from '@/lib/hooks/useDismissalReset';
import { usePermissionSync } from '@/lib/hooks/usePermissionSync';
import { usePositionWatch } from '@/lib/hooks/usePositionWatch';

export default function TabsLayout(): ReactNode {
  usePermissionSync();
  usePositionWatch();
  useDismissalReset();
  return <AppTabs />;
}
