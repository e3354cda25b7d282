import { useDependencies } from '@/lib/dependencies';
import type { LocationSource } from '@/lib/geo/position';
import { chooseLocationSource } from '@/lib/stores/locationActions';

export function useChooseLocationSource(): (source: LocationSource) => Promise<void> {
  const { permissions } = useDependencies();
  return (source) => chooseLocationSource(permissions, source);
}
