import { LANGUAGES } from '@catkin/core';
import assert from 'node:assert/strict';
import { runExpo } from './run-expo';

type ManifestElement = { $: Record<string, string> };

interface IntrospectedConfig {
  locales: Record<string, { ios: { NSFaceIDUsageDescription?: string } }>;
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] } } };
    };
  };
}

/** Libraries declare each of these, so the app's manifest must remove it rather than merely omit it. */
const REMOVED_PERMISSIONS = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'];

function introspectConfig(appVariant: string): IntrospectedConfig {
  return JSON.parse(runExpo(['expo', 'config', '--type', 'introspect', '--json'], appVariant));
}

function isPermissionRemoved(config: IntrospectedConfig, permission: string): boolean {
  return config._internal.modResults.android.manifest.manifest['uses-permission'].some(
    ({ $ }) => $['android:name'] === `android.permission.${permission}` && $['tools:node'] === 'remove',
  );
}

export function checkNativeConfig(): void {
  const config = introspectConfig('release');
  for (const permission of REMOVED_PERMISSIONS) {
    assert.ok(isPermissionRemoved(config, permission), `Release manifest does not remove ${permission}`);
  }
  const [application] = config._internal.modResults.android.manifest.manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false', 'Release manifest allows Android backup');
  assert.ok(!isPermissionRemoved(introspectConfig('development'), 'INTERNET'), 'Development manifest removes INTERNET');

  for (const language of LANGUAGES) {
    assert.ok(
      config.locales[language]?.ios.NSFaceIDUsageDescription,
      `NSFaceIDUsageDescription is missing for ${language}`,
    );
  }

  const linkedModules = runExpo(['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']);
  assert.match(
    linkedModules,
    /BackupExclusionAppDelegateSubscriber/,
    'Autolinking does not find modules/backup-exclusion',
  );
  console.log('Native configuration: no network or storage permission, no system backup of the diary');
}
