import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import type { TimedGrid } from '@/lib/nowcast/motionTracking';
import { classifyPixels } from '@/lib/rain/classifyPixels';
import { parseFrameFileName } from '@/lib/source/frameFileName';

/** A sequence may come from a radar that is not in the catalogue, so its range is read from its product id. */
const RANGE_KM_BY_PRODUCT_SUFFIX: Partial<Record<string, number>> = { 1: 512, 2: 256, 3: 128, 4: 64 };

/** One row of `sequences.tsv`. */
export interface Sequence {
  name: string;
  rangeKm: number;
  /** Oldest first. */
  fileNames: string[];
}

export interface SequenceFrame extends TimedGrid {
  fileName: string;
}

export function readSequences(directory: string): Sequence[] {
  const [header, ...rows] = readFileSync(path.join(directory, 'sequences.tsv'), 'utf8')
    .trim()
    .split(/[\r\n]+/)
    .map((line) => line.split('\t'));

  return rows.map((row, rowIndex) => {
    const [name, productId, frames] = ['sequence', 'product', 'frames'].map((columnName) => {
      const value = row[header.indexOf(columnName)];
      if (!value) throw new Error(`Row ${rowIndex + 1} of sequences.tsv has no "${columnName}" value`);
      return value;
    });
    const rangeKm = RANGE_KM_BY_PRODUCT_SUFFIX[productId.slice(-1)];
    if (!rangeKm) throw new Error(`Product id "${productId}" does not end in 1, 2, 3 or 4`);
    return { name, rangeKm, fileNames: frames.split(',') };
  });
}

export function readFrame(directory: string, fileName: string): SequenceFrame {
  const frame = parseFrameFileName(fileName);
  if (!frame) throw new Error(`"${fileName}" is not a frame file name such as IDR663.T.202610191004.png`);
  const pngBytes = readFileSync(path.join(directory, 'frames', fileName));
  try {
    return { fileName, timestamp: frame.timestamp, grid: classifyPixels(PNG.sync.read(pngBytes).data) };
  } catch (error) {
    throw new Error(`Could not decode ${fileName}: ${String(error)}`);
  }
}
