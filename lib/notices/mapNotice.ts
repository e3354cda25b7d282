import { getFrameTimeMs } from '@/lib/feed/frameAge';
import { findMinimum } from '@/lib/geo/extrema';
import type { LatLon } from '@/lib/geo/sphere';
import type { LocationConditions } from '@/lib/location/locationConditions';
import type { MapLayer } from '@/lib/map/mapLayer';
import {
  findCoverageSuggestion,
  findOutOfRangeDistanceKm,
  isCovered,
  isOutsideRadarNetwork,
} from '@/lib/radar/coverage';
import type { RadarPreferences } from '@/lib/radar/selectRadar';
import { type FailureCause, isConnectionFailure } from '@/lib/source/requestError';
import { describeFailure } from '@/lib/text/feedLabels';
import { describeMissingCoverage } from '@/lib/text/radarLabels';

import { describeOutage, FAST_CLOCK_NOTICE, getOfflineNotice } from './feedNotices';
import { getPositionNotice } from './locationNotices';
import { type Notice, selectNotice } from './notice';

const SHOW_DETAILS = { label: 'Details', destination: 'overlays' } as const;

interface MapConditions {
  /** The live layers that are on the map. */
  layers: MapLayer[];
  location: LocationConditions;
  preferences: RadarPreferences;
  failoverNotice: Notice | null;
  dismissedMessages: string[];
}

/** A majority is sufficient for a connection failure, because a feed that reused its listing has made no request. */
function findSharedFailure(layers: MapLayer[]): FailureCause | null {
  const failures = layers.map(({ feed }) => feed.failure);
  const connectionFailures = failures.filter(isConnectionFailure);
  if (connectionFailures.length > failures.length / 2) return connectionFailures[0];
  return failures.includes(null) ? null : (failures.at(0) ?? null);
}

/** Returns the notice for a failure of the connection or the service, as opposed to some radars. */
function getServiceNotice(layers: MapLayer[]): Notice | null {
  const failure = findSharedFailure(layers);
  if (!failure) return null;

  const isOffline = isConnectionFailure(failure);
  const frames = layers.flatMap(({ feed }) => feed.latestFrame ?? []);
  if (frames.length > 0) {
    // A connection failure has no second line, which would cover more of the map.
    const notice = getOfflineNotice(findMinimum(frames, getFrameTimeMs), isOffline ? null : failure);
    return { ...notice, action: SHOW_DETAILS };
  }

  const message = isOffline ? 'Offline – no saved images' : 'No radar data available';
  return { topic: 'offline', message, detail: describeFailure(failure) };
}

function getCoverageNotice(position: LatLon, { layers, preferences }: MapConditions): Notice | null {
  const activeProduct = layers.find(({ state }) => state === 'active')?.feed.product;
  if (!activeProduct || isCovered(position, activeProduct)) return null;

  const suggestion = findCoverageSuggestion(position, preferences);
  return {
    topic: 'radar',
    message: 'Out of radar range',
    ...(suggestion
      ? { action: suggestion }
      : { detail: describeMissingCoverage(findOutOfRangeDistanceKm(position)) }),
    // The user may have chosen a distant radar in order to watch it.
    isDismissible: preferences.radarOverrideId !== null,
  };
}

function hasRecentImage({ feed, status }: MapLayer): boolean {
  return status !== 'noData' && feed.latestFrame !== null && !feed.isStale;
}

function describeFailingRadar(layer: MapLayer): string {
  const { feed } = layer;
  if (feed.health === 'notReporting') return describeOutage(feed);
  return `${feed.product.radar.name} ${hasRecentImage(layer) ? 'is not updating' : 'has no current image'}`;
}

function describeFailingRadars(layers: MapLayer[]): string {
  return `${layers.length} radars ${layers.some(hasRecentImage) ? 'are not updating' : 'have no current image'}`;
}

function getRadarNotice(layers: MapLayer[]): Notice | null {
  const failingLayers = layers.filter(({ status }) => status !== 'current' && status !== 'loading');
  if (failingLayers.length === 0) return null;
  if (failingLayers.some(({ feed }) => feed.isDeviceClockFast && feed.health === 'reporting')) {
    return { ...FAST_CLOCK_NOTICE, isDismissible: false };
  }

  const [layer, ...otherLayers] = failingLayers;
  const text =
    otherLayers.length > 0
      ? { message: describeFailingRadars(failingLayers) }
      : { message: describeFailingRadar(layer), detail: describeFailure(layer.feed.failure) };
  return { topic: 'radar', ...text, action: SHOW_DETAILS };
}

function describeMissingVantage({ isAwaitingFix, areServicesOff }: LocationConditions): string {
  return isAwaitingFix && !areServicesOff
    ? 'Finding your location. Tap the map to place it by hand.'
    : 'Tap the map to place your vantage point';
}

/** Returns the most serious notice that the user has not dismissed. */
export function getMapNotice(conditions: MapConditions): Notice | null {
  const { layers, location, failoverNotice, dismissedMessages } = conditions;
  if (!location.position) return { topic: 'location', message: describeMissingVantage(location) };
  if (isOutsideRadarNetwork(location.position)) return { topic: 'location', message: 'No radar coverage' };

  const notices = [
    getServiceNotice(layers),
    getCoverageNotice(location.position, conditions),
    getRadarNotice(layers),
    getPositionNotice(location),
    failoverNotice,
  ];
  return selectNotice(notices, dismissedMessages);
}
