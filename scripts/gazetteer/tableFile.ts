import { readFile, writeFile } from 'node:fs/promises';

/** Relative to the project root, where npm runs scripts and tests. */
export const GAZETTEER_PATH = 'assets/data/gazetteer.json';

export async function readGazetteerTable(): Promise<string> {
  return JSON.parse(await readFile(GAZETTEER_PATH, 'utf8')) as string;
}

export function writeGazetteerTable(table: string): Promise<void> {
  return writeFile(GAZETTEER_PATH, `${JSON.stringify(table)}\n`);
}
