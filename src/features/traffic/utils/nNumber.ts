const FIRST_ADDRESS = 0xa00001;
const LAST_ADDRESS = 0xadf7c7;
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
/** Registrations that share a prefix of one, two, three, four and five digits. */
const BLOCK_SIZES = [101_711, 10_111, 951, 35, 1];
/** A letter alone, and followed by each second letter. */
const LETTER_BLOCK_SIZE = LETTERS.length + 1;
const N_NUMBER = /^N(?=.{1,5}$)([1-9]\d*)([A-HJ-NP-Z]{0,2})$/;

/** After four digits there is room for one letter only. */
function getLetterBlockSize(digitCount: number): number {
  return digitCount < 4 ? LETTER_BLOCK_SIZE : 1;
}

/** The registration without a suffix and those with letters precede the next digit. */
function getNextDigitOffset(digitCount: number): number {
  return 1 + LETTERS.length * getLetterBlockSize(digitCount);
}

/** The address that the FAA assigns to `tailNumber`, or null if it is not an N-number. */
export function convertNNumberToAddress(tailNumber: string): number | null {
  const match = N_NUMBER.exec(tailNumber);
  if (!match) {
    return null;
  }
  const [, digits, [firstLetter, secondLetter]] = match;
  let address = FIRST_ADDRESS + (Number(digits[0]) - 1) * BLOCK_SIZES[0];
  for (let index = 1; index < digits.length; index++) {
    address +=
      getNextDigitOffset(index) + Number(digits[index]) * BLOCK_SIZES[index];
  }
  if (firstLetter) {
    address +=
      1 + LETTERS.indexOf(firstLetter) * getLetterBlockSize(digits.length);
  }
  return secondLetter ? address + 1 + LETTERS.indexOf(secondLetter) : address;
}

function formatLetterSuffix(offset: number, digitCount: number): string {
  if (offset === 0) {
    return '';
  }
  const blockSize = getLetterBlockSize(digitCount);
  const firstLetter = LETTERS[Math.floor((offset - 1) / blockSize)];
  const secondOffset = (offset - 1) % blockSize;
  return secondOffset ? firstLetter + LETTERS[secondOffset - 1] : firstLetter;
}

/** The N-number of `address`, or null outside the US civil range. */
export function convertAddressToNNumber(address: number): string | null {
  if (address < FIRST_ADDRESS || address > LAST_ADDRESS) {
    return null;
  }
  let offset = address - FIRST_ADDRESS;
  let digits = String(Math.floor(offset / BLOCK_SIZES[0]) + 1);
  offset %= BLOCK_SIZES[0];
  while (offset >= getNextDigitOffset(digits.length)) {
    const blockSize = BLOCK_SIZES[digits.length];
    offset -= getNextDigitOffset(digits.length);
    digits += Math.floor(offset / blockSize);
    offset %= blockSize;
  }
  return `N${digits}${formatLetterSuffix(offset, digits.length)}`;
}
