import type { AppDependencies, FileStore } from '@/lib/dependencies';
import { getRadar } from '@/lib/radar/catalogue';
import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarSource } from '@/lib/source/radarSource';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM } from '@/lib/source/sampleRadarSource';

import { createFakeCameraView } from './createFakeCameraView';
import { createFakeMap } from './createFakeMap';
import { createFakePermissions, createFakeWatchAttitude, createFakeWatchPosition } from './fakeDevice';
import type { FakeOptions } from './fakeOptions';
import type { FakePoseStore } from './fakePoseStore';
import { applyNetworkConditions, createFakeRadarSource } from './fakeRadarSource';
import { createMemoryFileStore } from './memoryFileStore';

/** Caches the frames of the radar at the default fake position. */
async function fillFrameStore(frameStore: FileStore, source: RadarSource): Promise<void> {
  const { frames } = await source.listFrames(getRadar(SAMPLE_RADAR_ID).productIds[SAMPLE_RANGE_KM]);
  for (const frame of frames) {
    await frameStore.writeFile(getFrameFileName(frame), await source.fetchFrame(frame));
  }
}

export function createFakeDependencies(options: FakeOptions, poseStore: FakePoseStore): AppDependencies {
  const radarSource = createFakeRadarSource(options);
  const frameStore = createMemoryFileStore();
  if (options.hasCachedFrames) void fillFrameStore(frameStore, radarSource);

  return {
    radarSource: applyNetworkConditions(radarSource, options),
    frameStore,
    mapImageStore: createMemoryFileStore(),
    watchPosition: createFakeWatchPosition(options),
    watchAttitude: createFakeWatchAttitude(options, poseStore),
    permissions: createFakePermissions(options),
    CameraView: createFakeCameraView(options, poseStore),
    map: options.hasMap ? createFakeMap(options) : null,
  };
}
