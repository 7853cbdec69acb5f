import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import Papa from 'papaparse';
import { z } from 'zod';

const DELIMITERS = [',', ';', '\t'];
const REPLACEMENT_CHARACTER = '\ufffd';

export const numberColumn = z
  .string()
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i, 'Expected a number with a decimal point, such as -1.5')
  .transform(Number);

export const coordinateColumns = {
  lat: numberColumn.pipe(z.number().min(-90).max(90)),
  lon: numberColumn.pipe(z.number().min(-180).max(180)),
};

/** A blank cell becomes null. */
export function allowBlank<Value>(column: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => text || null)
    .pipe(column.nullable());
}

/** A blank cell or an absent column becomes null. */
export function makeOptional<Value>(column: z.ZodType<Value, string>) {
  return allowBlank(column).prefault('');
}

/** "Spring P50" becomes "spring_p50", and "Latitude" becomes "lat". */
function normalizeColumnName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\s-]+/g, '_')
    .replace(/^(lat|lon)g?itude$/, '$1');
}

/** The `delimiter_auto` option of csv-parse throws on non-ASCII text. */
function detectDelimiter(csv: Buffer | string): string {
  return Papa.parse(csv.toString(), { preview: 1, skipEmptyLines: 'greedy', delimitersToGuess: DELIMITERS })
    .meta.delimiter;
}

function assertRequiredColumns(columnNames: string[], rowSchema: z.ZodObject): void {
  const missingNames = Object.entries(rowSchema.shape)
    .filter(([name, column]) => !columnNames.includes(name) && !z.safeParse(column, undefined).success)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `The first row must be a header that includes ${missingNames.join(', ')}, received "${columnNames.join()}"`,
    );
  }
}

function parseRow<Row>(cells: Record<string, string>, lineNumber: number, rowSchema: z.ZodType<Row>): Row {
  const result = rowSchema.safeParse(cells);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    const columnName = String(path[0]);
    throw new Error(`Line ${lineNumber}, column ${columnName}: ${message}, received "${cells[columnName]}"`);
  }
  if (
    Object.values(result.data as object)
      .join()
      .includes(REPLACEMENT_CHARACTER)
  ) {
    throw new Error(`Line ${lineNumber} is not valid UTF-8. Save the file as UTF-8.`);
  }
  return result.data;
}

/**
 * Validates each data row against `rowSchema`, whose keys are the column names, and ignores other columns.
 * With `isHeaderOptional`, a file whose first row has at most one such name is read in the order of those keys.
 */
export function parseCsvRows<Schema extends z.ZodObject>(
  csv: Buffer | string,
  rowSchema: Schema,
  { isHeaderOptional = false } = {},
): z.output<Schema>[] {
  const options = {
    bom: true,
    delimiter: detectDelimiter(csv),
    trim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  };
  const schemaNames = Object.keys(rowSchema.shape);
  const [firstRow = []] = parse(csv, { ...options, to: 1 });
  const headerNames = firstRow.map(normalizeColumnName);
  const hasHeader = !isHeaderOptional || headerNames.filter((name) => schemaNames.includes(name)).length > 1;
  const columnNames = hasHeader ? headerNames : schemaNames;
  assertRequiredColumns(columnNames, rowSchema);

  const rows = parse<z.output<Schema>, Record<string, string>>(csv, {
    ...options,
    columns: hasHeader ? () => columnNames : columnNames,
    on_record: (cells, { lines }) => parseRow(cells, lines, rowSchema) as z.output<Schema>,
  });
  if (rows.length === 0) {
    throw new Error('The file has no data rows');
  }
  return rows;
}

/** Adds `csvPath` to the error messages of `parseCsvRows`. */
export function readCsvRows<Schema extends z.ZodObject>(
  csvPath: string,
  rowSchema: Schema,
  options?: { isHeaderOptional: boolean },
): z.output<Schema>[] {
  const csv = readFileSync(csvPath);
  try {
    return parseCsvRows(csv, rowSchema, options);
  } catch (error) {
    throw new Error(`${csvPath}: ${(error as Error).message}`);
  }
}
