import type { FlightWithTrack } from '../../../src/features/logbook/utils/flight';
import { playScenario } from '../../simulator/playScenario';
import { SCENARIOS } from '../../simulator/scenarios';
import {
  buildBayTour,
  buildCircuits,
  buildInterruptedFlight,
  buildSampleLogbook,
  buildSixHourFlight,
  buildSplitLesson,
  buildUnlabelledFlight,
  storeFlights,
} from '../../standins/sampleFlights';
import type { Scene, SceneContext } from '../scene';

type Step = (context: SceneContext) => Promise<unknown> | void;

const FLIGHT_ROW_LABEL = / to .* kt · /;

function createScene(...steps: Step[]): Scene {
  return {
    async runSteps(context) {
      for (const step of steps) {
        await step(context);
      }
    },
  };
}

function pressControl(label: string | RegExp): Step {
  return context => context.pressControl(label);
}

function fillField(label: string, text: string): Step {
  return context => context.fillField(label, text);
}

function waitForText(text: string | RegExp): Step {
  return context => context.waitForText(text);
}

function scrollToText(text: string): Step {
  return context => context.scrollToText(text);
}

function openLogbook(buildFlights: () => FlightWithTrack[] = () => []): Step {
  return async context => {
    await storeFlights(context.services.database, buildFlights());
    await context.pressControl(/^Logbook/);
  };
}

function openFlight(buildFlight: () => FlightWithTrack): Step {
  return async context => {
    await openLogbook(() => [buildFlight()])(context);
    await context.pressControl(FLIGHT_ROW_LABEL);
    await context.waitForText('Duration');
  };
}

const failWrites: Step = ({ platform }) => {
  platform.sql.onStatement = sql => {
    if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) {
      throw new Error('database or disk is full');
    }
  };
};

/** Occupies the database's queue for good. */
const blockDatabase: Step = ({ services }) => {
  void services.database.runTransaction(() => new Promise(() => {}));
};

const flyForTwoMinutes: Step = async ({ platform, advanceClock }) => {
  playScenario(platform, SCENARIOS['flight-log']);
  for (let second = 0; second < 130; second += 2) {
    await advanceClock(2000);
  }
};

const playForOneMinute: Step = async context => {
  await context.pressControl('Play');
  await context.advanceClock(60_000);
};

function buildFlightWithGap(): FlightWithTrack {
  const flight = buildUnlabelledFlight();
  const points = flight.points.map((point, index) =>
    index > 300 && index < 500 ? { ...point, altFt: null } : point,
  );
  return { ...flight, points };
}

const OPEN_EDIT_STEPS = [openFlight(buildBayTour), pressControl('Edit flight')];
const OPEN_JOIN_STEPS = [
  openLogbook(buildSplitLesson),
  pressControl(/2 landings$/),
  waitForText('Duration'),
];
const CONFIRM_JOIN_STEPS = [
  ...OPEN_JOIN_STEPS,
  pressControl('Join with previous flight'),
];

export const SCENES: Record<string, Scene> = {
  'logbook-list': createScene(
    openLogbook(buildSampleLogbook),
    waitForText('Flights'),
  ),
  'logbook-empty': createScene(openLogbook(), waitForText('No flights yet')),
  'logbook-loading': createScene(blockDatabase, pressControl(/^Logbook/)),
  'logbook-error': {
    preparePlatform(platform) {
      platform.sql.openError = new Error('file is not a database');
    },
    ...createScene(pressControl(/^Logbook/), waitForText('Try again')),
  },
  'logbook-airborne': createScene(
    flyForTwoMinutes,
    openLogbook(buildSampleLogbook),
    failWrites,
    context => context.advanceClock(4000),
    context => context.advanceClock(4000),
  ),
  'logbook-share': createScene(
    openLogbook(buildSampleLogbook),
    pressControl('Share logbook'),
  ),
  'logbook-detail-playing': createScene(
    openFlight(buildBayTour),
    playForOneMinute,
  ),
  'logbook-detail-alert': createScene(
    openFlight(buildBayTour),
    pressControl(/^N4721G/),
  ),
  'logbook-detail-facts': createScene(
    openFlight(buildBayTour),
    scrollToText('Duration'),
  ),
  'logbook-detail-events': createScene(
    openFlight(buildBayTour),
    scrollToText('Traffic alerts'),
  ),
  'logbook-detail-circuits': createScene(
    openFlight(() => buildCircuits(undefined, 20)),
    pressControl(/^Landing 3/),
  ),
  'logbook-detail-six-hours': createScene(openFlight(buildSixHourFlight)),
  'logbook-detail-gap': createScene(openFlight(buildFlightWithGap)),
  'logbook-detail-interrupted': createScene(
    openFlight(buildInterruptedFlight),
    scrollToText('Logging was interrupted'),
  ),
  'logbook-detail-airborne': createScene(
    flyForTwoMinutes,
    openLogbook(),
    pressControl(FLIGHT_ROW_LABEL),
    waitForText('Duration'),
  ),
  'logbook-detail-no-token': {
    preparePlatform(platform) {
      platform.offlineMaps.hasToken = false;
    },
    ...createScene(openFlight(buildBayTour), playForOneMinute),
  },
  'logbook-detail-no-track': createScene(
    openFlight(() => ({ ...buildBayTour(), points: [], alerts: [] })),
  ),
  'logbook-detail-missing': createScene(
    openFlight(buildBayTour),
    ({ services }) => services.logbook.deleteFlight(buildBayTour().id),
    waitForText('This flight is gone'),
  ),
  'logbook-detail-share': createScene(
    openFlight(buildBayTour),
    pressControl('Share flight'),
  ),
  'logbook-delete': createScene(
    openFlight(buildBayTour),
    pressControl('Delete flight'),
  ),
  'logbook-join-offer': createScene(
    ...OPEN_JOIN_STEPS,
    scrollToText('Join with previous flight'),
  ),
  'logbook-join-confirm': createScene(...CONFIRM_JOIN_STEPS),
  'logbook-join-failed': createScene(
    ...CONFIRM_JOIN_STEPS,
    failWrites,
    pressControl('Join flights'),
  ),
  'logbook-edit-form': createScene(...OPEN_EDIT_STEPS, waitForText('Save')),
  'logbook-edit-invalid': createScene(
    ...OPEN_EDIT_STEPS,
    fillField('Tail number', 'N'),
    fillField('Landings', '1.5'),
    pressControl('Save'),
  ),
  'logbook-edit-unsaved': createScene(
    ...OPEN_EDIT_STEPS,
    fillField('Arrival', 'Napa County'),
    pressControl('Back'),
  ),
  'logbook-edit-failed': createScene(
    ...OPEN_EDIT_STEPS,
    fillField('Arrival', 'Napa County'),
    failWrites,
    pressControl('Save'),
  ),
};
