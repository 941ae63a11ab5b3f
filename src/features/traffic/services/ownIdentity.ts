import {
  normalizeIdentifier,
  type Aircraft,
} from '../../../store/settingsSchema';
import { convertNNumberToAddress } from '../utils/nNumber';

/** One transponder uses a few addresses at most; the limit only bounds memory. */
const MAX_LEARNED_ADDRESS_COUNT = 64;
const MISMATCH_DISTANCE_NM = 1;
const MISMATCH_DURATION_MS = 10_000;

/** Recognises the reports of the saved aircraft. A change of aircraft needs a new instance. */
export class OwnIdentity {
  /** Stays set when the other aircraft comes near, since it is then hidden traffic. */
  isMismatch = false;

  private readonly savedAddress: number | null;
  private readonly learnedAddresses: number[];
  private isMismatchDismissed = false;
  private distantSinceMs = 0;
  private lastDistantMs = -Infinity;

  constructor(readonly aircraft: Aircraft, previous?: OwnIdentity) {
    const { tailNumber, icaoHex } = aircraft;
    this.savedAddress =
      icaoHex === null
        ? convertNNumberToAddress(tailNumber)
        : parseInt(icaoHex, 16);
    this.learnedAddresses =
      previous?.aircraft.tailNumber === tailNumber
        ? previous.learnedAddresses
        : [];
  }

  /** Also remembers an address that carries the own callsign, for its reports that carry none. */
  recognizeAircraft(address: number, callsign: string | null): boolean {
    if (address === this.savedAddress) {
      return true;
    }
    if (this.aircraft.icaoHex !== null) {
      return false;
    }
    if (this.learnedAddresses.includes(address)) {
      return true;
    }
    if (
      !callsign ||
      normalizeIdentifier(callsign) !== this.aircraft.tailNumber
    ) {
      return false;
    }
    if (this.learnedAddresses.push(address) > MAX_LEARNED_ADDRESS_COUNT) {
      this.learnedAddresses.shift();
    }
    return true;
  }

  /** `distanceNm` is from own-ship to a report that `recognizeAircraft` accepted. */
  recordDistance(distanceNm: number, nowMs: number) {
    if (distanceNm <= MISMATCH_DISTANCE_NM) {
      this.lastDistantMs = -Infinity;
      return;
    }
    if (nowMs - this.lastDistantMs >= MISMATCH_DURATION_MS) {
      this.distantSinceMs = nowMs;
    }
    this.lastDistantMs = nowMs;
    if (nowMs - this.distantSinceMs >= MISMATCH_DURATION_MS) {
      this.isMismatch = !this.isMismatchDismissed;
    }
  }

  dismissMismatch() {
    this.isMismatch = false;
    this.isMismatchDismissed = true;
  }
}
