import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseFrameFileName } from '@/lib/source/frameFileName';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { FakeFrame } from '../fakes/fakeOptions';

/** Six frames at the longest interval, 10 minutes. */
const MAX_OFFSET_MINUTES = 50;

/** Returns each product's recorded frames up to the ISO time `newestTimestamp`, at their real intervals. */
export function readRecordedFrames(directory: string, newestTimestamp: string): Record<string, FakeFrame[]> {
  const framesDirectory = path.join(directory, 'frames');
  const framesByProductId: Record<string, FakeFrame[]> = {};
  for (const fileName of readdirSync(framesDirectory).sort()) {
    const frame = parseFrameFileName(fileName);
    if (!frame) continue;
    const offsetMinutes = differenceInMinutes(newestTimestamp, frame.timestamp);
    if (offsetMinutes < 0 || offsetMinutes > MAX_OFFSET_MINUTES) continue;
    const pngBase64 = readFileSync(path.join(framesDirectory, fileName), 'base64');
    (framesByProductId[frame.productId] ??= []).push({ offsetMinutes, pngBase64 });
  }
  return framesByProductId;
}
