import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import { QUERY_NAMES } from '@/lib/frames/queryClient';
import { showToast } from '@/lib/stores/toastStore';
import { formatByteCount } from '@/lib/text/format';

import { useIsScreenActive } from './useIsScreenActive';

interface ImageCache {
  /** Undefined until it has been measured. */
  byteCount: number | undefined;
  clearCache: () => void;
}

export function useImageCache(): ImageCache {
  const { frameStore, mapImageStore } = useDependencies();
  const queryClient = useQueryClient();
  const isActive = useIsScreenActive();

  function getByteCount(): number {
    return frameStore.getByteCount() + mapImageStore.getByteCount();
  }

  const sizeQuery = useQuery({ queryKey: [QUERY_NAMES.cacheSize], queryFn: getByteCount, enabled: isActive });
  const clearMutation = useMutation({
    mutationFn: async () => {
      const byteCount = getByteCount();
      for (const store of [frameStore, mapImageStore]) store.listFileNames().forEach(store.deleteFile);
      return byteCount;
    },
    onSuccess: (byteCount) =>
      showToast(
        byteCount > 0
          ? `Cleared ${formatByteCount(byteCount)} of radar images.`
          : 'There was nothing to clear.',
      ),
    onError: () => showToast('Couldn’t clear the cached images. Try again.'),
    onSettled: () => queryClient.resetQueries(),
  });

  return { byteCount: sizeQuery.data, clearCache: () => clearMutation.mutate() };
}
