import { parseArgs } from 'node:util';

import { PNG } from 'pngjs';

import { LOOP_FRAME_COUNT } from '@/lib/feed/frameLoop';
import { RADARS } from '@/lib/radar/catalogue';
import { classifyPixels } from '@/lib/rain/classifyPixels';
import { isRain } from '@/lib/rain/rainGrid';
import { createBomRadarSource, DEFAULT_RADAR_BASE_URL } from '@/lib/source/bomRadarSource';
import type { RadarFrame, RadarSource } from '@/lib/source/radarSource';
import { sanitiseFramePng } from '@/lib/source/sanitiseFramePng';
import { version } from '@/package.json';

const USAGE = 'Usage: npm run check:bom -- <productId> [--base-url URL]';

function parseArguments(): { productId: string; baseUrl: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'base-url': { type: 'string', default: DEFAULT_RADAR_BASE_URL } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const productId = positionals[0].toUpperCase();
  if (!RADARS.some((radar) => Object.values(radar.productIds).includes(productId))) {
    throw new Error(`productId "${productId}" is not in the catalogue; expected an id such as IDR663`);
  }
  return { productId, baseUrl: values['base-url'] };
}

/** Includes the chain of causes, because Node reports every network error as "fetch failed". */
function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A host with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return error.errors.map(formatError).join(', ');
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function checkFrame(source: RadarSource, frame: RadarFrame): Promise<void> {
  try {
    const bytes = await source.fetchFrame(frame);
    const grid = classifyPixels(PNG.sync.read(Buffer.from(sanitiseFramePng(bytes))).data);
    console.log(`${frame.timestamp}  ${bytes.length} bytes  ${grid.filter(isRain).length} rain cells`);
  } catch (error) {
    reportFailure(`${frame.timestamp}  ${formatError(error)}`);
  }
}

async function checkProduct(): Promise<void> {
  const { productId, baseUrl } = parseArguments();
  const source = createBomRadarSource({ baseUrl, userAgent: `Rainward/${version}` });

  const { frames } = await source.listFrames(productId);
  if (frames.length === 0)
    throw new Error(`The listing of ${productId} has no frames; the radar may be offline`);
  for (const frame of frames.slice(-LOOP_FRAME_COUNT)) await checkFrame(source, frame);
}

checkProduct().catch((error: unknown) => reportFailure(formatError(error)));
