import { appendFile, open, rename, rm, writeFile } from 'node:fs/promises';

import type {
  ExportFile,
  FileExchange,
  PickedFile,
} from '../../src/platform/fileExchange';
import {
  decodeChunk,
  encodeChunk,
} from '../../src/platform/native/base64Chunks';

interface FilePaths {
  /** What the picker returns. Without it, the user cancels. */
  inputPath?: string;
  /** Where a shared file is saved. */
  outputPath?: string;
}

/** Files on disk, for command-line tools. Chunks pass through base64, as on a phone. */
export class NodeFileExchange implements FileExchange {
  constructor(private readonly paths: FilePaths) {}

  async pickFile(): Promise<PickedFile | null> {
    const { inputPath } = this.paths;
    if (inputPath === undefined) {
      return null;
    }
    const handle = await open(inputPath);
    return {
      sizeBytes: (await handle.stat()).size,
      async readChunk(offset, byteCount) {
        const bytes = Buffer.alloc(byteCount);
        const { bytesRead } = await handle.read(bytes, 0, byteCount, offset);
        return decodeChunk(bytes.toString('base64', 0, bytesRead));
      },
      releaseFile: () => handle.close(),
    };
  }

  async createExportFile(fileName: string): Promise<ExportFile> {
    const { outputPath } = this.paths;
    if (outputPath === undefined) {
      throw new Error(`outputPath is not set for fileName=${fileName}`);
    }
    // A failed export leaves an existing file at outputPath as it is.
    const partialPath = `${outputPath}.partial`;
    await writeFile(partialPath, '');
    return {
      appendText: text => appendFile(partialPath, encodeChunk(text), 'base64'),
      shareFile: () => rename(partialPath, outputPath),
      deleteFile: () => rm(partialPath, { force: true }),
    };
  }

  async clearTemporaryFiles() {}
}
