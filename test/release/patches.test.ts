import { dependencies } from '../../package.json';
import { listProjectFiles, readProjectFile } from './projectFiles';

// patch-package only warns when a patch was made for another version.
test.each(listProjectFiles('patches', /\.patch$/))(
  '%s matches the pinned version and has a documented reason',
  fileName => {
    const [, escapedName, version] = fileName.match(/^(.+)\+(.+)\.patch$/);
    const packageName = escapedName.replace('+', '/');

    expect(dependencies[packageName]).toBe(version);
    expect(readProjectFile('docs/building.md')).toContain(`| ${packageName} `);
  },
);
