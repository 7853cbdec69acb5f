import { readFileSync } from 'node:fs';
import { runCommand } from '../support/runCommand';
import { compareCrop, type Comparison } from './cropComparison';
import { parsePublishedCrops } from './publishedRanges';

const USAGE = 'Usage: npm run evaluate:crops -- CROP_RANGES_CSV';

function formatDifference({
  cropName,
  field,
  catalogValue,
  publishedValue,
  deliberateReason,
}: Comparison): string {
  const verdict = deliberateReason ? `deliberate: ${deliberateReason}` : 'UNEXPLAINED';
  return `${cropName}: ${field} is ${catalogValue}, published ${publishedValue} (${verdict})`;
}

/** Returns true when every difference from the published ranges is deliberate. */
function evaluateCrops(csvPath: string | undefined): boolean {
  if (csvPath === undefined) {
    throw new Error(USAGE);
  }
  const publishedCrops = parsePublishedCrops(readFileSync(csvPath, 'utf8'));
  const comparisons = publishedCrops.flatMap(compareCrop);
  const differences = comparisons.filter(({ isInRange }) => !isInRange);
  for (const difference of differences) {
    console.log(formatDifference(difference));
  }
  const inRangeCount = comparisons.length - differences.length;
  console.log(
    `${inRangeCount} of ${comparisons.length} values of ${publishedCrops.length} crops are in range.`,
  );
  return differences.every(({ deliberateReason }) => deliberateReason !== undefined);
}

void runCommand(() => evaluateCrops(process.argv[2]));
