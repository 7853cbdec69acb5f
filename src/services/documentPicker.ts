export type DocumentPickResult =
  { status: 'picked'; path: string } | { status: 'tooLarge'; byteCount: number } | { status: 'cancelled' };

export interface DocumentPicker {
  /** `path` is a copy in the cache directory, which the caller deletes. A larger file is not copied. */
  pickArchive(maxByteCount: number): Promise<DocumentPickResult>;
}
