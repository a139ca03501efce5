const APP = '^apps/mobile/src';

/** From the top down. A layer imports only those after it. */
const appLayers = ['app', 'navigation', 'screens', 'components|hooks', 'theme', 'data', 'sync', 'database', 'services'];

function forbid(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbid('no-cycle', {}, { circular: true }),
    forbid('shipped-code-imports-no-dev-or-test', { path: '^(apps|packages)/' }, { path: '^(dev|test|bench)/' }),
    forbid('packages-import-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid('apps-are-independent', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    forbid('phone-code-imports-no-node-module', { path: ['^packages/', APP] }, { dependencyTypes: ['core'] }),
    forbid(
      'luxon-stays-in-the-time-module',
      { pathNot: '^packages/domain/src/time/' },
      { path: 'node_modules/(@types/)?luxon/' },
    ),
    forbid('only-entry-points-import-native', { path: APP, pathNot: `${APP}/native/` }, { path: `${APP}/native/` }),
    forbid(
      'screen-areas-are-independent',
      { path: `${APP}/screens/([^/]+)/` },
      { path: `${APP}/screens/`, pathNot: `${APP}/screens/$1/` },
    ),
    forbid(
      'data-layers-run-in-node',
      { path: [`${APP}/(data|sync|database)/`, '^packages/'] },
      { path: 'node_modules/(@types/)?(react|expo)' },
    ),
    ...appLayers
      .slice(1)
      .map((layer, index) =>
        forbid(
          'app-imports-run-downwards',
          { path: `${APP}/(${layer})/` },
          { path: `${APP}/(${appLayers.slice(0, index + 1).join('|')})/` },
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
