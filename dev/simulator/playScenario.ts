import type { Clock } from '../../src/platform/clock';
import type { Unsubscribe } from '../../src/shared/types';
import { deliverEvent, type EventInputs } from '../capture/deliverEvent';
import { startPlayback } from '../capture/startPlayback';
import { generateEvents, type Scenario } from './scenario';

/** Delivers `scenario` to stand-ins as their clock advances, until the result is called. */
export function playScenario(
  platform: EventInputs & { clock: Clock },
  scenario: Scenario,
): Unsubscribe {
  const events = generateEvents(scenario, platform.clock.getEpochMs());
  return startPlayback(platform.clock, events, event =>
    deliverEvent(platform, event),
  );
}
