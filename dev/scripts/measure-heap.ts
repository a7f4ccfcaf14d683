import { GCProfiler } from 'node:v8';

/** The heap is largest just before a collection. The figure includes garbage and everything that the process holds. */
export async function measurePeakHeapBytes(run: () => Promise<unknown>): Promise<number> {
  globalThis.gc?.();
  const profiler = new GCProfiler();
  profiler.start();
  await run();
  const heapSizes = profiler.stop().statistics.map(({ beforeGC }) => beforeGC.heapStatistics.usedHeapSize);
  return Math.max(process.memoryUsage().heapUsed, ...heapSizes);
}
