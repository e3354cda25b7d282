import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { useFailoverNotice } from '@/lib/hooks/useFailoverNotice';
import type { MapLayer } from '@/lib/map/mapLayer';
import { getMapNotice } from '@/lib/notices/mapNotice';
import type { Notice } from '@/lib/notices/notice';
import { useDismissedNoticeStore } from '@/lib/stores/dismissedNoticeStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** `layers` are the ones on the map. */
export function useMapNotice(layers: MapLayer[]): Notice | null {
  const settings = useSettingsStore();
  const location = useLocationConditions();
  const failoverNotice = useFailoverNotice();
  const dismissedMessages = useDismissedNoticeStore((state) => state.messages);
  if (settings.sampleData) return null;

  return getMapNotice({ layers, location, preferences: settings, failoverNotice, dismissedMessages });
}
