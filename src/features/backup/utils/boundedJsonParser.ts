import './installTextDecoder';

import {
  JSONParser,
  TokenType,
  type ParsedElementInfo,
  type ParsedTokenInfo,
} from '@streamparser/json';

import { i18n } from '../../../i18n';
import { formatNumber } from '../../../shared/utils/format';
import { MAX_TEXT_LENGTH } from '../../logbook/utils/flight';
import { createLimitError, InvalidBackupError } from './backupErrors';
import { MAX_NESTING_DEPTH } from './backupLimits';

const { COLON, COMMA, STRING } = TokenType;

/** A character outside the BMP, written as two `\uXXXX` escapes. */
const MAX_BYTES_PER_CHARACTER = 12;
/** Sizes approximate memory: a text's length, plus this for each value and key. */
const VALUE_OVERHEAD = 32;
const MAX_RETAINED_SIZE = 20 * MAX_TEXT_LENGTH;

/**
 * Called for each complete value, innermost first. Returning true for an object
 * in an array consumes it: the parser removes it from that array.
 */
export type ValueHandler = (element: ParsedElementInfo) => boolean;

function isTextTooLong(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH && [...text].length > MAX_TEXT_LENGTH;
}

/**
 * Parses JSON chunk by chunk in bounded memory, whatever the bytes are. Throws
 * InvalidBackupError for bad syntax and for input past a limit.
 */
export function createBoundedJsonParser(handleValue: ValueHandler) {
  const parser = new JSONParser();
  /** The value of `retainedSize` at the start of each open object or array. */
  const startSizes: number[] = [];
  let retainedSize = 0;
  let sizeWithoutLastContainer = 0;
  let lastTokenOffset = 0;
  let writtenByteCount = 0;

  function measureToken({ token, value, offset }: ParsedTokenInfo) {
    lastTokenOffset = offset;
    if (token === COMMA || token === COLON) {
      return;
    }
    if (token === STRING) {
      const text = value as string;
      if (isTextTooLong(text)) {
        throw createLimitError('textTooLong', MAX_TEXT_LENGTH);
      }
      retainedSize += text.length;
    } else if (value === '{' || value === '[') {
      if (startSizes.push(retainedSize) > MAX_NESTING_DEPTH) {
        throw createLimitError('tooDeep', MAX_NESTING_DEPTH);
      }
    } else if (value === '}' || value === ']') {
      sizeWithoutLastContainer = startSizes.pop() ?? 0;
    }
    retainedSize += VALUE_OVERHEAD;
  }

  parser.onToken = measureToken;
  parser.onValue = element => {
    if (handleValue(element)) {
      (element.parent as unknown[]).pop();
      retainedSize = sizeWithoutLastContainer;
    }
  };

  function writeChunk(chunk: Uint8Array) {
    try {
      parser.write(chunk);
    } catch (error) {
      throw error instanceof InvalidBackupError
        ? error
        : new InvalidBackupError(
            i18n.t('backup.invalid.syntax', {
              byteNumber: formatNumber(lastTokenOffset + 1),
            }),
          );
    }
    writtenByteCount += chunk.length;
    // The tokenizer buffers an unfinished text or number without reporting it.
    // The count includes the last token, which may itself be a long text.
    const unreportedByteCount = writtenByteCount - lastTokenOffset;
    if (unreportedByteCount > 2 * MAX_TEXT_LENGTH * MAX_BYTES_PER_CHARACTER) {
      throw createLimitError('textTooLong', MAX_TEXT_LENGTH);
    }
    if (retainedSize > MAX_RETAINED_SIZE) {
      throw new InvalidBackupError(i18n.t('backup.invalid.tooMuchData'));
    }
  }

  /** True from an opening brace or bracket at the top level until its closing one. */
  function isInsideDocument() {
    return startSizes.length > 0;
  }

  return { writeChunk, isInsideDocument };
}
