import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';

import type { RadarFrame } from '@/lib/source/radarSource';

const integerFormat = new Intl.NumberFormat('en-AU', { maximumFractionDigits: 0 });

/** Returns 24-hour `HH:mm` in the device's time zone. */
export function formatClockTime(time: string | number): string {
  return lightFormat(new Date(time), 'HH:mm');
}

export function formatAsOf(timestamp: string): string {
  return `as of ${formatClockTime(timestamp)}`;
}

/** For an estimate's time: "+15 min". */
export function formatLead(leadMin: number): string {
  return `+${leadMin} min`;
}

export function formatAge(time: string | number, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, time);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'just now';
  if (hourCount < 3) return `${minuteCount} min ago`;
  if (hourCount < 48) return `${hourCount} h ago`;
  return `${Math.floor(hourCount / 24)} days ago`;
}

/** Returns "14:05 · 12 min ago". A sample frame has no age. */
export function formatFrameTime({ timestamp, isSample }: RadarFrame, nowMs: number): string {
  return joinDetails(formatClockTime(timestamp), !isSample && formatAge(timestamp, nowMs));
}

/** For distances to rain: "14.0 km". */
export function formatDecimalKm(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

/** For distances to radars: "1,204 km". */
export function formatWholeKm(distanceKm: number): string {
  return `${integerFormat.format(distanceKm)} km`;
}

export function formatMetres(lengthM: number): string {
  return `${integerFormat.format(lengthM)} m`;
}

export function formatAccuracy(accuracyM: number): string {
  return accuracyM < 1000 ? formatMetres(accuracyM) : formatDecimalKm(accuracyM / 1000);
}

export function formatByteCount(byteCount: number): string {
  return byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} kB` : `${(byteCount / 1e6).toFixed(1)} MB`;
}

export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that are present into one line: "128 km · 14:05". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
