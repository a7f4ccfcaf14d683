import { describe, expect, it } from 'vitest';
import { parseBackup } from '@catkin/core';
import { simulateDiary } from './simulate-diary';

describe('simulateDiary', () => {
  it('gives equal diaries for equal options', () => {
    expect(simulateDiary({ seed: 7 })).toEqual(simulateDiary({ seed: 7 }));
  });

  it('gives a valid backup', () => {
    expect(parseBackup(JSON.stringify(simulateDiary().backup))).toHaveProperty('backup');
  });

  it('dates the diary from startMs', () => {
    const { backup } = simulateDiary({ startMs: Date.UTC(2026, 0, 1), dayCount: 31 });
    expect(backup.exportedAt).toBe('2026-01-31T23:54:00+00:00');
  });
});
