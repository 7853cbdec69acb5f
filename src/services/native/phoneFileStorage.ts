import * as fs from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../fileStorage';
import { convertPathToUri, convertUriToPath } from './fileUri';

export const phoneFileStorage: FileStorage = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  createDirectory: (path) => fs.mkdir(path),
  readTextFile: (path) => fs.readFile(path, 'utf8'),
  writeTextFile: (path, text) => fs.writeFile(path, text, 'utf8'),
  appendTextFile: (path, text) => fs.appendFile(path, text, 'utf8'),
  getFileByteCount: async (path) => (await fs.stat(path)).size,
  copyFile: (sourcePath, destinationPath) => fs.copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) => fs.moveFile(sourcePath, destinationPath),
  getFileUri: convertPathToUri,

  // `readdir` and `unlink` reject for a missing path, with a different error code on each platform.
  listDirectory: async (path) => ((await fs.exists(path)) ? fs.readdir(path) : []),
  async deletePath(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
};

/** React Native's `fetch` sends a `{ uri }` body as the text "[object Object]", so uploads pass bytes. */
export async function readFileBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  // The library's `ascii` encoding is Latin-1: one character per byte.
  const latin1Text = await fs.readFile(convertUriToPath(uri), 'ascii');
  return Uint8Array.from(latin1Text, (character) => character.charCodeAt(0));
}
