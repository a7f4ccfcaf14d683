/** Returns the median duration of `runCount` calls of `run`, awaiting each. */
export async function measureMedianMs(run: () => unknown, runCount = 5): Promise<number> {
  const durationsMs: number[] = [];
  for (let index = 0; index < runCount; index++) {
    const startMs = performance.now();
    await run();
    durationsMs.push(performance.now() - startMs);
  }
  return durationsMs.sort((left, right) => left - right)[Math.floor(runCount / 2)];
}
