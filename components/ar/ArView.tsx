import type { SkFont } from '@shopify/react-native-skia';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner';
import { PlaybackBar } from '@/components/PlaybackBar';
import { useDependencies } from '@/lib/dependencies';
import type { ActiveFeed } from '@/lib/feed/failover';
import { findFrameAt, getStepTimesMs } from '@/lib/feed/timeline';
import { useArGeometry } from '@/lib/hooks/ar/useArGeometry';
import { useArNotice } from '@/lib/hooks/ar/useArNotice';
import { useCameraAttitude } from '@/lib/hooks/ar/useCameraAttitude';
import { usePlanViewMode } from '@/lib/hooks/ar/usePlanViewMode';
import { useRainScene } from '@/lib/hooks/ar/useRainScene';
import { useDeclinationDeg } from '@/lib/hooks/location/useDeclinationDeg';
import { usePlayback } from '@/lib/hooks/usePlayback';
import type { Viewport } from '@/lib/rain/skyProjection';
import { selectPlanScale } from '@/lib/sky/planView';
import { useDeviceStore } from '@/lib/stores/deviceStore';

import { ArLayout } from './ArLayout';
import { ArStateCard } from './ArStateCard';
import { CentreLabel } from './CentreLabel';
import { CoverageHelp } from './CoverageHelp';
import { DragToRotate } from './DragToRotate';
import { HeadingStrip } from './HeadingStrip';
import { NearestRainLine } from './NearestRainLine';
import { CompactPlanView } from './plan/CompactPlanView';
import { ExpandedPlanView } from './plan/ExpandedPlanView';
import { RadarSummary } from './RadarSummary';
import { SkyCanvas } from './sky/SkyCanvas';
import { VantageChip } from './VantageChip';

interface ArViewProps {
  /** Null until there is a radar to show. */
  feed: ActiveFeed | null;
  viewport: Viewport;
  font: SkFont | null;
}

export function ArView({ feed, viewport, font }: ArViewProps): ReactNode {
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
  const hasCameraImage = isCameraGranted === true && !hasCameraFailed;
  const target = scene?.nearestRain?.distanceKm ? scene.nearestRain : null;
  const geometry = useArGeometry(sharedAttitude, viewport);
  const [planViewMode, setPlanViewMode] = usePlanViewMode(throttledAttitudeStore);
  const isSkyVisible = planViewMode === 'compact';
  const planProps = {
    loopFrames: frames,
    attitude: sharedAttitude,
    viewport,
    scale: selectPlanScale(target?.distanceKm ?? 0),
    travelBearingDeg: null,
    font,
  };

  return (
    <>
      {hasCameraImage && (
        <CameraView style={StyleSheet.absoluteFill} onMountError={() => setHasCameraFailed(true)} />
      )}
      {/* The key stops a new product's texture from being drawn with the previous product's uniforms. */}
      {scene && isSkyVisible && (
        <SkyCanvas
          key={scene.frame.productId}
          sampler={scene.sampler}
          loopFrames={frames}
          attitude={sharedAttitude}
          geometry={geometry}
          font={font}
          hasCameraImage={hasCameraImage}
          isEstimate={false}
          hasCallouts={!playback.isPlaying && !isStale}
        />
      )}
      {!hasCompass && <DragToRotate viewport={viewport} onRotate={rotateHeading} />}
      <ArLayout
        geometry={geometry}
        headingStrip={
          <HeadingStrip
            attitude={sharedAttitude}
            throttledAttitudeStore={throttledAttitudeStore}
            sampler={scene?.sampler}
            targetBearingDeg={target?.bearingDeg}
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
                arrangement={geometry.arrangement}
              />
            ),
            coverageHelp: <CoverageHelp />,
            expandedPlanView: !isSkyVisible && (
              <ExpandedPlanView
                {...planProps}
                sampler={scene.sampler}
                onCollapse={planViewMode === 'tapped' ? () => setPlanViewMode('compact') : null}
              />
            ),
            nearestRain: (
              <NearestRainLine
                planView={
                  isSkyVisible && (
                    <CompactPlanView
                      {...planProps}
                      sampler={scene.sampler}
                      onExpand={() => setPlanViewMode('tapped')}
                    />
                  )
                }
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
