import { formatTimestamp, getDeviceDate, HOUR_MS, type Diary } from '@catkin/core';
import type { AppDependencies } from '@catkin/mobile/src/services/dependencies';
import { setPin } from '@catkin/mobile/src/services/pin-service';
import { createDemoDiary } from './demo-diary';
import { createLongNamesDiary } from './long-names-diary';
import { TEST_PIN } from './test-pin';

interface Scenario {
  /** Runs at each page load, before the first screen. */
  seed(dependencies: AppDependencies): Promise<void>;
  fault?: string;
}

/** Keeps a diary that already reaches today, so that edits survive a reload. */
async function seedDiary(
  { repository, clock }: AppDependencies,
  createDiary: (nowMs: number) => Diary,
  daysSinceExport = 2,
): Promise<void> {
  const nowMs = clock.getNowMs();
  if ((await repository.getBounds())?.dateRange.endDate === getDeviceDate(nowMs)) return;
  const lastExportedAt = formatTimestamp(nowMs - daysSinceExport * 24 * HOUR_MS);
  await repository.replaceAll(createDiary(nowMs), { disclaimerAccepted: true, lastExportedAt });
}

const seedDemo = (dependencies: AppDependencies): Promise<void> =>
  seedDiary(dependencies, (nowMs) => createDemoDiary(nowMs, 90));

/** Keeps an existing PIN, so that a changed PIN and a lockout survive a reload. */
async function seedLocked(dependencies: AppDependencies): Promise<void> {
  await seedDemo(dependencies);
  if (!(await dependencies.repository.getSettings()).pinEnabled) await setPin(dependencies, TEST_PIN);
}

export const SCENARIOS = new Map<string, Scenario>([
  ['empty', { seed: ({ repository }) => repository.updateSettings({ disclaimerAccepted: true }) }],
  ['demo', { seed: seedDemo }],
  ['first-week', { seed: (dependencies) => seedDiary(dependencies, (nowMs) => createDemoDiary(nowMs, 5)) }],
  ['backup-due', { seed: (dependencies) => seedDiary(dependencies, (nowMs) => createDemoDiary(nowMs, 90), 45) }],
  ['long-names', { seed: (dependencies) => seedDiary(dependencies, createLongNamesDiary) }],
  ['ten-years', { seed: (dependencies) => seedDiary(dependencies, (nowMs) => createDemoDiary(nowMs, 3650)) }],
  ['locked', { seed: seedLocked }],
  ['storage-error', { seed: seedDemo, fault: 'open' }],
]);
