export interface SharedFile {
  /** Inside the cache directory: Android's file provider exposes no other. */
  path: string;
  mimeType: string;
}

export interface FileSharer {
  /**
   * Resolves when the share sheet closes, whether or not the gardener chose a destination. On Android
   * the receiving app reads the file after that, so the caller must leave it in the cache.
   */
  shareFile(file: SharedFile): Promise<void>;
}
