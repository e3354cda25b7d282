import { PHONES, type Scenario } from './scenario';

const SYDNEY = { lat: -33.87, lon: 151.21 };
const SYDNEY_OUTAGE = { position: SYDNEY, stoppedRadarIds: ['IDR71'] };

export const FEED_SCENARIOS: Scenario[] = [
  { name: 'feed-failover', expectedText: 'Showing Wollongong', fakeOptions: SYDNEY_OUTAGE },
  {
    name: 'feed-failover-distant',
    expectedText: 'Light rain may be missed',
    devices: PHONES,
    fakeOptions: { position: SYDNEY, stoppedRadarIds: ['IDR71', 'IDR03'] },
  },
  {
    name: 'feed-override-outage',
    expectedText: 'Use Wollongong',
    devices: PHONES,
    settings: { radarOverrideId: 'IDR71' },
    fakeOptions: SYDNEY_OUTAGE,
  },
  { name: 'feed-slow', expectedText: 'connection is slow', fakeOptions: { latencyMs: 60_000 } },
  { name: 'feed-unreadable', expectedText: 'couldn’t be read', fakeOptions: { hasTruncatedFrames: true } },
  {
    name: 'feed-refused',
    expectedText: 'Bureau refused',
    fakeOptions: { httpStatus: 403, hasCachedFrames: true },
  },
  { name: 'feed-fast-clock', expectedText: 'clock is fast', fakeOptions: { clockErrorMinutes: 240 } },
  {
    name: 'feed-distant-coverage',
    expectedText: 'Use Woomera',
    fakeOptions: { position: { lat: -32.44, lon: 139.04 } },
  },
  {
    name: 'feed-under-strip',
    expectedText: 'No radar image reaches',
    fakeOptions: { position: { lat: -21.53, lon: 133.89 } },
  },
];
