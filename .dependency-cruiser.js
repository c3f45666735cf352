const SERVER = '^apps/server/src/';
const MOBILE = '^apps/mobile/src/';
const TESTS_AND_STORIES = '/__tests__/|\\.stories\\.tsx$';
const TICKETING = `${SERVER}(accounts|shop|orders|payments|tickets)/`;
const NATIVE_ENTRY_POINTS = `^apps/mobile/index\\.js$|${MOBILE}platform/native/`;
const NATIVE_ONLY_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@notifee',
  '@react-native-async-storage',
  '@react-native-community/(datetimepicker|geolocation|netinfo)',
  'react-native-(android-widget|barcode-creator|blob-util|keychain|pdf|webview)',
];

const matchPackages = names => `node_modules/(${names.join('|')})/`;

function forbidImport(name, fromPath, to) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: TESTS_AND_STORIES },
    to,
  };
}

module.exports = {
  forbidden: [
    { name: 'no-cycle', severity: 'error', from: {}, to: { circular: true } },
    forbidImport('core-is-independent', '^packages/core/', { path: '^apps/' }),
    forbidImport('production-excludes-dev', '^(apps|packages)/', {
      path: '^(bench|dev|e2e|scripts)/',
    }),
    {
      name: 'native-code-stays-in-adapters',
      severity: 'error',
      from: { pathNot: NATIVE_ENTRY_POINTS },
      to: {
        path: [
          `${MOBILE}platform/native/`,
          matchPackages(NATIVE_ONLY_LIBRARIES),
        ],
      },
    },
    forbidImport('routing-has-no-io', `${SERVER}transit/routing/`, {
      path: [
        `${SERVER}(database|http|transit/import)/`,
        matchPackages(['fastify', 'pg', 'sequelize']),
        '^(node:)?(fs|http|https|net)(/|$)',
      ],
    }),
    forbidImport('transit-excludes-ticketing', `${SERVER}transit/`, {
      path: TICKETING,
    }),
    forbidImport('ticketing-excludes-transit', TICKETING, {
      path: `${SERVER}transit/`,
    }),
    forbidImport(
      'orders-coordinates-ticketing',
      `${SERVER}(accounts|shop|payments|tickets)/`,
      { path: `${SERVER}orders/` },
    ),
    forbidImport('features-are-independent', `${MOBILE}features/([^/]+)/`, {
      path: `${MOBILE}features/`,
      pathNot: `${MOBILE}features/$1/`,
    }),
    forbidImport(
      'shared-code-excludes-features',
      `${MOBILE}(api|components|hooks|store|theme|utils)/`,
      { path: `${MOBILE}features/` },
    ),
    forbidImport('views-take-props-only', '\\.view\\.tsx$', {
      path: [
        `${MOBILE}(api|navigation|store)/`,
        matchPackages(['@react-navigation', '@tanstack', 'zustand']),
      ],
      dependencyTypesNot: ['type-only'],
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: '^apps/server/dist/|/\\.cache/|^apps/mobile/(android|ios)/',
    },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
