import type {
  ExportFile,
  FileExchange,
  PickedFile,
} from '../../src/platform/fileExchange';

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export type FileOperation = 'pick' | 'read' | 'create' | 'append' | 'share';

export class MemoryFileExchange implements FileExchange {
  /** Each file that reached the share sheet, oldest first. */
  readonly sharedFiles: SharedFile[] = [];
  /** Exports and picked copies that have not been deleted. */
  readonly temporaryFiles = new Set<object>();
  /** Awaited before each operation; a test throws or waits in it. */
  onOperation: ((operation: FileOperation) => void | Promise<void>) | null =
    null;
  private selection: Uint8Array | null = null;

  /** Sets what the picker returns. Until then, the user cancels it. */
  selectFile(content: string | Uint8Array) {
    this.selection =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
  }

  async pickFile(): Promise<PickedFile | null> {
    await this.onOperation?.('pick');
    if (!this.selection) {
      return null;
    }
    const bytes = this.selection;
    const file: PickedFile = {
      sizeBytes: bytes.length,
      readChunk: async (offset, byteCount) => {
        await this.startOperation('read', file);
        return bytes.subarray(offset, offset + byteCount);
      },
      releaseFile: async () => {
        this.temporaryFiles.delete(file);
      },
    };
    this.temporaryFiles.add(file);
    return file;
  }

  async createExportFile(name: string): Promise<ExportFile> {
    await this.onOperation?.('create');
    const parts: string[] = [];
    const file: ExportFile = {
      appendText: async text => {
        await this.startOperation('append', file);
        parts.push(text);
      },
      shareFile: async mimeType => {
        await this.startOperation('share', file);
        this.sharedFiles.push({ name, mimeType, text: parts.join('') });
      },
      deleteFile: async () => {
        this.temporaryFiles.delete(file);
      },
    };
    this.temporaryFiles.add(file);
    return file;
  }

  async clearTemporaryFiles() {
    this.temporaryFiles.clear();
  }

  private async startOperation(operation: FileOperation, file: object) {
    await this.onOperation?.(operation);
    if (!this.temporaryFiles.has(file)) {
      throw new Error(`File was deleted before operation=${operation}`);
    }
  }
}
