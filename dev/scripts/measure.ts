export function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}

/** Returns the duration of one awaited call of `run`. */
export async function measureMs(run: () => unknown): Promise<number> {
  const startMs = performance.now();
  await run();
  return performance.now() - startMs;
}

export async function measureMedianMs(run: () => unknown, runCount = 5): Promise<number> {
  const durationsMs: number[] = [];
  for (let index = 0; index < runCount; index++) durationsMs.push(await measureMs(run));
  return getMedian(durationsMs);
}
