import { defineConfig } from 'vitest/config';

// Playwright runs the *.spec.ts files.
export default defineConfig({ test: { include: ['**/*.test.ts'], testTimeout: 60_000 } });
