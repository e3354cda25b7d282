import { useSavedVantagePoint } from '@/lib/hooks/location/useVantagePoint';
import { getFailoverNotice } from '@/lib/notices/feedNotices';
import type { Notice } from '@/lib/notices/notice';

import { useRadarSelection } from './useRadarSelection';

export function useFailoverNotice(): Notice | null {
  return getFailoverNotice(useRadarSelection(), useSavedVantagePoint());
}
