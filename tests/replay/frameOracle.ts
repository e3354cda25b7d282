import { PNG } from 'pngjs';

import { readRecordedPng } from './recording';
import { getDestination } from '../support/geography';

// Reads a 128 km frame with pngjs and the textbook projection, so that it shares no code with the app.

const PIXELS_PER_KM = 2;
const imageByFileName = new Map();

function getImage(fileName) {
  if (!imageByFileName.has(fileName)) imageByFileName.set(fileName, PNG.sync.read(readRecordedPng(fileName)));
  return imageByFileName.get(fileName);
}

function projectToPixel(radar, point) {
  const { sin, cos } = Math;
  const [radarLat, lat, lonDelta] = [radar.lat, point.lat, point.lon - radar.lon].map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  const scale =
    (PIXELS_PER_KM * 6371.0088) / (sin(radarLat) * sin(lat) + cos(radarLat) * cos(lat) * cos(lonDelta));
  return {
    x: Math.floor(256 + scale * cos(lat) * sin(lonDelta)),
    y: Math.floor(256 - scale * (cos(radarLat) * sin(lat) - sin(radarLat) * cos(lat) * cos(lonDelta))),
  };
}

/** An echo is any opaque pixel below the copyright strip that is not the caption's black. */
export function hasEchoAt({ fileName, radar }, point) {
  const { x, y } = projectToPixel(radar, point);
  if (x < 0 || x >= 512 || y < 16 || y >= 512) return false;
  const [red, green, blue, alpha] = getImage(fileName).data.subarray((y * 512 + x) * 4);
  return alpha > 0 && red + green + blue > 0;
}

export function findEchoDistanceKm(frame, vantage, bearingDeg) {
  for (let distanceKm = 0; distanceKm <= 128; distanceKm += 0.5) {
    if (hasEchoAt(frame, getDestination(vantage, bearingDeg, distanceKm))) return distanceKm;
  }
  return null;
}
