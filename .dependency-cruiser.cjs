const TESTS = '(\\.test\\.tsx?$|^apps/[^/]+/testing/)';

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    {
      name: 'apps-stay-apart',
      comment: 'Both apps import core, and never each other.',
      from: { path: '^apps/([^/]+)/', pathNot: TESTS },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'core-has-no-io',
      from: { path: '^packages/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    { name: 'core-knows-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
    {
      name: 'no-cycles',
      comment: 'Imports of types alone are erased, and so are not counted.',
      from: {},
      to: { circular: true },
    },
    {
      name: 'demo-stays-out-of-production',
      from: { path: '^apps/api/src/', pathNot: ['^apps/api/src/(demo/|cli\\.ts$)', TESTS] },
      to: { path: '^apps/api/src/demo/' },
    },
    {
      name: 'notifee-only-behind-the-push-gateway',
      from: { pathNot: ['[Pp]ush-?[Gg]ateway\\.ts$', TESTS] },
      to: { path: '@notifee/' },
    },
    { name: 'source-imports-no-test', from: { pathNot: TESTS }, to: { path: TESTS } },
    { name: 'imports-resolve', from: {}, to: { couldNotResolve: true, path: '^(\\.|@/|@intercity/)' } },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo)/' },
    webpackConfig: { fileName: 'scripts/import-aliases.cjs' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
