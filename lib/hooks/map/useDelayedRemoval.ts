import { useEffect, useEffectEvent, useState } from 'react';

import { IMAGE_LOAD_DELAY_MS } from './useLoadedImages';

/**
 * Returns `items`, and each removed item until its native overlay has had time to load the transparent image.
 * Both platforms retain the last image of an unmounted overlay, and iOS draws one that finishes loading afterwards.
 */
export function useDelayedRemoval<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const [retainedItems, setRetainedItems] = useState(items);
  const retainedKeys = retainedItems.map(getKey);
  const addedItems = items.filter((item) => !retainedKeys.includes(getKey(item)));
  if (addedItems.length > 0) setRetainedItems([...retainedItems, ...addedItems]);

  const keys = items.map(getKey);
  const removedKeyList = retainedKeys.filter((key) => !keys.includes(key)).join();
  const dropRemovedItems = useEffectEvent(() => setRetainedItems(items));
  useEffect(() => {
    if (removedKeyList === '') return;
    const timer = setTimeout(() => dropRemovedItems(), IMAGE_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [removedKeyList]);

  return retainedItems;
}
