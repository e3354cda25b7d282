import type { SkFont } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { measureCanvasLabel } from '@/components/ar/CanvasLabel';
import type { CameraAttitude } from '@/lib/attitude/types';
import type { ArGeometry } from '@/lib/hooks/ar/useArGeometry';
import { useDerivedReducer } from '@/lib/hooks/ar/useDerivedReducer';
import type { RainSampler } from '@/lib/rain/rainSampler';
import { getProjectedElevationDeg } from '@/lib/rain/skyProjection';
import { listDistanceArcs } from '@/lib/sky/distanceArcs';
import { getSkyFeatures } from '@/lib/sky/skyFeatures';
import { EMPTY_LABEL_LAYOUT, layOutSkyLabels, type SkyLabelInput } from '@/lib/sky/skyLabelLayout';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { formatWholeKm } from '@/lib/text/format';
import { describeCallout } from '@/lib/text/rainLabels';

import { ArcLabel } from './ArcLabel';
import { Callout } from './Callout';

interface SkyLabelsProps {
  sampler: RainSampler;
  hasCallouts: boolean;
  attitude: SharedValue<CameraAttitude | null>;
  geometry: ArGeometry;
  font: SkFont;
}

/** The text on the sky canvas. It is measured here, and placed on the UI thread for each sensor sample. */
export function SkyLabels({ sampler, hasCallouts, attitude, geometry, font }: SkyLabelsProps): ReactNode {
  const virtualHeightM = useSettingsStore((settings) => settings.virtualHeightM);
  const arcLabels = useMemo(
    () =>
      listDistanceArcs(virtualHeightM).map(({ distanceKm, elevationDeg }) => {
        const text = formatWholeKm(distanceKm);
        return { text, elevationDeg, size: measureCanvasLabel({ text, font, variant: 'scale' }) };
      }),
    [font, virtualHeightM],
  );
  const callouts = useMemo(
    () =>
      (hasCallouts ? getSkyFeatures(sampler).calloutCells : []).map((cell) => {
        const text = describeCallout(cell);
        return {
          id: `${cell.centre.column},${cell.centre.row}`,
          text,
          bearingDeg: cell.bearingDeg,
          elevationDeg: getProjectedElevationDeg(virtualHeightM, cell.distanceKm),
          size: measureCanvasLabel({ text, font, variant: 'callout' }),
        };
      }),
    [font, hasCallouts, sampler, virtualHeightM],
  );

  const { viewport, clearArea, centreLabelRect } = geometry;
  const layoutInput = useDerivedValue<SkyLabelInput>(() => ({
    attitude: attitude.get(),
    viewport,
    clearArea,
    centreLabelRect: centreLabelRect.get(),
    arcLabels,
    callouts,
  }));
  const layout = useDerivedReducer(layOutSkyLabels, layoutInput, EMPTY_LABEL_LAYOUT);

  return (
    <>
      {arcLabels.map(({ text }, index) => (
        <ArcLabel key={text} index={index} text={text} font={font} layout={layout} />
      ))}
      {callouts.map(({ id, text }) => (
        <Callout key={id} id={id} text={text} font={font} layout={layout} />
      ))}
    </>
  );
}
