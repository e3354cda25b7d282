import { getOutlook } from '@/lib/nowcast/outlook';
import { describeStatement } from '@/lib/text/outlookLabels';

import { buildGrid, buildSampler } from './grids';
import { EASTWARD_FIELD } from './storms';

/** By default the frame is new, and `rectangles` move east at 1 km a minute. */
export function buildOutlook(rectangles, { vantage, rangeKm, ...input } = {}) {
  const sampler = buildSampler(buildGrid(...rectangles), { vantage, rangeKm });
  return getOutlook({ sampler, ageMin: 0, frameStatus: 'current', motion: EASTWARD_FIELD, ...input });
}

/** Returns the text of the headline and of each detail. */
export function getOutlookLines(rectangles, options) {
  return buildOutlook(rectangles, options).statements.map((statement) => describeStatement(statement, null));
}
