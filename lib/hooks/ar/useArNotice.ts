import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { useFailoverNotice } from '@/lib/hooks/useFailoverNotice';
import { type ArConditions, getArNotice } from '@/lib/notices/arNotice';
import type { Notice } from '@/lib/notices/notice';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useDismissedNoticeStore } from '@/lib/stores/dismissedNoticeStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

type ViewConditions = Pick<ArConditions, 'feed' | 'frame' | 'attitudeStatus' | 'hasCameraFailed'>;

export function useArNotice(viewConditions: ViewConditions): Notice | null {
  const location = useLocationConditions();
  const failoverNotice = useFailoverNotice();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const rangePreference = useSettingsStore((settings) => settings.rangePreference);
  const isCameraDenied = useDeviceStore((state) => state.isCameraGranted === false);
  const dismissedMessages = useDismissedNoticeStore((state) => state.messages);

  return getArNotice({
    ...viewConditions,
    location,
    failoverNotice,
    isSample,
    rangePreference,
    isCameraDenied,
    dismissedMessages,
  });
}
