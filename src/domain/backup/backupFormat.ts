import { z } from 'zod';
import { fileNameField, instantField } from '../records/fields';
import { settingsSchema } from '../settings/settings';

export const BACKUP_APP_ID = 'app.sowlight';
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const RECORDS_FILE_NAME = 'records.json';
export const PHOTOS_DIRECTORY_NAME = 'photos';

export const BYTES_PER_MEGABYTE = 1_000_000;
/** The limit for the zip and for its extracted contents. */
export const MAX_BACKUP_BYTE_COUNT = 2_000 * BYTES_PER_MEGABYTE;
/** The limit for each JSON file, which is read into memory. */
export const MAX_JSON_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;

/** The subscription, the identification count and the reminder state belong to the phone and are left out. */
export const preferencesSchema = settingsSchema.pick({ reminderHour: true, units: true, theme: true });

const manifestHeaderSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  formatVersion: z.number().int().positive(),
});

const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantField,
  preferences: preferencesSchema,
  photos: z.array(z.object({ fileName: fileNameField, byteCount: z.number().int().nonnegative() })),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export type BackupErrorCode = 'notAZip' | 'notExtractable' | 'foreign' | 'newer' | 'tooLarge' | 'damaged';

/** A backup that is refused because of its contents, as opposed to a failure of the phone's storage. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, detail: string) {
    super(`Backup refused as ${code}: ${detail}`);
    this.code = code;
  }
}

export function assertByteCountWithin(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${maxByteCount}`);
  }
}

export function parseBackupManifest(json: unknown): BackupManifest {
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new BackupError('foreign', `${MANIFEST_FILE_NAME} does not name app ${BACKUP_APP_ID}`);
  }
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      'newer',
      `formatVersion ${header.data.formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    throw new BackupError('damaged', z.prettifyError(manifest.error));
  }
  return manifest.data;
}
