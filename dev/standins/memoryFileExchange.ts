import type {
  ExportFile,
  FileExchange,
  PickedFile,
} from '../../src/platform/fileExchange';

export class MemoryFileExchange implements FileExchange {
  async pickFile(): Promise<PickedFile | null> {
    return null;
  }

  async createExportFile(): Promise<ExportFile> {
    throw new Error('createExportFile is not implemented');
  }

  async clearTemporaryFiles() {}
}
