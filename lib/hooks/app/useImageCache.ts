import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import { QUERY_NAMES } from '@/lib/frames/queryClient';
import { showToast } from '@/lib/stores/toastStore';
import { formatByteCount } from '@/lib/text/format';

import { useIsScreenActive } from './useIsScreenActive';

interface ImageCache {
  /** The size of the frames, from which map images are only rendered. Undefined until it is measured. */
  byteCount: number | undefined;
  clearCache: () => void;
}

export function useImageCache(): ImageCache {
  const { frameStore, mapImageStore } = useDependencies();
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();

  const sizeQuery = useQuery({
    queryKey: [QUERY_NAMES.cacheSize],
    queryFn: frameStore.getByteCount,
    enabled: isActive,
  });
  const clearMutation = useMutation({
    mutationFn: async () => {
      const byteCount = frameStore.getByteCount();
      for (const store of [frameStore, mapImageStore]) store.listFileNames().forEach(store.deleteFile);
      return byteCount;
    },
    // The second tap of a double tap finds 0 bytes, and must not replace the first one's message.
    onSuccess: (byteCount) => {
      if (byteCount > 0) showToast(`Cleared ${formatByteCount(byteCount)} of radar images.`);
    },
    onError: () => showToast('Couldn’t clear the cached images. Try again.'),
    onSettled: () => queryClient.resetQueries(),
  });

  return { byteCount: sizeQuery.data, clearCache: () => clearMutation.mutate() };
}
