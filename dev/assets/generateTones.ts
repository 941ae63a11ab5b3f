/**
 * Writes the alert tones to src/shared/assets/sounds.
 * Usage: npx tsx dev/assets/generateTones.ts
 *
 * Engine and propeller noise is strongest below 500 Hz, and a phone speaker is
 * loudest from 1 to 4 kHz, so each pulse has several harmonics in that band.
 * The tones differ in rhythm as well as pitch, because noise masks pitch first.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import type { Tone } from '../../src/platform/audio';

interface TonePattern {
  /** The fundamental of each pulse, in order. */
  frequenciesHz: number[];
  /** The audible fraction of each pulse period. */
  dutyCycle: number;
  /** The largest sample, as a fraction of full scale. */
  peakLevel: number;
}

const TONE_PATTERNS: Record<Tone, TonePattern> = {
  caution: { frequenciesHz: [988, 784], dutyCycle: 0.85, peakLevel: 0.7 },
  warning: {
    frequenciesHz: [1245, 1760, 1245, 1760, 1245, 1760],
    dutyCycle: 0.72,
    peakLevel: 0.95,
  },
};

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/shared/assets/sounds');
const SAMPLE_RATE_HZ = 44_100;
const DURATION_S = 0.6;
/** The fade at both ends of a pulse, which prevents a click. */
const RAMP_S = 0.008;
const HARMONIC_AMPLITUDES = [1, 0.6, 0.45, 0.2];
const INT16_MAX = 0x7fff;

function computeSample(pattern: TonePattern, timeS: number): number {
  const periodS = DURATION_S / pattern.frequenciesHz.length;
  const frequencyHz = pattern.frequenciesHz[Math.floor(timeS / periodS)];
  const pulseTimeS = timeS % periodS;
  const remainingS = periodS * pattern.dutyCycle - pulseTimeS;
  const envelope = Math.max(
    0,
    Math.min(1, pulseTimeS / RAMP_S, remainingS / RAMP_S),
  );
  const phaseRad = 2 * Math.PI * frequencyHz * pulseTimeS;
  return HARMONIC_AMPLITUDES.reduce(
    (sum, amplitude, index) =>
      sum + envelope * amplitude * Math.sin((index + 1) * phaseRad),
    0,
  );
}

function encodeTone(pattern: TonePattern): Uint8Array {
  const samples = Array.from(
    { length: SAMPLE_RATE_HZ * DURATION_S },
    (_, index) => computeSample(pattern, index / SAMPLE_RATE_HZ),
  );
  const gain =
    (pattern.peakLevel * INT16_MAX) / Math.max(...samples.map(Math.abs));
  const waveFile = new WaveFile();
  waveFile.fromScratch(
    1,
    SAMPLE_RATE_HZ,
    '16',
    samples.map(sample => Math.round(sample * gain)),
  );
  return waveFile.toBuffer();
}

for (const [tone, pattern] of Object.entries(TONE_PATTERNS)) {
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `tone_${tone}.wav`),
    encodeTone(pattern),
  );
}
