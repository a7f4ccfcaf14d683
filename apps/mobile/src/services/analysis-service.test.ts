import { analyzeDiary } from '@catkin/core';
import { createMemoryRepository } from '../../test/fakes/memory-repository';
import { DIARIES } from '../../test/fixtures/analysis-diaries';
import { TODAY } from '../../test/records';
import { runAnalysis } from './analysis-service';

const LAST_30_DAYS = { kind: 'trailing', dayCount: 30 };

const createDependencies = () => ({
  repository: createMemoryRepository(DIARIES.mixed),
  clock: { getNowMs: () => new Date(`${TODAY}T20:10`).getTime() },
});

/** Makes every step outlast its time slice. */
function simulateSlowSteps() {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
}

afterEach(() => jest.restoreAllMocks());

test('loads no records from long before the range', async () => {
  const { input } = await runAnalysis(createDependencies(), LAST_30_DAYS);
  expect(input.records.entries.length).toBeLessThan(DIARIES.mixed.entries.length);
});

test('gives the result that the whole diary would', async () => {
  const { input, analysis } = await runAnalysis(createDependencies(), LAST_30_DAYS);
  expect(analysis.triggers).toEqual(
    analyzeDiary({ ...input, records: DIARIES.mixed, firstTimestamp: undefined }).triggers,
  );
});

test('reports progress from 0 to 1 between time slices', async () => {
  simulateSlowSteps();
  const fractions = [];
  await runAnalysis(createDependencies(), LAST_30_DAYS, { onProgress: (fraction) => fractions.push(fraction) });
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test('runs no further time slice once aborted', async () => {
  simulateSlowSteps();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    runAnalysis(createDependencies(), LAST_30_DAYS, { signal: controller.signal, onProgress }),
  ).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
