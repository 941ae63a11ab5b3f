import type {
  ExportFile,
  FileExchange,
  PickedFile,
} from '../../src/platform/fileExchange';

function showFileInput(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A file input in place of the picker, and a download in place of the share sheet. */
export class BrowserFileExchange implements FileExchange {
  async pickFile(): Promise<PickedFile | null> {
    const file = await showFileInput();
    return (
      file && {
        sizeBytes: file.size,
        readChunk: async (offset, byteCount) =>
          new Uint8Array(
            await file.slice(offset, offset + byteCount).arrayBuffer(),
          ),
        async releaseFile() {},
      }
    );
  }

  async createExportFile(fileName: string): Promise<ExportFile> {
    const parts: ArrayBuffer[] = [];
    return {
      async appendText(text) {
        parts.push(await new Blob([text]).arrayBuffer());
      },
      shareFile: async type =>
        downloadBlob(new Blob(parts, { type }), fileName),
      async deleteFile() {},
    };
  }

  async clearTemporaryFiles() {}
}
