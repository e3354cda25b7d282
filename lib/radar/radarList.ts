import { type LatLon, sortByDistance } from '@/lib/geo/sphere';

import { RADARS, STATE_NAMES } from './catalogue';
import { type RadarMatch, searchRadars } from './searchRadars';

const NEARBY_RADAR_COUNT = 3;

export interface RadarListRow extends RadarMatch {
  groupTitle: string;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function buildGroupRows(groupTitle: string, matches: RadarMatch[]): RadarListRow[] {
  return matches.map((match, index) => ({
    ...match,
    groupTitle,
    isFirstInGroup: index === 0,
    isLastInGroup: index === matches.length - 1,
  }));
}

function findNearbyRadars(vantage: LatLon): RadarMatch[] {
  return sortByDistance(RADARS, vantage)
    .slice(0, NEARBY_RADAR_COUNT)
    .map((radar) => ({ radar }));
}

/** Returns the matches of `query` grouped by state. With a blank `query`, the nearest radars come first. */
export function buildRadarList(query: string, vantage: LatLon | null): RadarListRow[] {
  const nearbyMatches = vantage && query.trim() === '' ? findNearbyRadars(vantage) : [];
  const matches = searchRadars(query);
  const stateRows = Object.entries(STATE_NAMES).flatMap(([state, stateName]) =>
    buildGroupRows(
      stateName,
      matches.filter(({ radar }) => radar.state === state),
    ),
  );
  return [...buildGroupRows('Nearby', nearbyMatches), ...stateRows];
}
