import { useAttitudeStore } from '../../src/store/attitudeStore';
import { useOwnShipStore } from '../../src/store/ownShipStore';
import { useReceiverStore } from '../../src/store/receiverStore';
import { useTrafficStore } from '../../src/store/trafficStore';
import type { ReplaySession } from './runCapture';

/** The output line of one second. It takes the sounds recorded since the previous call. */
export function takeSnapshot(t: number, { platform }: ReplaySession) {
  const startEpochMs =
    platform.clock.getEpochMs() - platform.clock.getMonotonicMs();
  const { ownShip } = useOwnShipStore.getState();
  const { attitude } = useAttitudeStore.getState();
  const { targets, alert } = useTrafficStore.getState();
  return {
    t,
    connection: useReceiverStore.getState().connection,
    ownShip: ownShip && {
      ...ownShip,
      updatedAt: startEpochMs + ownShip.updatedAt,
    },
    targets: targets.map(target => ({
      ...target,
      lastSeen: startEpochMs + target.lastSeen,
    })),
    attitude: attitude && {
      ...attitude,
      updatedAt: startEpochMs + attitude.updatedAt,
    },
    banner: alert && { level: alert.level, icaoHex: alert.target.icaoHex },
    sounds: platform.audio.sounds.splice(0),
  };
}

/** The last output line: every row of the database, once pending writes are stored. */
export async function readDatabaseContent({ services }: ReplaySession) {
  await services.logger.flushWrites();
  return {
    flights: await services.logbook.readAllFlights(),
    weather: await services.weather.readStoredReports(),
  };
}
