import { screen } from '@testing-library/react-native';

import { performAction, pressControl } from './app';

/** Returns the props of the map's native children whose component name ends with `typeSuffix`. */
function getChildProps(typeSuffix) {
  const map = screen.getByTestId('map', { includeHiddenElements: true });
  return map.children.filter((child) => child.type.endsWith(typeSuffix)).map((child) => child.props);
}

function toMapEvent({ lat, lon }) {
  return { nativeEvent: { coordinate: { latitude: lat, longitude: lon } } };
}

export const getMarkers = () => getChildProps('Marker');
export const getCircles = () => getChildProps('Circle');

/** `identifier` is a radar id or `vantage`. */
export function getMarker(identifier) {
  return getMarkers().find((marker) => marker.identifier === identifier);
}

/** Returns `{ uri, north, east, south, west }` for each overlay. The native props differ by platform. */
export function getOverlays() {
  return getChildProps('Overlay').map(({ image, bounds }) => {
    const corners = Array.isArray(bounds) ? bounds : [bounds.northEast, bounds.southWest].map(Object.values);
    const [[north, east], [south, west]] = corners;
    return { uri: image.uri ?? image, north, east, south, west };
  });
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

/** Returns `idle`, `overlaid` or `active`, from the image that the marker shows. */
export function getMarkerState(radarId) {
  return JSON.stringify(getMarker(radarId).image).match(/radar-(\w+)\.png/)[1];
}
