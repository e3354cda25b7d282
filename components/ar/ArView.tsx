import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner';
import { PlaybackBar } from '@/components/PlaybackBar';
import { useDependencies } from '@/lib/dependencies';
import type { ActiveFeed } from '@/lib/feed/failover';
import { findFrameAt, getStepTimesMs } from '@/lib/feed/timeline';
import { useArNotice } from '@/lib/hooks/ar/useArNotice';
import { useCameraAttitude } from '@/lib/hooks/ar/useCameraAttitude';
import { useRainScene } from '@/lib/hooks/ar/useRainScene';
import { useDeclinationDeg } from '@/lib/hooks/location/useDeclinationDeg';
import { usePlayback } from '@/lib/hooks/usePlayback';
import type { Viewport } from '@/lib/rain/skyProjection';
import { useDeviceStore } from '@/lib/stores/deviceStore';

import { ArLayout } from './ArLayout';
import { ArStateCard } from './ArStateCard';
import { CentreLabel } from './CentreLabel';
import { CoverageHelp } from './CoverageHelp';
import { DragToRotate } from './DragToRotate';
import { HeadingStrip } from './HeadingStrip';
import { NearestRainLine } from './NearestRainLine';
import { RadarSummary } from './RadarSummary';
import { SkyOverlay } from './SkyOverlay';
import { VantageChip } from './VantageChip';

interface ArViewProps {
  /** Null until there is a radar to show. */
  feed: ActiveFeed | null;
  viewport: Viewport;
}

export function ArView({ feed, viewport }: ArViewProps): ReactNode {
  // On Android, deactivation rejects when the activity has already been destroyed.
  useKeepAwake('ar-view', { suppressDeactivateWarnings: true });
  const { CameraView, watchAttitude } = useDependencies();
  const isCameraGranted = useDeviceStore((state) => state.isCameraGranted);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { sharedAttitude, throttledAttitudeStore, status, rotateHeading } = useCameraAttitude(
    watchAttitude,
    useDeclinationDeg(),
  );
  const frames = feed?.frames ?? [];
  const playback = usePlayback(getStepTimesMs(frames));
  const frame = findFrameAt(frames, playback.timeMs);
  const scene = useRainScene(frame);
  const notice = useArNotice({ feed, frame, attitudeStatus: status, hasCameraFailed });
  const hasCompass = status !== 'unavailable';
  const isCurrent = frame === feed?.currentFrame;
  const isStale = feed?.isStale ?? false;

  return (
    <>
      {isCameraGranted && !hasCameraFailed && (
        <CameraView style={StyleSheet.absoluteFill} onMountError={() => setHasCameraFailed(true)} />
      )}
      {/* The key stops a new product's texture from being drawn with the previous product's uniforms. */}
      {scene && (
        <SkyOverlay
          key={scene.frame.productId}
          sampler={scene.sampler}
          loopFrames={frames}
          attitude={sharedAttitude}
          viewport={viewport}
        />
      )}
      {!hasCompass && <DragToRotate viewport={viewport} onRotate={rotateHeading} />}
      <ArLayout
        viewport={viewport}
        headingStrip={
          <HeadingStrip
            attitude={sharedAttitude}
            throttledAttitudeStore={throttledAttitudeStore}
            sectorLevels={scene?.sectorLevels}
            hasCompass={hasCompass}
          />
        }
        summary={feed && <RadarSummary feed={feed} frame={frame} />}
        notice={notice && <NoticeBanner notice={notice} />}
        chip={<VantageChip />}
        stateCard={<ArStateCard feed={feed} />}
        rain={
          scene && {
            centreLabel: (
              <CentreLabel
                scene={scene}
                throttledAttitudeStore={throttledAttitudeStore}
                isCurrent={isCurrent}
                isStale={isStale}
              />
            ),
            centreAction: <CoverageHelp />,
            nearestRain: (
              <NearestRainLine
                scene={scene}
                throttledAttitudeStore={throttledAttitudeStore}
                isCurrent={isCurrent}
                isStale={isStale}
              />
            ),
            playback: <PlaybackBar playback={playback} isRefreshing={feed?.isRefreshing} />,
          }
        }
      />
    </>
  );
}
