import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'tallyho-'));

afterAll(() => rmSync(directory, { recursive: true }));

export function getTemporaryPath(fileName) {
  return path.join(directory, fileName);
}

export function writeTemporaryFile(fileName, content) {
  const filePath = getTemporaryPath(fileName);
  writeFileSync(filePath, content);
  return filePath;
}
