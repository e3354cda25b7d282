import { getFrameFileName, parseFrameFileName } from '@/lib/source/frameFileName';
import { parseFrameListing } from '@/lib/source/frameListing';
import { buildListingPage } from '@/scripts/support/listingPage';

import { formatFrameTime } from './format';

describe.each([
  ['UTC midnight', '2027-01-16T00:00Z', '10:55', '11:00'],
  ['the UTC New Year', '2028-01-01T00:00Z', '10:55', '11:00'],
  ['the local New Year', '2027-12-31T13:00Z', '23:55', '00:00'],
  ['the start of daylight saving', '2027-10-02T16:00Z', '01:55', '03:00'],
  ['the end of daylight saving', '2027-04-03T16:00Z', '02:55', '02:00'],
])('across %s', (_boundary, boundaryTimestamp, timeBefore, timeAfter) => {
  const getTimeMs = (offsetMinutes) => Date.parse(boundaryTimestamp) + offsetMinutes * 60_000;
  const frames = [-5, 0].map((offsetMinutes) => ({
    productId: 'IDR023',
    timestamp: new Date(getTimeMs(offsetMinutes)).toISOString(),
  }));

  test('listed frames keep their order, and each has its local time and true age', () => {
    const listedFrames = parseFrameListing(buildListingPage(frames), 'IDR023');

    expect(listedFrames.map((frame) => formatFrameTime(frame, getTimeMs(3)))).toEqual([
      `${timeBefore} · 8 min ago`,
      `${timeAfter} · 3 min ago`,
    ]);
  });

  test('a cached frame keeps its true age', () => {
    const cachedFrame = parseFrameFileName(getFrameFileName(frames[0]));

    expect(formatFrameTime(cachedFrame, getTimeMs(7))).toBe(`${timeBefore} · 12 min ago`);
  });
});
