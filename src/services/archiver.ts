/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reads and writes zip files outside JavaScript memory. */
export interface Archiver {
  /** Stores the contents of `sourceDirectory`, with paths relative to it. */
  createArchive(sourceDirectory: string, archivePath: string, onProgress: ProgressListener): Promise<void>;
  /** Rejects when the file is not a readable zip. */
  getUncompressedByteCount(archivePath: string): Promise<number>;
  /** Rejects when the zip is damaged or an entry name points outside `outputDirectory`. */
  extractArchive(archivePath: string, outputDirectory: string, onProgress: ProgressListener): Promise<void>;
}
