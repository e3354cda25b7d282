import { z } from 'zod';

const poseSchema = z.object({ headingDeg: z.number(), pitchDeg: z.number() });
/** `offsetMinutes` is added to `frameAgeMinutes`. */
const frameSchema = z.object({ offsetMinutes: z.number(), pngBase64: z.string() });
const regionSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  latitudeDelta: z.number(),
  longitudeDelta: z.number(),
});

/** `pose` has a magnetic heading. A null `position` never delivers a fix. */
export const fakeOptionsSchema = z.strictObject({
  latencyMs: z.number().default(300),
  networkError: z.boolean().default(false),
  httpStatus: z.number().default(200),
  frameAgeMinutes: z.number().default(3),
  hasTruncatedFrames: z.boolean().default(false),
  /** These radars list no frames. */
  stoppedRadarIds: z.array(z.string()).default([]),
  /** How far the device clock is ahead of the fake server's. */
  clockErrorMinutes: z.number().default(0),
  hasCachedFrames: z.boolean().default(false),
  /** Oldest first. With this option, any other product lists no frames. */
  framesByProductId: z.record(z.string(), z.array(frameSchema)).optional(),

  position: z.object({ lat: z.number(), lon: z.number() }).nullable().default({ lat: -27.72, lon: 153.24 }),
  positionAccuracyM: z.number().default(12),
  positionAgeMinutes: z.number().default(0),
  locationAccess: z.enum(['granted', 'approximate', 'denied', 'servicesOff']).default('granted'),
  camera: z.enum(['granted', 'denied', 'failing']).default('granted'),
  sky: z.enum(['clear', 'overcast', 'night']).default('clear'),

  pose: poseSchema.default({ headingDeg: 245, pitchDeg: 13 }),
  turnRateDegPerS: z.number().default(6),
  compass: z.enum(['available', 'uncalibrated', 'unavailable', 'stalled']).default('available'),

  mapRegion: regionSchema.optional(),
  hasMap: z.boolean().default(true),
});

export type FakeFrame = z.output<typeof frameSchema>;
export type FakeOptions = z.output<typeof fakeOptionsSchema>;
export type FakeOptionsInput = z.input<typeof fakeOptionsSchema>;
