const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const reactNativeA11y = require('eslint-plugin-react-native-a11y');
const globals = require('globals');

const MOBILE = './apps/mobile';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'dev/e2e/**', 'dev/screenshots/**'];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

const ITERATOR_HELPERS = {
  selector:
    'CallExpression[callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.property.name!="next"]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const UI_LITERALS = [
  { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Take colours from the theme.' },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Take user-facing text from the translations.' },
  {
    selector: 'JSXAttribute[name.name=/^(label|title|message|placeholder|aria-label|accessibilityLabel)$/] > Literal',
    message: 'Take user-facing text from the translations.',
  },
];

/** Forbids the directories `targets` of apps/mobile to import from the directories `sources`. */
function forbidImports(targets, sources) {
  return { target: targets.map((path) => `${MOBILE}/${path}`), from: sources.map((path) => `${MOBILE}/${path}`) };
}

const UI_LAYERS = ['src/screens', 'src/components', 'src/hooks'];

module.exports = defineConfig([
  { ignores: ['**/.expo/', '**/dist/', 'dev/output/', 'apps/mobile/android/', 'apps/mobile/ios/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ITERATOR_HELPERS],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            forbidImports(['app'], ['src/services', 'src/store', 'src/db', 'src/device']),
            forbidImports(UI_LAYERS, ['app', 'src/db', 'src/device']),
            forbidImports(['src/components', 'src/hooks'], ['src/screens']),
            forbidImports(['src/services', 'src/store'], UI_LAYERS),
            forbidImports(['src/db', 'src/device'], [...UI_LAYERS, 'src/services', 'src/store']),
            { target: ['./apps', './packages'], from: ['./dev', `${MOBILE}/test`] },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', '@catkin/mobile*', 'node:*'] }],
    },
  },
  {
    files: ['apps/mobile/src/{screens,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': reactNativeA11y },
    rules: {
      'no-restricted-syntax': ['error', ITERATOR_HELPERS, ...UI_LITERALS],
      'react-native-a11y/has-accessibility-props': 'error',
      'react-native-a11y/has-valid-accessibility-actions': 'error',
      'react-native-a11y/has-valid-accessibility-role': 'error',
      'react-native-a11y/has-valid-accessibility-state': 'error',
      'react-native-a11y/has-valid-accessibility-value': 'error',
      'react-native-a11y/no-nested-touchables': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
