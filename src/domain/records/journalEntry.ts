import { z } from 'zod';
import { dateField, fileNameField, idField, noteField } from './fields';

export const journalEntrySchema = z.object({
  id: idField,
  date: dateField,
  text: noteField,
  /** Set to null when the bed is deleted; the entry stays. */
  bedId: idField.nullable(),
  cropId: idField.nullable(),
  /** Files in the garden's `photoDirectory`. */
  photoFileNames: z.array(fileNameField),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
