const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './jest.resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': ['babel-jest', { cwd: __dirname }] },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  fakeTimers: { enableGlobally: true },
  testTimeout: 120_000,
};
