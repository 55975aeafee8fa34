// Renders the truck alarm sounds in assets/. The pitches lie above a tractor engine's noise, where a phone is loudest.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';
import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 31_000;
/** A tone that starts or stops at full amplitude clicks. */
const FADE_SECONDS = 0.008;

const ALARMS = [
  { fileName: 'truck-nearly-full.wav', frequenciesHz: [1320, 1320, 1320], toneSeconds: 0.14, pauseSeconds: 0.1 },
  { fileName: 'truck-full.wav', frequenciesHz: [2090, 1570, 2090, 1570, 2090], toneSeconds: 0.3, pauseSeconds: 0 },
];

function renderTone(frequencyHz: number, toneSeconds: number, pauseSeconds: number): number[] {
  return range(Math.round((toneSeconds + pauseSeconds) * SAMPLE_RATE_HZ)).map((sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    const gain = Math.max(0, Math.min(1, seconds / FADE_SECONDS, (toneSeconds - seconds) / FADE_SECONDS));
    return Math.round(PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * seconds));
  });
}

for (const { fileName, frequenciesHz, toneSeconds, pauseSeconds } of ALARMS) {
  const samples = frequenciesHz.flatMap((frequencyHz) => renderTone(frequencyHz, toneSeconds, pauseSeconds));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), waveFile.toBuffer());
}
