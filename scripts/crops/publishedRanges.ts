import { z } from 'zod';
import { allowBlank, numberColumn, parseCsvRows } from '../support/csvRows';

const publishedCropSchema = z.object({
  name: z.string().min(1),
  family: z.string(),
  dtm_min: allowBlank(numberColumn),
  dtm_max: allowBlank(numberColumn),
  germ_days_min: allowBlank(numberColumn),
  germ_days_max: allowBlank(numberColumn),
  weeks_indoors_min: allowBlank(numberColumn),
  weeks_indoors_max: allowBlank(numberColumn),
  frost_tender: z.enum(['true', 'false', '']),
});

/** One row of the reference file. A blank cell means that no figure was published. */
export type PublishedCrop = z.infer<typeof publishedCropSchema>;

export function parsePublishedCrops(csvText: string): PublishedCrop[] {
  return parseCsvRows(csvText, publishedCropSchema);
}
