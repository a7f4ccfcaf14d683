// Usage: npx tsx dev/simulation/print-detection.ts
// Prints the detection table of docs/analysis.md.
import { measureDetection } from './measure-detection';
import type { SimulationOptions } from './simulation-options';

const DIARY_COUNT = 100;
const FIRST_SEED = 20_000_000;
const PRESETS: Record<string, Partial<SimulationOptions>> = {
  '90 days': {},
  '30 days': { dayCount: 30 },
  '42 days': { dayCount: 42 },
  '365 days': { dayCount: 365 },
  '30 allergens, 8 symptoms': { allergenCount: 30, fieldCount: 8 },
  'Ratings mostly 0': { baselineRange: [-1, 1.5], entryHours: [9, 20], entryProbability: 0.85 },
  'One entry a day': { entryHours: [20], entryProbability: 0.9 },
  'Five entries a week': { entryProbability: 0.3, missedDayProbability: 0.25 },
  'Noise half-life 8 h': { noiseHalfLifeHours: 8 },
  'Noise half-life 240 h': { noiseHalfLifeHours: 240 },
  'Strong drift': { driftDeviation: 1.5 },
  'Effects of about 1 point': { effectRange: [0.8, 1.3] },
};

const formatPercent = (share: number): string => `${(100 * share).toFixed(1)}%`;

console.log('| Diary | False alarms | Precision | Recall |\n| --- | --: | --: | --: |');
Object.entries(PRESETS).forEach(([name, options], index) => {
  const scores = measureDetection({ ...options, seed: FIRST_SEED + 10_000 * index }, DIARY_COUNT);
  const cells = [scores.falseAlarmRate, scores.precision, scores.recall].map(formatPercent);
  console.log(`| ${name} | ${cells.join(' | ')} |`);
});
