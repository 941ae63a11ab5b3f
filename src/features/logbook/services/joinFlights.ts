import type { SqlExecutor } from '../../../shared/database/database';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import { buildJoinedFlight, canJoinFlights } from '../utils/joinRules';
import {
  deleteFlight,
  readFlightSummary,
  readFlightSummaryBefore,
  updateFlight,
} from './flightRepository';
import {
  moveTrack,
  readEndPoint,
  updateDerivedFields,
} from './trackRepository';

/** The flight and the one before it, if the two can be joined. */
export async function findJoinablePair(
  executor: SqlExecutor,
  flightId: string,
) {
  const later = await readFlightSummary(executor, flightId);
  const earlier =
    later && (await readFlightSummaryBefore(executor, later.takeoffAt));
  return later && earlier && canJoinFlights(earlier, later)
    ? { earlier, later }
    : null;
}

export async function joinWithPreviousFlight(
  transaction: SqlExecutor,
  flightId: string,
): Promise<void> {
  const pair = await findJoinablePair(transaction, flightId);
  if (!pair) {
    throw new Error(`Flight has no joinable predecessor: flightId=${flightId}`);
  }
  const { earlier, later } = pair;
  const gapStart = await readEndPoint(transaction, earlier.id, 'last');
  const gapEnd = await readEndPoint(transaction, later.id, 'first');
  const gapDistanceNm =
    gapStart && gapEnd ? computeDistanceNm(gapStart, gapEnd) : 0;
  await moveTrack(transaction, later.id, earlier.id);
  await deleteFlight(transaction, later.id);
  await updateFlight(
    transaction,
    earlier.id,
    buildJoinedFlight(earlier, later, gapDistanceNm),
  );
  await updateDerivedFields(transaction, later.id);
}
