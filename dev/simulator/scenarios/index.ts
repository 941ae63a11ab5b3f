import type { Scenario } from '../scenario';
import { ACCEPTANCE_SCENARIOS } from './acceptance';
import { BAY_FLIGHT } from './bayFlight';
import { createCrowdedScenario } from './crowded';
import { HEAD_ON, MODE_S_RING, RECEIVER_LOSS, SENTRY } from './special';

export const SCENARIOS = {
  default: BAY_FLIGHT,
  ...ACCEPTANCE_SCENARIOS,
  crowded: createCrowdedScenario(300),
  'head-on': HEAD_ON,
  'receiver-loss': RECEIVER_LOSS,
  'mode-s-ring': MODE_S_RING,
  sentry: SENTRY,
} satisfies Record<string, Scenario>;
