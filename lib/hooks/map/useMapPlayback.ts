import { type Playback, usePlayback } from '@/lib/hooks/usePlayback';
import type { GroundImage } from '@/lib/map/groundTiles';
import { getLoadProgress, type LoadProgress, type MapLayer } from '@/lib/map/mapLayer';
import {
  getGroundTime,
  getMapStepTimesMs,
  getStepTime,
  type MapTime,
  planPlaybackSteps,
} from '@/lib/map/mapTimeline';
import type { MercatorView } from '@/lib/map/mercatorView';
import type { Mosaic, MosaicSource } from '@/lib/map/mosaic';

export interface MapPlayback {
  playback: Playback;
  /** Empty without playback, or if no radar is on screen. */
  steps: Mosaic[];
  /** The sources of the step on the canvas, or null while the ground overlays show the rain. */
  canvasSources: MosaicSource[] | null;
  time: MapTime | null;
  progress: LoadProgress | null;
}

/** `layers` are the ones on the map. Without any, it does not move the shared cursor. */
export function useMapPlayback(
  layers: MapLayer[],
  groundImages: GroundImage[] | null,
  screenView: MercatorView | null,
): MapPlayback {
  const feeds = layers.map(({ feed }) => feed);
  const stepTimesMs = getMapStepTimesMs(feeds);
  const playback = usePlayback(stepTimesMs);
  const steps = screenView ? planPlaybackSteps(feeds, stepTimesMs, screenView) : [];
  const canvasSources =
    screenView && stepTimesMs.length > 0 ? (steps.at(playback.stepIndex)?.sources ?? []) : null;

  return {
    playback,
    steps,
    canvasSources,
    time: canvasSources
      ? getStepTime(canvasSources, stepTimesMs[playback.stepIndex])
      : getGroundTime(groundImages ?? []),
    progress: getLoadProgress(layers, canvasSources !== null),
  };
}
