import { startFlight, WARNING_TARGET } from '../support/startFlight';

/** Long enough for the flight to be kept if it ends. */
export const CRUISE_SEC = 70;

/** `startFlight`, then `CRUISE_SEC` of logged flight without traffic. */
export async function startCruise(options = {}, start = startFlight) {
  const flight = await start(options);
  await flight.flySeconds(CRUISE_SEC);

  /** Sends a warning from a new address. Returns the tones that start within that call. */
  function sendNewWarning() {
    const toneCount = flight.listTones().length;
    flight.sendReports({ ...WARNING_TARGET, address: 0xc0ffee });
    return flight.listTones().slice(toneCount);
  }

  async function readFlights() {
    await flight.services.logger.flushWrites();
    return flight.services.logbook.readAllFlights();
  }

  return { ...flight, sendNewWarning, readFlights };
}

/** The intervals between consecutive points, each value once. */
export function listPointIntervalsMs({ points }) {
  return [
    ...new Set(points.slice(1).map(({ t }, index) => t - points[index].t)),
  ];
}
