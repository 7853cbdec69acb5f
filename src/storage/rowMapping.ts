import { z } from 'zod';
import type { StoredRecord } from '../domain/records/recordDiff';
import { TABLE_SCHEMAS, type TableName } from '../domain/records/records';
import type { SqlRow, SqlValue } from '../services/database';

/** A column has the name of its record field. Booleans are stored as 0 or 1, and arrays as JSON text. */
export function getColumnNames(tableName: TableName): string[] {
  return Object.keys(TABLE_SCHEMAS[tableName].shape);
}

function getColumnNamesOfType(tableName: TableName, type: typeof z.ZodBoolean | typeof z.ZodArray): string[] {
  const fields = Object.entries(TABLE_SCHEMAS[tableName].shape);
  return fields.filter(([, field]) => field instanceof type).map(([name]) => name);
}

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') {
    return value ? 1 : 0;
  }
  return Array.isArray(value) ? JSON.stringify(value) : (value as SqlValue);
}

export function encodeRecord(record: StoredRecord, columnNames: string[]): SqlValue[] {
  return columnNames.map((name) => encodeValue(record[name as keyof StoredRecord]));
}

/** Converts `rows` in place, which avoids copying every record at start-up. */
export function decodeRows(tableName: TableName, rows: SqlRow[]): unknown[] {
  const booleanColumns = getColumnNamesOfType(tableName, z.ZodBoolean);
  const arrayColumns = getColumnNamesOfType(tableName, z.ZodArray);
  for (const row of rows as Record<string, unknown>[]) {
    for (const name of booleanColumns) {
      row[name] = row[name] === 1;
    }
    for (const name of arrayColumns) {
      row[name] = JSON.parse(row[name] as string);
    }
  }
  return rows;
}
