export interface PickedFile {
  sizeBytes: number;
  /** The range must lie within `sizeBytes` and must not be empty. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. */
  releaseFile(): Promise<void>;
}

export interface ExportFile {
  /** Writes `text` as UTF-8. */
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Resolving does not mean that the user saved the file. */
  shareFile(mimeType: string): Promise<void>;
  deleteFile(): Promise<void>;
}

/**
 * Moves files in and out of the app through the system picker and share sheet.
 * Each read and write resolves in a later task of the event loop, so datagrams
 * are handled between two chunks.
 */
export interface FileExchange {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  createExportFile(fileName: string): Promise<ExportFile>;
  /** Deletes exports and picked copies that an earlier launch left in the cache. */
  clearTemporaryFiles(): Promise<void>;
}
