const HERMES_MESSAGE = 'Hermes lacks this API or implements it only in part.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['dist/', 'apps/mobile/android/', 'apps/mobile/ios/'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['apps/server/**', 'bench/**', 'dev/**', 'e2e/**', 'scripts/**'],
      env: { node: true },
      // Timetable flags and service calendars are bit sets.
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['apps/mobile/App.tsx', 'apps/mobile/src/**', 'packages/core/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'URL',
            'URLSearchParams',
            'crypto',
            'TextDecoder',
            'structuredClone',
          ].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'Locale',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          { property: 'toSorted', message: HERMES_MESSAGE },
        ],
      },
    },
  ],
};
