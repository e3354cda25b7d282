import type { CameraViewProps } from 'expo-camera';
import { type ComponentType, createContext, type Ref, useContext } from 'react';
import type { MapMarkerProps, MapOverlayProps, MapPolygonProps, MapViewProps } from 'react-native-maps';

import type { WatchAttitude } from '@/lib/attitude/types';
import type { DeviceLocationSource, Position } from '@/lib/geo/position';
import type { LocationAccess } from '@/lib/location/locationState';
import type { MapRegion } from '@/lib/map/mapRegion';
import type { MapProjection } from '@/lib/map/measureScreenView';
import type { RadarSource } from '@/lib/source/radarSource';

/** One flat directory of cache files. */
export interface FileStore {
  listFileNames: () => string[];
  getByteCount: () => number;
  findFileUri: (fileName: string) => string | null;
  /** Rejects if the file is missing. */
  readFile: (fileName: string) => Promise<Uint8Array>;
  /** Replaces the file atomically, and resolves with its URI. */
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<string>;
  /** Does nothing if the file is missing. */
  deleteFile: (fileName: string) => void;
}

export interface PositionListener {
  onPosition: (position: Position) => void;
  /** The system's cached position, which may be of any age and from any source. */
  onLastKnownPosition: (position: Position) => void;
  /** The watch has ended. */
  onError: () => void;
}

/** Starts a position watch and returns the function that stops it. */
export type WatchPosition = (source: DeviceLocationSource, listener: PositionListener) => () => void;

export interface Permissions {
  getCameraAccess: () => Promise<boolean>;
  requestCameraAccess: () => Promise<boolean>;
  getLocationAccess: () => Promise<LocationAccess>;
  requestLocationAccess: () => Promise<LocationAccess>;
  openAppSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
}

export interface MapHandle extends MapProjection {
  animateToRegion: (region: MapRegion) => void;
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps & { ref?: Ref<MapHandle> }>;
  Marker: ComponentType<MapMarkerProps>;
  Overlay: ComponentType<MapOverlayProps>;
  Polygon: ComponentType<MapPolygonProps>;
}

/** Everything that an entry point supplies: native implementations in production, fakes in `dev/`. */
export interface AppDependencies {
  radarSource: RadarSource;
  frameStore: FileStore;
  mapImageStore: FileStore;
  watchPosition: WatchPosition;
  watchAttitude: WatchAttitude;
  permissions: Permissions;
  CameraView: ComponentType<CameraViewProps>;
  /** Null in a build that cannot mount a map. */
  map: MapComponents | null;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
