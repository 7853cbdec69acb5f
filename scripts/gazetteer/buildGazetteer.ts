import { runCommand } from '../support/runCommand';
import { encodeTable } from './encodeTable';
import { readTowns } from './geoNames';
import { GAZETTEER_PATH, writeGazetteerTable } from './tableFile';

async function buildGazetteer(): Promise<void> {
  const towns = readTowns();
  const table = encodeTable(towns);
  await writeGazetteerTable(table);
  console.log(`${GAZETTEER_PATH}: ${towns.length} towns, ${table.length} characters`);
}

void runCommand(buildGazetteer);
