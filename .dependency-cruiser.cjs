const TESTS = '(\\.test\\.tsx?$|^apps/[^/]+/testing/)';
const AREA_ROOTS = '^(?:apps/api/src/modules|apps/mobile/features|packages/core/src/contract|packages/core/src/rules)';
const AREA = '(?:identity|sales|transport|rental|journeys|support)';
const HIGHER_AREAS = {
  identity: 'sales|transport|rental|journeys|support',
  sales: 'transport|rental|journeys|support',
  transport: 'rental|journeys|support',
  rental: 'transport|journeys|support',
  journeys: 'support',
};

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
      comment: 'Files of one folder may share types both ways. scripts/check-structure.ts checks the folders.',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    ...Object.entries(HIGHER_AREAS).map(([area, higher]) => ({
      name: `${area}-imports-only-lower-areas`,
      from: { path: `${AREA_ROOTS}/${area}/`, pathNot: TESTS },
      to: { path: `${AREA_ROOTS}/(?:${higher})/` },
    })),
    {
      name: 'areas-meet-at-their-index',
      from: { path: `(${AREA_ROOTS})/(${AREA})/`, pathNot: TESTS },
      to: { path: `^$1/${AREA}/`, pathNot: ['^$1/$2/', `^$1/${AREA}/index\\.ts$`] },
    },
    {
      name: 'rules-take-only-types-from-the-contract',
      from: { path: '^packages/core/src/rules/', pathNot: TESTS },
      to: { path: '^packages/core/src/contract/', dependencyTypesNot: ['type-only'] },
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
    tsPreCompilationDeps: true,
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
