import type { SkFont } from '@shopify/react-native-skia';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useDependencies } from '@/lib/dependencies';
import type { ActiveFeed } from '@/lib/feed/failover';
import { useArGeometry } from '@/lib/hooks/ar/useArGeometry';
import { useArNotice } from '@/lib/hooks/ar/useArNotice';
import { useArTimeline } from '@/lib/hooks/ar/useArTimeline';
import { useCameraAttitude } from '@/lib/hooks/ar/useCameraAttitude';
import { usePlanViewMode } from '@/lib/hooks/ar/usePlanViewMode';
import { useDeclinationDeg } from '@/lib/hooks/location/useDeclinationDeg';
import { useNowcast } from '@/lib/hooks/useNowcast';
import type { Viewport } from '@/lib/rain/skyProjection';
import { selectPlanScale } from '@/lib/sky/planView';
import { useDeviceStore } from '@/lib/stores/deviceStore';

import { AlignmentCard } from './alignment/AlignmentCard';
import { DragToRotate } from './alignment/DragToRotate';
import { HeadingOffsetChip } from './alignment/HeadingOffsetChip';
import { SunMarker } from './alignment/SunMarker';
import { ArLayout } from './ArLayout';
import { ArPlaybackBar } from './ArPlaybackBar';
import { ArStateCard } from './ArStateCard';
import { CentreLabel } from './CentreLabel';
import { CoverageHelp } from './CoverageHelp';
import { HeadingStrip } from './HeadingStrip';
import { NowcastCard } from './NowcastCard';
import { CompactPlanView } from './plan/CompactPlanView';
import { ExpandedPlanView } from './plan/ExpandedPlanView';
import { RadarSummary } from './RadarSummary';
import { SkyCanvas } from './sky/SkyCanvas';
import { TurnArrow } from './TurnArrow';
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
  const { sharedAttitude, throttledAttitudeStore, status } = useCameraAttitude(
    watchAttitude,
    useDeclinationDeg(),
  );
  const frames = feed?.frames ?? [];
  const nowcast = useNowcast(feed);
  const { scene, playback, estimate, isPlaying, isAtPresent } = useArTimeline(feed, nowcast);
  const frame = scene?.frame ?? null;
  const notice = useArNotice({ feed, frame, attitudeStatus: status, hasCameraFailed });
  const hasCompass = status !== 'unavailable';
  const isCurrent = frame === feed?.currentFrame;
  const isStale = feed?.isStale ?? false;
  const hasCameraImage = isCameraGranted === true && !hasCameraFailed;
  // At any other time, the rain that the card names is somewhere else on the sky.
  const target = isAtPresent ? nowcast?.target : null;
  const geometry = useArGeometry(sharedAttitude, viewport);
  const [planViewMode, setPlanViewMode] = usePlanViewMode(throttledAttitudeStore);
  const isSkyVisible = planViewMode === 'compact';
  const [isAligning, setIsAligning] = useState(false);
  const planProps = {
    loopFrames: frames,
    attitude: sharedAttitude,
    viewport,
    scale: selectPlanScale(nowcast?.target?.distanceKm ?? 0),
    travelBearingDeg: nowcast?.travelBearingDeg ?? null,
    font,
  };

  function toggleAlignment(): void {
    setIsAligning(!isAligning && scene !== null);
    if (planViewMode === 'tapped') setPlanViewMode('compact');
  }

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
          isEstimate={scene.isEstimate}
          hasCallouts={!isPlaying && !isStale}
        />
      )}
      {isAligning && isSkyVisible && <SunMarker attitude={sharedAttitude} viewport={viewport} />}
      {(isAligning || !hasCompass) && <DragToRotate viewport={viewport} />}
      <ArLayout
        geometry={geometry}
        headingStrip={
          <HeadingStrip
            attitude={sharedAttitude}
            throttledAttitudeStore={throttledAttitudeStore}
            sampler={scene?.sampler}
            targetBearingDeg={target?.bearingDeg}
            hasCompass={hasCompass}
            onPress={toggleAlignment}
          />
        }
        summary={feed && <RadarSummary feed={feed} frame={frame} estimateLeadMin={estimate.scene?.leadMin} />}
        notice={notice && <NoticeBanner notice={notice} />}
        chip={
          <>
            <VantageChip />
            <HeadingOffsetChip />
          </>
        }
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
            card: isAligning ? (
              <AlignmentCard throttledAttitudeStore={throttledAttitudeStore} onDone={toggleAlignment} />
            ) : (
              nowcast && (
                <NowcastCard
                  nowcast={nowcast}
                  planView={
                    isSkyVisible && (
                      <CompactPlanView
                        {...planProps}
                        sampler={scene.sampler}
                        onExpand={() => setPlanViewMode('tapped')}
                      />
                    )
                  }
                  turnArrow={
                    target && (
                      <TurnArrow
                        sampler={scene.sampler}
                        target={target}
                        throttledAttitudeStore={throttledAttitudeStore}
                      />
                    )
                  }
                />
              )
            ),
            playback: !isAligning && (
              <ArPlaybackBar playback={playback} estimate={estimate} isRefreshing={feed?.isRefreshing} />
            ),
          }
        }
      />
    </>
  );
}
