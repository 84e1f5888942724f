const TEST_FILE = '\\.test\\.tsx?$';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { pathNot: TEST_FILE, ...from }, to };
}

export default {
  forbidden: [
    forbidImport('no-module-cycle', {}, { circular: true }),
    {
      name: 'no-feature-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '/src/features/[^/]+$' },
      to: { path: '/src/features/[^/]+$', circular: true },
    },
    forbidImport(
      'product-imports-no-tooling',
      { path: '^(apps|packages)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport('tooling-imports-no-tests', { path: '^(dev|bench)/' }, { path: '^test/' }),
    forbidImport('packages-import-no-apps', { path: '^packages/' }, { path: '^apps/' }),
    forbidImport('packages-import-no-node', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    forbidImport(
      'domain-imports-no-react',
      { path: '^packages/domain/' },
      { path: '^packages/client/|node_modules/(@types/)?(react|expo)' },
    ),
    forbidImport(
      'server-imports-no-client',
      { path: '^apps/server/' },
      { path: '^packages/client/' },
    ),
    forbidImport(
      'apps-import-no-other-app',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbidImport(
      'client-imports-no-time-zone-arithmetic',
      { path: '^(packages/client|apps/phone|apps/web)/' },
      { path: 'node_modules/@date-fns/tz/', reachable: true },
    ),
    forbidImport(
      'client-features-import-no-screens',
      { path: '^packages/client/src/features/' },
      { path: '^packages/client/src/screens/' },
    ),
    forbidImport(
      'client-infrastructure-imports-no-features',
      { path: '^packages/client/src/(core|ui|platform)/' },
      { path: '^packages/client/src/(features|screens)/' },
    ),
    forbidImport(
      'ui-imports-no-core',
      { path: '^packages/client/src/ui/' },
      { path: '^packages/client/src/core/' },
    ),
    forbidImport(
      'server-infrastructure-imports-no-features',
      { path: '^apps/server/src/(access|adapters|core|db|http|jobs|realtime)/' },
      { path: '^apps/server/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|public|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
