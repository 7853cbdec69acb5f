import { createGazetteer } from '../../src/services/bundled/gazetteer';
import { runCommand } from '../support/runCommand';
import { findMisses, readLabeledQueries } from './placeEvaluation';
import { readGazetteerTable } from './tableFile';

const DEFAULT_QUERIES_PATH = 'scripts/gazetteer/queries.csv';

/** Resolves with true when every query is a hit. */
async function evaluatePlaces(csvPath: string): Promise<boolean> {
  const labeledQueries = readLabeledQueries(csvPath);
  const misses = await findMisses(createGazetteer(readGazetteerTable), labeledQueries);

  for (const { query, topPlaces } of misses) {
    const labels = topPlaces.map(({ name, region, country }) =>
      [name, region, country].filter(Boolean).join(', '),
    );
    console.log(`miss ${JSON.stringify(query)}: ${labels.join(' | ') || 'no result'}`);
  }
  console.log(`${labeledQueries.length - misses.length}/${labeledQueries.length}`);
  return misses.length === 0;
}

void runCommand(() => evaluatePlaces(process.argv[2] ?? DEFAULT_QUERIES_PATH));
