import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NativeModules } from 'react-native';
import Share from 'react-native-share';

const CACHE_DIRECTORY = '/data/app cache';
const PICKER_DIRECTORY = `${CACHE_DIRECTORY}/5f0c`;

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../../node_modules/@react-native-documents/picker/src/errors',
  ),
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const disk = new Map<string, Buffer>();
const listPaths = path =>
  [...disk.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
const decode = base64 => Buffer.from(base64, 'base64');

// The library's JavaScript runs unmocked, over this native module.
NativeModules.RNFSManager = {
  RNFSCachesDirectoryPath: CACHE_DIRECTORY,
  addListener() {},
  removeListeners() {},
  mkdir: async () => {},
  exists: async path => listPaths(path).length > 0,
  unlink: async path => listPaths(path).forEach(key => disk.delete(key)),
  stat: async path => ({ size: disk.get(path).length }),
  writeFile: async (path, base64) => disk.set(path, decode(base64)),
  appendFile: async (path, base64) =>
    disk.set(path, Buffer.concat([disk.get(path), decode(base64)])),
  read: async (path, length, position) =>
    disk
      .get(path)
      .subarray(position, position + length)
      .toString('base64'),
  async moveFile(sourcePath, destinationPath) {
    if (disk.has(destinationPath)) {
      throw new Error(`iOS does not overwrite ${destinationPath}`);
    }
    disk.set(destinationPath, disk.get(sourcePath));
    disk.delete(sourcePath);
  },
};

const {
  nativeFileExchange,
} = require('../../../src/platform/native/nativeFileExchange');

function selectDocument(content: string) {
  pick.mockResolvedValue([{ uri: 'content://1' }]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const path = `${PICKER_DIRECTORY}/${fileName}`;
    disk.set(path, Buffer.from(content));
    return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
  });
}

beforeEach(() => disk.clear());

describe('pickFile', () => {
  it('reads bytes, also where a chunk ends inside a character', async () => {
    selectDocument('a✈b');
    const file = await nativeFileExchange.pickFile();
    const chunks = [await file.readChunk(0, 2), await file.readChunk(2, 3)];

    expect(file.sizeBytes).toBe(5);
    expect(Buffer.concat(chunks).toString()).toBe('a✈b');
  });

  it('deletes the copy on releaseFile', async () => {
    selectDocument('{}');
    await (await nativeFileExchange.pickFile()).releaseFile();

    expect(disk.size).toBe(0);
  });

  it('replaces a copy that was not released', async () => {
    selectDocument('first');
    await nativeFileExchange.pickFile();
    selectDocument('2nd');

    expect((await nativeFileExchange.pickFile()).sizeBytes).toBe(3);
  });

  it('resolves with null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(nativeFileExchange.pickFile()).resolves.toBeNull();
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    selectDocument('{}');
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(nativeFileExchange.pickFile()).rejects.toThrow('ENOSPC');
  });
});

describe('createExportFile', () => {
  const path = `${CACHE_DIRECTORY}/exchange/backup.json`;

  it('shares the appended text from the cache directory', async () => {
    const file = await nativeFileExchange.createExportFile('backup.json');
    await file.appendText('東京 ');
    await file.appendText('🛩');
    await file.shareFile('application/json');

    expect(disk.get(path).toString()).toBe('東京 🛩');
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('truncates an earlier export of the same name', async () => {
    disk.set(path, Buffer.from('earlier'));
    await nativeFileExchange.createExportFile('backup.json');

    expect(disk.get(path)).toHaveLength(0);
  });

  it('writes an unpaired surrogate as U+FFFD', async () => {
    const file = await nativeFileExchange.createExportFile('backup.json');
    await file.appendText('\ud83d');

    expect(disk.get(path).toString()).toBe('\ufffd');
  });
});

it('clearTemporaryFiles deletes exports and copies, and no other cache file', async () => {
  const tilePath = `${CACHE_DIRECTORY}/tiles.db`;
  disk.set(tilePath, Buffer.from('tiles'));
  selectDocument('{}');
  await nativeFileExchange.pickFile();
  await nativeFileExchange.createExportFile('backup.json');

  await nativeFileExchange.clearTemporaryFiles();

  expect([...disk.keys()]).toEqual([tilePath]);
});
