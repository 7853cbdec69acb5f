import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { IDENTIFICATIONS_PATH } from '../src/http/app.ts';
import { normalizeClassName, type ClassName } from '../src/models/classNames.ts';

const labelRowsSchema = z.array(z.object({ file: z.string(), scientific_name: z.string() })).min(1);

export interface LabeledPhoto {
  fileName: string;
  /** Null for a photo without a plant. */
  expectedName: ClassName;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Reads the photos that `labels.csv` lists in the columns `file` and `scientific_name`. */
export async function readLabeledPhotos(photoDirectory: string): Promise<LabeledPhoto[]> {
  const labelsPath = join(photoDirectory, 'labels.csv');
  const { data: rows } = labelRowsSchema.safeParse(
    parse(await readFile(labelsPath), { columns: true, bom: true, trim: true, skip_empty_lines: true }),
  );
  if (!rows) {
    throw new Error(
      `${labelsPath} must have the columns file and scientific_name, and at least one data row`,
    );
  }
  return Promise.all(
    rows.map(async (row) => ({
      fileName: row.file,
      expectedName: normalizeClassName(row.scientific_name),
      bytes: new Uint8Array(await readFile(join(photoDirectory, row.file))),
    })),
  );
}

export function postPhoto(serverUrl: string, photo: LabeledPhoto): Promise<Response> {
  return fetch(serverUrl + IDENTIFICATIONS_PATH, { method: 'POST', body: photo.bytes });
}
