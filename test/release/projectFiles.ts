import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export function getProjectPath(...segments) {
  return path.join(PROJECT_DIRECTORY, ...segments);
}

export function readProjectFile(...segments) {
  return readFileSync(getProjectPath(...segments), 'utf8');
}

/** The paths of the matching files at any depth, relative to `directory`. */
export function listProjectFiles(directory, pattern) {
  return readdirSync(getProjectPath(directory), { recursive: true }).filter(
    filePath => pattern.test(filePath),
  );
}

/** The first capture group of each match of `pattern` in the native adapters. */
export function listAdapterMatches(pattern) {
  const directory = 'src/platform/native';
  return listProjectFiles(directory, /\.tsx?$/).flatMap(filePath =>
    [...readProjectFile(directory, filePath).matchAll(pattern)].map(
      match => match[1],
    ),
  );
}
