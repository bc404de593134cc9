import * as fs from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../../services/FileSystem';
import { convertPathToUri } from './fileUri';

const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;
const MMKV_DIRECTORY = `${fs.DocumentDirectoryPath}/mmkv`;

/** For iOS, at each launch: file operations can reset the flag. Android is excluded by its manifest. */
export async function excludeDataFromBackups(): Promise<void> {
  await Promise.all(
    [DATA_DIRECTORY, MMKV_DIRECTORY].map(directory =>
      fs.mkdir(directory, { NSURLIsExcludedFromBackupKey: true }),
    ),
  );
}

/** Moves bytes as base64, the only encoding that the library does not convert in JavaScript. */
export const phoneFileSystem: FileSystem = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: fs.CachesDirectoryPath,

  createDirectory: path => fs.mkdir(path),

  async listFiles(directoryPath) {
    if (!(await fs.exists(directoryPath))) {
      return [];
    }
    const entries = await fs.readDir(directoryPath);
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        byteLength: size,
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
  },

  async getByteLength(path) {
    return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
  },

  async appendBytes(path, bytes) {
    await fs.appendFile(path, btoa(bytes), 'base64');
  },

  async readBytes(path, position, byteLength) {
    return atob(await fs.read(path, byteLength, position, 'base64'));
  },

  copyFile: (sourcePath, destinationPath) =>
    fs.copyFile(sourcePath, destinationPath),

  async deletePath(path) {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },

  async getFreeByteCount() {
    return (await fs.getFSInfo()).freeSpace;
  },

  getImageUri: convertPathToUri,
};
