import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { wrapDegrees } from '@/lib/geo/angles';
import { formatCssColor } from '@/lib/rain/palette';
import type { RainSampler } from '@/lib/rain/rainSampler';
import { SECTOR_WIDTH_DEG } from '@/lib/rain/rainSectors';
import { getBandBars } from '@/lib/sky/compassBand';
import { getSkyFeatures } from '@/lib/sky/skyFeatures';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { BAND_HEIGHT, listBearings, POINTS_PER_DEGREE } from './headingAxis';

/** The rain in each sector, on the same axis as `HeadingScale`. */
export const RainBand = memo(function RainBand({ sampler }: { sampler: RainSampler }): ReactNode {
  const normalise = useSettingsStore((settings) => settings.normalise);
  const { sectors } = getSkyFeatures(sampler);

  return listBearings(SECTOR_WIDTH_DEG).flatMap((bearingDeg) =>
    getBandBars(sectors[wrapDegrees(bearingDeg) / SECTOR_WIDTH_DEG], normalise).map(
      ({ color, bottom, top }, index) => (
        <View
          key={`${bearingDeg}/${index}`}
          testID="rain-sector"
          style={[
            styles.bar,
            {
              left: bearingDeg * POINTS_PER_DEGREE,
              bottom: bottom * BAND_HEIGHT,
              height: (top - bottom) * BAND_HEIGHT,
              backgroundColor: formatCssColor(color),
            },
          ]}
        />
      ),
    ),
  );
});

const styles = StyleSheet.create({
  bar: { position: 'absolute', width: SECTOR_WIDTH_DEG * POINTS_PER_DEGREE },
});
