import { z } from 'zod';
import { fileNameField, idField, instantField, nameField } from './fields';

export const recognitionReplySchema = z.object({
  rank: z.enum(['species', 'genus', 'unsure']),
  scientificName: z.string().nullable(),
  commonName: z.string().nullable(),
});
export type RecognitionReply = z.infer<typeof recognitionReplySchema>;

export const identificationSchema = z.object({
  id: idField,
  /** A file in the garden's `photoDirectory`. */
  photoFileName: fileNameField,
  rank: recognitionReplySchema.shape.rank,
  scientificName: nameField.nullable(),
  commonName: nameField.nullable(),
  createdAt: instantField,
});
export type Identification = z.infer<typeof identificationSchema>;
