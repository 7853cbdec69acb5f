import Papa from 'papaparse';
import { indexById } from '../records/collections';
import type { Crop } from '../records/crop';
import { TABLE_NAMES, TABLE_SCHEMAS, type Records, type TableName } from '../records/records';

const RECORD_TYPES: Record<TableName, string> = {
  gardens: 'garden',
  climateSummaries: 'climate_summary',
  frostLogs: 'frost_log',
  beds: 'bed',
  obstacles: 'obstacle',
  customCrops: 'custom_crop',
  seedLots: 'seed_lot',
  plantings: 'planting',
  tasks: 'task',
  harvests: 'harvest',
  journalEntries: 'journal_entry',
  identifications: 'identification',
};

/** What a gardener reads first. `bedName` and `cropName` are looked up, so that a row makes sense alone. */
const LEADING_FIELDS = [
  ...['recordType', 'name', 'bedName', 'cropName', 'variety', 'kind'],
  ...['plannedDate', 'actualDate', 'date', 'quantity', 'unit', 'notes', 'text'],
];
const STORED_FIELDS = TABLE_NAMES.flatMap((tableName) => Object.keys(TABLE_SCHEMAS[tableName].shape));
const FIELDS = [...new Set([...LEADING_FIELDS, ...STORED_FIELDS])];
const FIELD_INDEXES = new Map(FIELDS.map((field, index) => [field, index]));

const NEWLINE = '\r\n';
/** Papa Parse's default pattern misses a formula that spans several lines. */
const FORMULA_START = /^[=+\-@\t\r]/;
const CSV_CHUNK_ROW_COUNT = 100;

interface References {
  bedId?: string | null;
  cropId?: string | null;
  plantingId?: string;
}

export interface CsvChunk {
  text: string;
  recordCount: number;
}

function formatLines(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_START }) + NEWLINE;
}

function convertToSnakeCase(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildCells(values: object): unknown[] {
  const cells = new Array<unknown>(FIELDS.length).fill(null);
  for (const [field, value] of Object.entries(values)) {
    cells[FIELD_INDEXES.get(field)!] = Array.isArray(value) ? JSON.stringify(value) : value;
  }
  return cells;
}

function createNameLookup(records: Records, cropsById: ReadonlyMap<string, Crop>) {
  const bedsById = indexById(records.beds);
  const plantingsById = indexById(records.plantings);
  return function getNames(references: References) {
    const planting = plantingsById.get(references.plantingId ?? '');
    const { bedId, cropId } = planting ?? references;
    return {
      bedName: bedsById.get(bedId ?? '')?.name,
      cropName: cropsById.get(cropId ?? '')?.name,
      variety: planting?.variety,
    };
  };
}

/** Yields the CSV of the whole record in pieces, so that the caller can write each and let the UI run. */
export function* generateCsvChunks(
  records: Records,
  cropsById: ReadonlyMap<string, Crop>,
): Generator<CsvChunk> {
  yield { text: Papa.BYTE_ORDER_MARK + formatLines([FIELDS.map(convertToSnakeCase)]), recordCount: 0 };

  const getNames = createNameLookup(records, cropsById);
  for (const tableName of TABLE_NAMES) {
    const table: readonly (References & { id: string })[] = records[tableName];
    for (let startIndex = 0; startIndex < table.length; startIndex += CSV_CHUNK_ROW_COUNT) {
      const rows = table
        .slice(startIndex, startIndex + CSV_CHUNK_ROW_COUNT)
        .map((record) => buildCells({ recordType: RECORD_TYPES[tableName], ...getNames(record), ...record }));
      yield { text: formatLines(rows), recordCount: rows.length };
    }
  }
}
