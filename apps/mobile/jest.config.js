// A zone with daylight saving time and a non-zero offset exposes date faults that UTC hides.
process.env.TZ ??= 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  'standard-navigation',
  '@react-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Metro's entry for this package. The worklets of its CommonJS build capture all of react-native.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // Each route suite leaves its module graph in the worker's heap, so workers are restarted before it fills.
  workerIdleMemoryLimit: '1GB',
};
