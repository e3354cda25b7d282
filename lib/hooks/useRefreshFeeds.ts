import { useQueryClient } from '@tanstack/react-query';

import { refreshFrames } from '@/lib/frames/queryClient';

export function useRefreshFeeds(): () => void {
  const queryClient = useQueryClient();
  return () => refreshFrames(queryClient);
}
