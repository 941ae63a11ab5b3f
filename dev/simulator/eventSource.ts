import { MS_PER_SECOND } from '../../src/shared/utils/units';
import type { CaptureEvent } from '../capture/capture';
import { readCapture } from '../capture/readCapture';
import { generateEvents } from './scenario';
import { SCENARIOS } from './scenarios';

export const SOURCE_OPTIONS = {
  scenario: { type: 'string' },
  capture: { type: 'string' },
  skip: { type: 'string' },
} as const;

export const SOURCE_HELP = [
  '  --scenario NAME  Play a scenario (default: default)',
  '  --capture FILE   Play a capture, plain or gzipped, in real time',
  '  --skip SECONDS   Start this far into the scenario or capture',
].join('\n');

export const SCENARIO_HELP = [
  'Scenarios:',
  ...Object.entries(SCENARIOS).map(
    ([name, { description }]) => `  ${name.padEnd(21)}${description}`,
  ),
].join('\n');

export interface EventSource {
  label: string;
  createEvents(startEpochMs: number): Iterable<CaptureEvent>;
}

interface SourceOptions {
  scenario?: string;
  capture?: string;
  skip?: string;
}

function openSource(options: SourceOptions): EventSource {
  if (options.capture !== undefined) {
    if (options.scenario !== undefined) {
      throw new Error('--scenario and --capture exclude each other');
    }
    const { events } = readCapture(options.capture);
    return { label: `capture ${options.capture}`, createEvents: () => events };
  }
  const name = options.scenario ?? 'default';
  const scenario = new Map(Object.entries(SCENARIOS)).get(name);
  if (!scenario) {
    throw new Error(`Unknown scenario: ${name}\n\n${SCENARIO_HELP}`);
  }
  return {
    label: `scenario ${name}`,
    createEvents: startEpochMs => generateEvents(scenario, startEpochMs),
  };
}

/** Throws if the options conflict, the scenario is unknown or the capture is invalid. */
export function selectEventSource(options: SourceOptions): EventSource {
  const skipMs = Number(options.skip ?? 0) * MS_PER_SECOND;
  if (!Number.isFinite(skipMs) || skipMs < 0) {
    throw new Error(`--skip must be 0 or more seconds: ${options.skip}`);
  }
  const source = openSource(options);
  return {
    label: source.label,
    *createEvents(startEpochMs) {
      for (const event of source.createEvents(startEpochMs - skipMs)) {
        if (event.t >= skipMs) {
          yield { ...event, t: event.t - skipMs };
        }
      }
    },
  };
}
