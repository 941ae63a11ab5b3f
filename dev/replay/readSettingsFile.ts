import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { getErrorMessage } from '../../src/shared/utils/getErrorMessage';
import {
  DEFAULT_SETTINGS,
  settingsFieldsSchema,
  settingsSchema,
  type Settings,
} from '../../src/store/settingsSchema';

/** The defaults with the file's fields over them. Unlike the app, this refuses a bad or unknown field. */
export function readSettingsFile(filePath: string): Settings {
  try {
    // `trim` removes a byte order mark.
    const json: unknown = JSON.parse(readFileSync(filePath, 'utf8').trim());
    const overrides = settingsFieldsSchema.partial().strict().parse(json);
    return settingsSchema.parse({ ...DEFAULT_SETTINGS, ...overrides });
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : getErrorMessage(error);
    throw new Error(`Cannot use settings file ${filePath}:\n${cause}`);
  }
}
