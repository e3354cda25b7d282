import { z } from 'zod';

import { type MapOverlay, MAX_OVERLAY_COUNT } from '@/lib/map/overlays';
import { findRadar } from '@/lib/radar/catalogue';
import { LARGE_RANGE_KM, STANDARD_RANGE_KM } from '@/lib/radar/selectRadar';

// Each field has a `catch` value, which is both its default and its fallback: one invalid field keeps the rest.

export const VIRTUAL_HEIGHT_LIMITS_M = { min: 500, max: 10_000, step: 500 };
export const OPACITY_LIMITS_PCT = { min: 20, max: 100, step: 5 };

const radarIdSchema = z.string().refine((radarId) => findRadar(radarId) !== undefined);

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-360).max(360),
  accuracyM: z.number().nonnegative().nullable().catch(null),
  updatedAt: z.iso.datetime(),
});

const overlaySchema = z.object({
  radarId: radarIdSchema,
  addedAt: z.iso.datetime().catch(new Date(0).toISOString()),
  visible: z.boolean().catch(true),
});

function keepValidOverlays(overlays: (MapOverlay | null)[]): MapOverlay[] {
  const validOverlays = overlays.filter((overlay) => overlay !== null);
  const overlayByRadarId = new Map(validOverlays.map((overlay) => [overlay.radarId, overlay]));
  return [...overlayByRadarId.values()].slice(-MAX_OVERLAY_COUNT);
}

export const settingsSchema = z.object({
  radarOverrideId: radarIdSchema.nullable().catch(null),
  rangePreference: z.literal([STANDARD_RANGE_KM, LARGE_RANGE_KM]).catch(STANDARD_RANGE_KM),
  virtualHeightM: z.number().min(VIRTUAL_HEIGHT_LIMITS_M.min).max(VIRTUAL_HEIGHT_LIMITS_M.max).catch(3000),
  locationSource: z.enum(['gps', 'network', 'manual']).catch('gps'),
  normalise: z.boolean().catch(false),
  opacityPct: z.number().min(OPACITY_LIMITS_PCT.min).max(OPACITY_LIMITS_PCT.max).catch(70),
  sampleData: z.boolean().catch(false),
});

/** `LocationState` documents these fields. */
export const vantageSchema = z.object({
  manualPosition: positionSchema.nullable().catch(null),
  lastDevicePosition: positionSchema.nullable().catch(null),
  lastDeviceLocationSource: z.enum(['gps', 'network']).catch('gps'),
  isAwaitingPermission: z.boolean().catch(false),
});

export const overlaysSchema = z.object({
  overlays: z.array(overlaySchema.nullable().catch(null)).transform(keepValidOverlays).catch([]),
});

export const onboardingSchema = z.object({
  hasCompletedGate: z.boolean().catch(false),
  /** Distinguishes an expired one-time grant, which is requested again, from a denial. */
  wasCameraGranted: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
