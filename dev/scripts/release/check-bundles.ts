import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runExpo } from './run-expo';

const MAX_BYTECODE_BYTES = 6_000_000;
const OUTPUT_DIRECTORY = resolve(__dirname, '../../output/release');
/** Source map paths are relative to the repository root. */
const FORBIDDEN_SOURCE = /^\/?(dev|apps\/mobile\/test)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const readJson = <Value>(path: string): Value => JSON.parse(readFileSync(path, 'utf8'));

/** Exports the Android and iOS Hermes bundles, and checks their size and their sources. */
export function checkBundles(): void {
  runExpo([
    'expo',
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  const { fileMetadata } = readJson<ExportMetadata>(join(OUTPUT_DIRECTORY, 'metadata.json'));

  for (const platform of ['android', 'ios']) {
    const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const byteCount = statSync(bundlePath).size;
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);

    assert.match(bundlePath, /\.hbc$/, `${platform} bundle is not Hermes bytecode`);
    assert.ok(sources.includes('/apps/mobile/index.tsx'), `${platform} source map paths are not relative to the root`);
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
      [],
      `${platform} bundle holds development code`,
    );
    assert.ok(
      byteCount < MAX_BYTECODE_BYTES,
      `${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
}
