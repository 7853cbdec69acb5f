import { createGazetteer } from '../../src/services/bundled/gazetteer';
import { findMisses, readLabelledQueries } from './placeEvaluation';
import { readGazetteerTable } from './tableFile';

const DEFAULT_QUERIES_PATH = 'scripts/gazetteer/queries.csv';

async function evaluatePlaces(csvPath: string): Promise<void> {
  const labelledQueries = readLabelledQueries(csvPath);
  const misses = await findMisses(createGazetteer(readGazetteerTable), labelledQueries);

  for (const { query, topPlaces } of misses) {
    const labels = topPlaces.map(({ name, region, country }) =>
      [name, region, country].filter(Boolean).join(', '),
    );
    console.log(`miss ${JSON.stringify(query)}: ${labels.join(' | ') || 'no result'}`);
  }
  console.log(`${labelledQueries.length - misses.length}/${labelledQueries.length}`);
  process.exitCode = misses.length > 0 ? 1 : 0;
}

void evaluatePlaces(process.argv[2] ?? DEFAULT_QUERIES_PATH);
