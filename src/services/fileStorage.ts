/** Paths are absolute and have no URI scheme. They can change between launches, so none is stored. */
export interface FileStorage {
  documentDirectory: string;
  cacheDirectory: string;
  /** Creates missing parents, and resolves when the directory exists already. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with the names of the files and directories in `path`; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Text is UTF-8. */
  readTextFile(path: string): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  appendTextFile(path: string, text: string): Promise<void>;
  getFileByteCount(path: string): Promise<number>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory with its contents, and resolves when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns a URI that `Image` can show and `PlantIdentifier` can upload. */
  getFileUri(path: string): string;
}
