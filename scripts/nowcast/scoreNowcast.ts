import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { buildCases, type Case } from './cases';
import { createPersistenceRecord } from './forecastRecords';
import { isTargetMet, SCORES } from './scores';
import { readFrame, readSequences } from './sequences';

const USAGE = 'Usage: npm run score:nowcast -- <directory> [--output <file>]';
const COLUMN_WIDTHS = [36, 9, 13, 15, 0];

async function readCases(directory: string): Promise<Case[]> {
  const casesBySequence: Case[][] = [];
  for (const sequence of readSequences(directory)) {
    const frames = sequence.fileNames.map((fileName) => readFrame(directory, fileName));
    casesBySequence.push(await buildCases(sequence, frames));
  }
  return casesBySequence.flat();
}

function formatValue(value: number): string {
  return Number.isFinite(value) ? value.toFixed(4) : 'n/a';
}

function printRow(...cells: string[]): void {
  console.log(cells.map((cell, index) => cell.padEnd(COLUMN_WIDTHS[index])).join(''));
}

/** Returns true if every score meets its target. */
function reportScores(cases: Case[]): boolean {
  const persistenceCases = cases.map((scoredCase) => ({
    ...scoredCase,
    forecast: createPersistenceRecord(scoredCase.isPointWet),
  }));

  console.log(`${cases.length} cases`);
  printRow('Score', 'Nowcast', 'Persistence', 'Target', 'Result');
  const results = SCORES.map((score) => {
    const value = score.compute(cases);
    const isMet = isTargetMet(score, value);
    const persistenceValue = score.compute(persistenceCases);
    printRow(
      score.name,
      formatValue(value),
      formatValue(persistenceValue),
      `${score.bound} ${score.target}`,
      isMet ? 'met' : 'MISSED',
    );
    return isMet;
  });
  return results.every(Boolean);
}

async function scoreNowcast(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const cases = await readCases(positionals[0]);
  if (values.output !== undefined) {
    const lines = cases.map(({ key, forecast }) => `${JSON.stringify({ ...key, ...forecast })}\n`);
    writeFileSync(values.output, lines.join(''));
  }
  process.exitCode = reportScores(cases) ? 0 : 1;
}

scoreNowcast().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
