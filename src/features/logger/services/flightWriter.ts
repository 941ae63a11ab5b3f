import { Mutex } from 'async-mutex';

import type { Database } from '../../../shared/database/database';
import { notifyLogbookChanged } from '../../../store/logbookStore';
import {
  applyFlightWrite,
  type FlightWrite,
  interruptAirborneFlights,
} from './flightWrites';

/** About 11 hours of track. Beyond it, a backlog keeps every second point. */
export const MAX_PENDING_POINT_COUNT = 20_000;

function canMergeWrites(first: FlightWrite, second: FlightWrite): boolean {
  // A landing deletes the points after it, so it must be stored before a continuation.
  return (
    first.flight.id === second.flight.id && first.flight.state === 'airborne'
  );
}

function mergeWrites(first: FlightWrite, second: FlightWrite): FlightWrite {
  return {
    ...second,
    previous: first.previous,
    points: first.points.concat(second.points),
    alerts: [...new Map([...first.alerts, ...second.alerts])],
    isPublished: first.isPublished || second.isPublished,
  };
}

function thinPoints(write: FlightWrite): FlightWrite {
  const { points, flight } = write;
  return {
    ...write,
    points: points.filter(
      ({ t }, index) =>
        index % 2 === 0 ||
        index === points.length - 1 ||
        t === flight.landingAt,
    ),
  };
}

/** Stores the logger's writes in order, and keeps in memory those that fail. */
export class FlightWriter {
  hasWriteError = false;
  private isRecovered = false;
  /** Started and not yet committed. It is retried unchanged. */
  private currentWrite: FlightWrite | undefined;
  private backlog: FlightWrite[] = [];
  private readonly flushLock = new Mutex();

  constructor(private readonly database: Database) {}

  enqueueWrite(write: FlightWrite) {
    const lastIndex = this.backlog.length - 1;
    if (lastIndex >= 0 && canMergeWrites(this.backlog[lastIndex], write)) {
      this.backlog[lastIndex] = mergeWrites(this.backlog[lastIndex], write);
    } else {
      this.backlog.push(write);
    }
    const pointCount = this.backlog.reduce(
      (sum, { points }) => sum + points.length,
      0,
    );
    if (pointCount > MAX_PENDING_POINT_COUNT) {
      this.backlog = this.backlog.map(thinPoints);
    }
  }

  /** Does nothing during a flush, which takes up later writes by itself. */
  startFlush() {
    if (!this.flushLock.isLocked()) {
      void this.flushWrites();
    }
  }

  /** Never rejects: a failure sets `hasWriteError`, and the next call resumes there. */
  flushWrites(): Promise<void> {
    return this.flushLock.runExclusive(async () => {
      try {
        await this.recoverFlights();
        await this.storeBacklog();
        this.hasWriteError = false;
      } catch {
        this.hasWriteError = true;
      }
    });
  }

  hasPendingWrites(): boolean {
    return this.currentWrite !== undefined || this.backlog.length > 0;
  }

  /** Precedes the first write, so it cannot interrupt a flight of this process. */
  private async recoverFlights() {
    if (!this.isRecovered) {
      const flightCount = await this.database.runTransaction(
        interruptAirborneFlights,
      );
      this.isRecovered = true;
      if (flightCount > 0) {
        notifyLogbookChanged();
      }
    }
  }

  private async storeBacklog() {
    while ((this.currentWrite ??= this.backlog.shift())) {
      const write = this.currentWrite;
      await this.database.runTransaction(transaction =>
        applyFlightWrite(transaction, write),
      );
      this.currentWrite = undefined;
      if (write.isPublished) {
        notifyLogbookChanged();
      }
    }
  }
}
