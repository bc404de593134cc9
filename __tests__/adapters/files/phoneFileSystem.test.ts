import * as fs from '@dr.pogodin/react-native-fs';
import {
  excludeDataFromBackups,
  phoneFileSystem,
} from '../../../src/adapters/files/phoneFileSystem';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const assertExists = path => {
    if (!mockFiles.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  };
  return {
    DocumentDirectoryPath: '/Documents',
    mkdir: jest.fn(async () => {}),
    readDir: jest.fn(async path => assertExists(path)),
    exists: async path => mockFiles.has(path),
    appendFile: async (path, contents, encoding) =>
      mockFiles.set(
        path,
        Buffer.concat([
          mockFiles.get(path) ?? Buffer.alloc(0),
          Buffer.from(contents, encoding),
        ]),
      ),
    read: async (path, length, position, encoding) =>
      mockFiles.get(path).toString(encoding, position, position + length),
    async stat(path) {
      assertExists(path);
      return { size: mockFiles.get(path).length };
    },
    async unlink(path) {
      assertExists(path);
      mockFiles.delete(path);
    },
  };
});

beforeEach(() => mockFiles.clear());

test('appends one byte per character', async () => {
  await phoneFileSystem.appendBytes('/log', '\x00\xff');
  await phoneFileSystem.appendBytes('/log', '\x80');
  expect([...mockFiles.get('/log')]).toEqual([0, 255, 128]);
});

test('reads a byte range', async () => {
  mockFiles.set('/log', Buffer.of(1, 200, 255, 4));
  expect(await phoneFileSystem.readBytes('/log', 1, 2)).toBe('\xc8\xff');
});

test('the length of a missing file is null', async () => {
  expect(await phoneFileSystem.getByteLength('/missing')).toBeNull();
});

test('a missing directory has no files', async () => {
  expect(await phoneFileSystem.listFiles('/missing')).toEqual([]);
});

test('deleting a missing path succeeds', async () => {
  await expect(phoneFileSystem.deletePath('/missing')).resolves.toBeUndefined();
});

test('lists files without subdirectories', async () => {
  mockFiles.set('/logs', null);
  fs.readDir.mockResolvedValueOnce([
    { name: 'a.csv', size: 12, mtime: new Date(5000), isFile: () => true },
    { name: 'photos', size: 0, mtime: new Date(0), isFile: () => false },
  ]);
  expect(await phoneFileSystem.listFiles('/logs')).toEqual([
    { name: 'a.csv', byteLength: 12, modifiedAtMs: 5000 },
  ]);
});

test('excludes the data directory and the MMKV directory from backups', async () => {
  await excludeDataFromBackups();
  expect(fs.mkdir.mock.calls).toEqual([
    [phoneFileSystem.dataDirectory, { NSURLIsExcludedFromBackupKey: true }],
    ['/Documents/mmkv', { NSURLIsExcludedFromBackupKey: true }],
  ]);
});
