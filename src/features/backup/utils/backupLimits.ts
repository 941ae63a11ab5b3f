export const FORMAT_VERSION = 1;

export const MAX_FILE_BYTES = 2 ** 30;
export const MAX_FLIGHT_COUNT = 100_000;
/** Applies to a flight's points and, separately, to its alerts. */
export const MAX_ITEM_COUNT = 500_000;
export const MAX_NESTING_DEPTH = 16;
/** For flight ids and alert labels, of which many are in memory at once. */
export const MAX_IDENTIFIER_LENGTH = 200;
