import type { AppDependencies, FileStore } from '@/lib/dependencies';
import { getRadar } from '@/lib/radar/catalogue';
import { STANDARD_RANGE_KM } from '@/lib/radar/selectRadar';
import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarSource } from '@/lib/source/radarSource';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM } from '@/lib/source/sampleRadarSource';

import { createFakeCameraView } from './createFakeCameraView';
import { createFakeMap } from './createFakeMap';
import { createFakePermissions, createFakeWatchAttitude, createFakeWatchPosition } from './fakeDevice';
import { type FakeOptionsInput, fakeOptionsSchema } from './fakeOptions';
import { applyNetworkConditions, createFakeRadarSource } from './fakeRadarSource';
import { createMemoryFileStore } from './memoryFileStore';

/** Caches the frames of the radar at the default fake position. */
async function fillFrameStore(frameStore: FileStore, source: RadarSource): Promise<void> {
  for (const frame of await source.listFrames(getRadar(SAMPLE_RADAR_ID).productIds[SAMPLE_RANGE_KM])) {
    await frameStore.writeFile(getFrameFileName(frame), await source.fetchFrame(frame));
  }
}

export function createFakeDependencies(input: FakeOptionsInput): AppDependencies {
  const options = fakeOptionsSchema.parse(input);
  const radarSource = createFakeRadarSource(options);
  const frameStore = createMemoryFileStore();
  if (options.hasCachedFrames) void fillFrameStore(frameStore, radarSource);
  // Every real radar offers both ranges, so the range fallback shows only with an altered catalogue.
  if (options.standardRangeOnlyRadarId)
    getRadar(options.standardRangeOnlyRadarId).ranges = [STANDARD_RANGE_KM];

  return {
    radarSource: applyNetworkConditions(radarSource, options),
    frameStore,
    mapImageStore: createMemoryFileStore(),
    watchPosition: createFakeWatchPosition(options),
    watchAttitude: createFakeWatchAttitude(options),
    permissions: createFakePermissions(options),
    CameraView: createFakeCameraView(options),
    map: options.hasMap ? createFakeMap(options) : null,
  };
}
