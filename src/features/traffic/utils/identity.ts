import { convertAddressToNNumber } from './nNumber';

/** Stratux's optional link letter and source letter, as in `eaN123AB`. */
const SOURCE_PREFIX = /^[eu](?:[art ]|$)(?![a-z])/;

/** Upper case, without Stratux's source prefix. Null if no letter or digit remains. */
export function parseCallsign(received: string | null): string | null {
  const callsign = received?.replace(SOURCE_PREFIX, '').trim().toUpperCase();
  return callsign && /[A-Z0-9]/.test(callsign) ? callsign : null;
}

export function formatIcaoHex(address: number): string {
  return address.toString(16).toUpperCase().padStart(6, '0');
}

/** The label of a target that has sent no callsign. */
export function formatAddressLabel(address: number): string {
  return convertAddressToNNumber(address) ?? formatIcaoHex(address);
}
