import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createPhotoReader } from '../server/src/photo-read/createPhotoReader';
import type { DisplayProposal } from '../server/src/photo-read/decideProposal';
import { parseLabels, type Label } from './evaluation/parseLabels';
import {
  computeScore,
  getOutcome,
  isReadable,
  type Outcome,
} from './evaluation/scoreProposals';

const HEADINGS = ['Photos', 'Readable', 'Correct', 'Coverage', 'Wrong'];
const COLUMN_WIDTH = 9;

interface Result {
  label: Label;
  proposal: DisplayProposal;
  outcome: Outcome;
}

async function readDirectory(directory: string): Promise<Result[]> {
  const labels = parseLabels(
    await readFile(path.join(directory, 'labels.csv')),
  );
  if (labels.length === 0) {
    throw new Error(`labels.csv in ${directory} has no rows`);
  }
  const reader = createPhotoReader();
  try {
    const results: Result[] = [];
    for (const label of labels) {
      const proposal = await reader.readDisplay(
        await readFile(path.join(directory, label.file)),
      );
      results.push({
        label,
        proposal,
        outcome: getOutcome(label, proposal.valueC),
      });
    }
    return results;
  } finally {
    await reader.close();
  }
}

function printFailure({ label, proposal, outcome }: Result): void {
  const expected = `${label.displayValue ?? 'no value'}${label.isFahrenheit ? ' °F' : ''}`;
  const proposed =
    proposal.valueC === null ? '' : `, proposed ${proposal.valueC} °C`;
  console.log(
    `${outcome}: ${label.file} shows ${expected}${proposed} (confidence ${proposal.confidence.toFixed(2)})`,
  );
}

function printRow(cells: (string | number)[], name: string): void {
  console.log(
    `${cells.map(cell => String(cell).padStart(COLUMN_WIDTH)).join('')}  ${name}`,
  );
}

function printScore(name: string, results: Result[]): void {
  const { photoCount, readableCount, correctCount, wrongCount } =
    computeScore(results);
  const coverage =
    readableCount === 0
      ? '-'
      : `${((100 * correctCount) / readableCount).toFixed(1)} %`;
  printRow(
    [photoCount, readableCount, correctCount, coverage, wrongCount],
    name,
  );
}

/** Scores the production reader on a directory of photos with a `labels.csv`. */
async function evaluatePhotos(directory: string | undefined): Promise<void> {
  if (!directory) {
    throw new Error(
      'Usage: npm run evaluate:photos -- <directory with labels.csv>',
    );
  }
  const results = await readDirectory(directory);
  results
    .filter(({ label, outcome }) => outcome === 'declined' && isReadable(label))
    .forEach(printFailure);
  results.filter(({ outcome }) => outcome === 'wrong').forEach(printFailure);

  printRow(HEADINGS, 'Repository');
  for (const repository of new Set(
    results.map(({ label }) => label.repository),
  )) {
    printScore(
      repository,
      results.filter(({ label }) => label.repository === repository),
    );
  }
  printScore('Overall', results);
}

evaluatePhotos(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
