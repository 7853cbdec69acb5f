export interface SharedFile {
  /** Inside the cache directory: Android's file provider exposes no other. */
  path: string;
  mimeType: string;
}

export interface FileSharer {
  /** Resolves when the share sheet closes, whether or not the gardener chose a destination. */
  shareFile(file: SharedFile): Promise<void>;
}
