import { readFileSync } from 'node:fs';
import { createGazetteer } from '../../src/services/bundled/gazetteer';

function readTable(fileName: string): string {
  return JSON.parse(readFileSync(`assets/data/${fileName}`, 'utf8')) as string;
}

export const climateTable = readTable('climateTable.json');
export const gazetteer = createGazetteer(() => Promise.resolve(readTable('gazetteer.json')));
