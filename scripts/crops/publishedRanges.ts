import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const optionalNumberColumn = z
  .string()
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(z.number().nullable());

const publishedCropSchema = z.object({
  name: z.string().min(1),
  family: z.string(),
  dtm_min: optionalNumberColumn,
  dtm_max: optionalNumberColumn,
  germ_days_min: optionalNumberColumn,
  germ_days_max: optionalNumberColumn,
  weeks_indoors_min: optionalNumberColumn,
  weeks_indoors_max: optionalNumberColumn,
  frost_tender: z.enum(['true', 'false', '']),
});

/** One row of the reference file. A blank cell means that no figure was published. */
export type PublishedCrop = z.infer<typeof publishedCropSchema>;

export function parsePublishedCrops(csvText: string): PublishedCrop[] {
  const rows: unknown[] = parse(csvText, { columns: true, bom: true, trim: true, skip_empty_lines: true });
  if (rows.length === 0) {
    throw new Error('The CSV file has no data rows');
  }
  return rows.map((row, rowIndex) => {
    const result = publishedCropSchema.safeParse(row);
    if (!result.success) {
      throw new Error(`Data row ${rowIndex + 1}: ${z.prettifyError(result.error)}`);
    }
    return result.data;
  });
}
