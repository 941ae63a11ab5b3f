import type { EventEmitter } from 'eventemitter3';
import { v4 as createUuid } from 'uuid';

import type { LatLon } from '../../../shared/types';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import { getSettings } from '../../../store/settingsStore';
import type { Target } from '../../../store/trafficStore';
import type {
  Flight,
  FlightState,
  TrackPoint,
} from '../../logbook/utils/flight';
import { AlertEncounters } from '../utils/alertEncounters';
import type { PhaseEvent } from '../utils/flightPhases';
import { buildFlight } from '../utils/flightProgress';
import type { FlightWriter } from './flightWriter';

/** How often the logbook's row of an airborne flight is brought up to date. */
const PUBLISH_INTERVAL_MS = MS_PER_MINUTE;

const STATES_BY_EVENT_TYPE: Record<PhaseEvent['type'], FlightState> = {
  takeoff: 'airborne',
  continuation: 'airborne',
  track: 'airborne',
  landing: 'complete',
  interruption: 'interrupted',
  discard: 'interrupted',
};

export interface LoggerEvents {
  /** A takeoff. When slow flight was taken for a landing, the same id starts again. */
  flightStart: [flightId: string];
  /** Each recorded point, once and in order of time, after its `flightStart`. */
  point: [point: TrackPoint];
  /** The flight was completed, interrupted or discarded. */
  flightEnd: [flightId: string];
}

/** Turns the state machine's events into writes and into `LoggerEvents`. */
export class FlightRecorder {
  /** The current or last flight, without the user's edits. */
  flight: Flight | null = null;
  private encounters = new AlertEncounters();
  private lastPublishedAt = -Infinity;
  private lastEmittedAt = -Infinity;

  constructor(
    private readonly writer: FlightWriter,
    private readonly events: EventEmitter<LoggerEvents>,
  ) {}

  recordEvent(event: PhaseEvent) {
    const { type, progress, points } = event;
    const previous = type === 'takeoff' ? null : this.flight;
    if (!previous) {
      this.encounters = new AlertEncounters();
      this.lastEmittedAt = -Infinity;
    }
    const flight = buildFlight(
      previous ?? {
        id: createUuid(),
        tailNumber: getSettings().tailNumber || null,
      },
      STATES_BY_EVENT_TYPE[type],
      progress,
    );
    const { t } = progress.lastPoint;
    const isPublished =
      type !== 'track' || t - this.lastPublishedAt >= PUBLISH_INTERVAL_MS;
    if (isPublished) {
      this.lastPublishedAt = t;
    }
    this.flight = flight;
    this.writer.enqueueWrite({
      previous,
      flight,
      points,
      alerts: this.encounters.takeChangedAlerts(),
      isDiscarded: type === 'discard',
      isPublished,
    });
    this.emitEvents(event, flight);
  }

  /** Alerts are stored with the next point, which is at most 2 s away. */
  recordTargets(targets: Target[], ownShip: LatLon, t: number) {
    this.encounters.recordTargets(targets, ownShip, t);
  }

  private emitEvents({ type, points }: PhaseEvent, flight: Flight) {
    const flightId = flight.id;
    if (type === 'takeoff' || type === 'continuation') {
      this.events.emit('flightStart', flightId);
    }
    for (const { t, lat, lon, altFt, gsKt } of points) {
      // A continuation repeats the points of the landing window.
      if (t > this.lastEmittedAt) {
        this.lastEmittedAt = t;
        this.events.emit('point', { flightId, t, lat, lon, altFt, gsKt });
      }
    }
    if (flight.state !== 'airborne') {
      this.events.emit('flightEnd', flightId);
    }
  }
}
