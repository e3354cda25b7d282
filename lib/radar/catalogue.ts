import { z } from 'zod';

import radarRecords from './radars.json';

const radarSchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.enum(['NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA']),
  lat: z.number(),
  lon: z.number(),
  /** Product radii in km, ascending. */
  ranges: z.array(z.number()).nonempty(),
  /** Product id by range in km. */
  productIds: z.record(z.string(), z.string()),
});

export type Radar = z.infer<typeof radarSchema>;

export const RADARS: readonly Radar[] = z.array(radarSchema).parse(radarRecords);

export const STATE_NAMES: Record<Radar['state'], string> = {
  NSW: 'New South Wales',
  NT: 'Northern Territory',
  QLD: 'Queensland',
  SA: 'South Australia',
  TAS: 'Tasmania',
  VIC: 'Victoria',
  WA: 'Western Australia',
};

export function findRadar(radarId: string): Radar | undefined {
  return RADARS.find((radar) => radar.id === radarId);
}

/** Like `findRadar`, for an id that has already been validated. */
export function getRadar(radarId: string): Radar {
  const radar = findRadar(radarId);
  if (!radar) throw new Error(`radarId "${radarId}" is not in the catalogue`);
  return radar;
}
