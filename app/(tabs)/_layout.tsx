import type { ReactNode } from 'react';

import { AppTabs } from '@/components/navigation/AppTabs';
import { useDismissalReset } from '@/lib/hooks/app/useDismissalReset';
import { useHeadingOffsetExpiry } from '@/lib/hooks/app/useHeadingOffsetExpiry';
import { usePlaybackReset } from '@/lib/hooks/app/usePlaybackReset';
import { usePermissionSync } from '@/lib/hooks/location/usePermissionSync';
import { usePositionWatch } from '@/lib/hooks/location/usePositionWatch';

export default function TabsLayout(): ReactNode {
  usePermissionSync();
  usePositionWatch();
  useDismissalReset();
  useHeadingOffsetExpiry();
  usePlaybackReset();
  return <AppTabs />;
}
