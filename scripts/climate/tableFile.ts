import { readFile } from 'node:fs/promises';

/** Relative to the project root, where npm runs scripts and tests. */
export const CLIMATE_TABLE_PATH = 'assets/data/climateTable.json';

export async function readClimateTable(): Promise<string> {
  return JSON.parse(await readFile(CLIMATE_TABLE_PATH, 'utf8')) as string;
}
