import { render, screen } from '@testing-library/react-native';

import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildOutlook } from '@/tests/support/outlooks';
import { buildBand } from '@/tests/support/storms';

import { NowcastCard } from './NowcastCard';

const findChartTexts = (text) => screen.queryAllByText(text, { includeHiddenElements: true });

test('the chart marks each step whose air comes from outside the image', async () => {
  const vantage = getDestination(MELBOURNE_RADAR, 270, 100);

  await render(<NowcastCard nowcast={buildOutlook([buildBand(5, 0, 10)], { vantage })} />);

  expect(findChartTexts('?')).toHaveLength(8);
});

test.each([
  [false, 1],
  [true, 0],
])('with four statements and isCompact %s, the chart count is %i', async (isCompact, expectedCount) => {
  const outlook = buildOutlook([buildBand(5, -60, -8), buildBand(1, -8, 3), buildBand(9, 20, 22)]);

  await render(<NowcastCard nowcast={outlook} isCompact={isCompact} />);

  expect(findChartTexts('Chance of rain')).toHaveLength(expectedCount);
});
