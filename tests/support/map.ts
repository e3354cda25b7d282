import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { TRANSPARENT_IMAGE_URI } from '@/components/map/GroundOverlay';
import { colors } from '@/constants/theme';
import { IMAGE_LOAD_DELAY_MS } from '@/lib/hooks/map/useLoadedImages';

import { advanceTime, launchApp, navigateTo, performAction, pressControl } from './app';

const STATE_BY_PIN_COLOR = {
  [colors.muted]: 'idle',
  [colors.mapBlue]: 'overlaid',
  [colors.success]: 'active',
};

export async function openMap(overlayRadarIds = []) {
  await launchApp({ overlayRadarIds });
  await navigateTo('/map');
}

/** Returns the native map, visible or hidden, or null while it is unmounted. */
export function findMapView() {
  return screen.queryByTestId('map', { includeHiddenElements: true });
}

/** Returns the map's native children whose component name ends with `typeSuffix`. */
function getChildViews(typeSuffix) {
  return findMapView()?.children.filter((child) => child.type.endsWith(typeSuffix)) ?? [];
}

const getChildProps = (typeSuffix) => getChildViews(typeSuffix).map((child) => child.props);

function toMapEvent({ lat, lon }) {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lon } } };
}

export const getMarkers = () => getChildProps('Marker');
export const getOverlayViews = () => getChildViews('Overlay');

/** Returns the props of each coverage outline, with `isFilled` for one that is marked as unknown. */
export function getOutlines() {
  return getChildProps('Polygon').map((props) => ({ ...props, isFilled: props.fillColor !== 'transparent' }));
}

export const waitForImageLoad = () => advanceTime(IMAGE_LOAD_DELAY_MS);

/** `identifier` is a radar id or `vantage`. */
export function getMarker(identifier) {
  return getMarkers().find((marker) => marker.identifier === identifier);
}

/** Returns `{ uri, north, east, south, west }` for each overlay that shows an image. */
export function getOverlays() {
  // The native props differ by platform.
  const overlays = getChildProps('Overlay').map(({ image, bounds }) => {
    const corners = Array.isArray(bounds) ? bounds : [bounds.northEast, bounds.southWest].map(Object.values);
    const [[north, east], [south, west]] = corners;
    return { uri: image.uri ?? image, north, east, south, west };
  });
  return overlays.filter(({ uri }) => uri !== TRANSPARENT_IMAGE_URI);
}

export function getOverlayProductIds() {
  return getOverlays().map(({ uri }) => uri.match(/IDR\d+/)[0]);
}

export function tapRadar(radarId) {
  return performAction(() => getMarker(radarId).onPress({ nativeEvent: {} }));
}

export async function pressRadarAction(radarId, buttonName) {
  await tapRadar(radarId);
  await pressControl(buttonName);
  await pressControl('Close');
}

export function dragVantageMarker(point) {
  return performAction(() => getMarker('vantage').onDragEnd(toMapEvent(point)));
}

/** `handlerName` is `onPress` or `onLongPress`. */
export function touchMap(handlerName, point) {
  return performAction(() => screen.getByTestId('map').props[handlerName](toMapEvent(point)));
}

/** Returns the target of the last animation since `panMap`, or else the region that the map opens with. */
export function getMapRegion() {
  return MapView.prototype.animateToRegion.mock.lastCall?.[0] ?? findMapView().props.initialRegion;
}

export async function panMap(region) {
  await fireEvent(findMapView().parent, 'touchStart');
  MapView.prototype.animateToRegion.mockClear();
  await performAction(() => findMapView().props.onRegionChangeComplete({ nativeEvent: { region } }));
}

/** With the active radar, these fill the map. The oldest is Wollongong. */
export const NINE_RADAR_IDS = [
  'IDR03',
  'IDR04',
  'IDR06',
  'IDR07',
  'IDR08',
  'IDR14',
  'IDR16',
  'IDR17',
  'IDR19',
];

/** Returns `idle`, `overlaid` or `active`, from the marker's image or pin color. */
export function getMarkerState(radarId) {
  const { image, pinColor } = getMarker(radarId);
  return image ? JSON.stringify(image).match(/radar-(\w+)\.png/)[1] : STATE_BY_PIN_COLOR[pinColor];
}
