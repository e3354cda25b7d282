import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getFrameFileName } from '@/lib/source/frameFileName';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { buildStormFrames } from '@/tests/support/storms';

let directory;
let result;

function runScorer(...args) {
  const nodeArgs = ['--import', 'tsx', path.join(__dirname, 'scoreNowcast.ts'), ...args];
  return spawnSync(process.execPath, nodeArgs, { encoding: 'utf8' });
}

function readForecasts() {
  const lines = readFileSync(path.join(directory, 'forecasts.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

/** The sequence has one issue frame, and ends 15 minutes after it, so the longer leads miss their targets. */
beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'rainward-'));
  mkdirSync(path.join(directory, 'frames'));
  const frames = buildStormFrames({ radiusKm: 40, eastKmPerHour: 60 }, [30, 25, 20, 15, 10, 5, 0]);
  const fileNames = frames.map(({ timestamp, grid }) => {
    const fileName = getFrameFileName({ productId: 'IDR9013', timestamp });
    writeFileSync(path.join(directory, 'frames', fileName), encodeFramePng(grid));
    return fileName;
  });
  writeFileSync(
    path.join(directory, 'sequences.tsv'),
    `sequence\tproduct\tframes\r\nstorm\tIDR9013\t${fileNames}\r\n`,
  );
  result = runScorer(directory, '--output', path.join(directory, 'forecasts.jsonl'));
});

afterAll(() => rmSync(directory, { recursive: true }));

test('prints a score beside persistence and its target', () => {
  expect(result.stdout).toMatch(/^Brier skill of onset, 15 min +0\.[89]\d+ +-0\.\d+ +at least 0\.47 +met$/m);
});

test('exits 1 when a target is missed', () => {
  expect(result).toMatchObject({ status: 1, stdout: expect.stringContaining('MISSED') });
});

test('writes one forecast for each lattice point, also after a miss', () => {
  expect(readForecasts()).toHaveLength(614);
});

test('a forecast has its key and a value for each lead', () => {
  expect(readForecasts()).toContainEqual({
    sequence: 'storm',
    frame: 'IDR9013.T.202610190945.png',
    column: 188,
    row: 212,
    probabilities: [0, 0, 0],
    categories: ['unlikely', 'unlikely', 'unlikely'],
    timesMin: [null, null, null],
    isRain: [false, false],
  });
});

test('exits 2 and names the missing file for a directory without sequences', () => {
  expect(runScorer(path.join(directory, 'frames'))).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('sequences.tsv'),
  });
});
