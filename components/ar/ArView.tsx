import type { SkFont } from '@shopify/react-native-skia';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useDependencies } from '@/lib/dependencies';
import type { ActiveFeed } from '@/lib/feed/failover';
import type { Size } from '@/lib/geo/rect';
import { useArGeometry } from '@/lib/hooks/ar/useArGeometry';
import { useArMode } from '@/lib/hooks/ar/useArMode';
import { useArNotice } from '@/lib/hooks/ar/useArNotice';
import { useArRain } from '@/lib/hooks/ar/useArRain';
import { useCameraAttitude } from '@/lib/hooks/ar/useCameraAttitude';
import { useSunDirection } from '@/lib/hooks/ar/useSunDirection';
import { useDeclinationDeg } from '@/lib/hooks/location/useDeclinationDeg';
import { useDeviceStore } from '@/lib/stores/deviceStore';

import { DragToRotate } from './alignment/DragToRotate';
import { HeadingOffsetChip } from './alignment/HeadingOffsetChip';
import { SunMarker } from './alignment/SunMarker';
import { ArCard } from './ArCard';
import { ArLayout } from './ArLayout';
import { ArPlaybackBar } from './ArPlaybackBar';
import { ArStateCard } from './ArStateCard';
import { CentreLabel } from './CentreLabel';
import { CoverageHelp } from './CoverageHelp';
import { HeadingStrip } from './HeadingStrip';
import { ExpandedPlanView } from './plan/ExpandedPlanView';
import { RadarSummary } from './RadarSummary';
import { SkyCanvas } from './sky/SkyCanvas';
import { VantageChip } from './VantageChip';

interface ArViewProps {
  /** Null until there is a radar to show. */
  feed: ActiveFeed | null;
  viewport: Size;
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
  const rain = useArRain(feed);
  const frame = rain?.scene.frame ?? null;
  const notice = useArNotice({ feed, frame, attitudeStatus: status, hasCameraFailed });
  const geometry = useArGeometry(sharedAttitude, viewport);
  const mode = useArMode(throttledAttitudeStore, rain !== null);
  const sun = useSunDirection(feed);
  const hasCompass = status !== 'unavailable';
  const hasCameraImage = isCameraGranted === true && !hasCameraFailed;
  const canvasProps = { attitude: sharedAttitude, geometry, font };

  return (
    <>
      {hasCameraImage && (
        <CameraView style={StyleSheet.absoluteFill} onMountError={() => setHasCameraFailed(true)} />
      )}
      {/* The key stops a new product's texture from being drawn with the previous product's uniforms. */}
      {rain && mode.isSkyVisible && (
        <SkyCanvas
          key={rain.scene.frame.productId}
          rain={rain}
          {...canvasProps}
          hasCameraImage={hasCameraImage}
          isAligning={mode.isAligning}
        />
      )}
      {sun && mode.isAligning && mode.isSkyVisible && (
        <SunMarker sun={sun} attitude={sharedAttitude} viewport={viewport} />
      )}
      {(mode.isAligning || !hasCompass) && <DragToRotate viewport={viewport} />}
      <ArLayout
        geometry={geometry}
        headingStrip={
          <HeadingStrip
            attitude={sharedAttitude}
            throttledAttitudeStore={throttledAttitudeStore}
            sampler={rain?.scene.sampler}
            targetBearingDeg={rain?.target?.bearingDeg}
            hasCompass={hasCompass}
            onPress={mode.toggleAlignment}
          />
        }
        summary={
          feed && <RadarSummary feed={feed} frame={frame} estimateLeadMin={rain?.estimate.scene?.leadMin} />
        }
        notice={notice && <NoticeBanner notice={notice} />}
        chip={
          <>
            <VantageChip />
            <HeadingOffsetChip />
          </>
        }
        stateCard={<ArStateCard feed={feed} />}
        rain={
          rain && {
            centreLabel: !mode.isAligning && (
              <CentreLabel
                rain={rain}
                throttledAttitudeStore={throttledAttitudeStore}
                arrangement={geometry.arrangement}
              />
            ),
            coverageHelp: <CoverageHelp />,
            expandedPlanView: !mode.isSkyVisible && (
              <ExpandedPlanView rain={rain} {...canvasProps} mode={mode} isStalled={status === 'stalled'} />
            ),
            card: (
              <ArCard
                rain={rain}
                {...canvasProps}
                mode={mode}
                sun={sun}
                throttledAttitudeStore={throttledAttitudeStore}
              />
            ),
            playback: !mode.isAligning && (
              <ArPlaybackBar
                playback={rain.playback}
                estimate={rain.estimate}
                isRefreshing={feed?.isRefreshing}
              />
            ),
          }
        }
      />
    </>
  );
}
