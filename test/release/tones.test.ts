import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { getProjectPath } from './projectFiles';

/** Silence of this length separates two pulses. */
const MIN_GAP_SAMPLE_COUNT = 400;

function countPulses(samples) {
  let pulseCount = 0;
  let silentSampleCount = MIN_GAP_SAMPLE_COUNT;
  for (const sample of samples) {
    if (sample !== 0 && silentSampleCount >= MIN_GAP_SAMPLE_COUNT) {
      pulseCount++;
    }
    silentSampleCount = sample === 0 ? silentSampleCount + 1 : 0;
  }
  return pulseCount;
}

test.each([
  ['caution', 2],
  ['warning', 6],
])('the %s tone has %d pulses in 0.6 s', (tone, expectedPulseCount) => {
  const waveFile = new WaveFile(
    readFileSync(getProjectPath(`src/shared/assets/sounds/tone_${tone}.wav`)),
  );
  const samples = waveFile.getSamples();

  expect(samples.length / waveFile.fmt.sampleRate).toBeCloseTo(0.6);
  expect(countPulses(samples)).toBe(expectedPulseCount);
});
