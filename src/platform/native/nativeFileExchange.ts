import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';

import type { ExportFile, FileExchange, PickedFile } from '../fileExchange';
import { decodeChunk, encodeChunk } from './base64Chunks';

const PICKED_FILE_NAME = 'picked-file';

/** On Android, react-native-share can expose only files in the cache directory. */
function getExchangeDirectory(): string {
  return `${RNFS.CachesDirectoryPath}/exchange`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function prepareUnusedPath(fileName: string): Promise<string> {
  const path = `${getExchangeDirectory()}/${fileName}`;
  await RNFS.mkdir(getExchangeDirectory());
  await deleteIfPresent(path);
  return path;
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Android providers often label JSON as a generic type, which a filter would hide.
    const [document] = await pick({ type: types.allFiles });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Resolves with the path of the copy. */
async function copyToExchangeDirectory(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  // The picker puts each copy in a randomly named directory, which a later launch could not find.
  const copyPath = decodeURIComponent(copy.localUri).replace(/^file:\/+/, '/');
  try {
    const path = await prepareUnusedPath(PICKED_FILE_NAME);
    await RNFS.moveFile(copyPath, path);
    return path;
  } finally {
    await RNFS.unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

async function pickFile(): Promise<PickedFile | null> {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const path = await copyToExchangeDirectory(document.uri);
  const { size } = await RNFS.stat(path);
  return {
    sizeBytes: size,
    readChunk: async (offset, byteCount) =>
      decodeChunk(await RNFS.read(path, byteCount, offset, 'base64')),
    releaseFile: () => deleteIfPresent(path),
  };
}

async function createExportFile(fileName: string): Promise<ExportFile> {
  const path = await prepareUnusedPath(fileName);
  await RNFS.writeFile(path, '');
  return {
    appendText: text => RNFS.appendFile(path, encodeChunk(text), 'base64'),
    async shareFile(mimeType) {
      await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
    deleteFile: () => deleteIfPresent(path),
  };
}

export const nativeFileExchange: FileExchange = {
  pickFile,
  createExportFile,
  clearTemporaryFiles: () => deleteIfPresent(getExchangeDirectory()),
};
