import type { FileExchange } from '../../platform/fileExchange';

export type TextWriter = (text: string) => Promise<void>;

/**
 * Writes a temporary file and opens the share sheet with it. If `writeContent`
 * rejects, nothing is shared. A shared file stays until the next launch, since
 * the receiving app may read it after the sheet has closed.
 */
export async function shareTextFile(
  files: FileExchange,
  { fileName, mimeType }: { fileName: string; mimeType: string },
  writeContent: (writeText: TextWriter) => Promise<void>,
): Promise<void> {
  const file = await files.createExportFile(fileName);
  try {
    await writeContent(text => file.appendText(text));
    await file.shareFile(mimeType);
  } catch (error) {
    await Promise.allSettled([file.deleteFile()]);
    throw error;
  }
}
