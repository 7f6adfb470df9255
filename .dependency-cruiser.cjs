const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'lib', 'locales', 'constants'];
const APP_CODE = `^(index\\.tsx|(${APP_LAYERS.join('|')})/)`;

const CONSOLE_CODE = [
  '^app/dispatch/',
  '^components/(dispatch|companies|fleet|regular-routes/console)/',
  '^components/.+Console\\.tsx$',
  '^components/app/deferred-screens\\.ts$',
];

const layerRules = APP_LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  from: { path: `^${layer}/` },
  to: { path: `^(${APP_LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'app-does-not-import-server', from: { path: APP_CODE }, to: { path: '^server/' } },
  { name: 'server-does-not-import-app', from: { path: '^server/' }, to: { path: APP_CODE } },
  {
    name: 'only-the-console-imports-console-components',
    from: { pathNot: CONSOLE_CODE },
    to: { path: '^components/dispatch/' },
  },
  {
    name: 'domain-imports-only-domain',
    from: { path: '^domain/' },
    to: { pathNot: '^(domain|node_modules)/' },
  },
  {
    name: 'shipped-code-does-not-import-tooling',
    from: { path: [APP_CODE, '^server/'] },
    to: { path: '^(dev|test|bench|scripts)/' },
  },
  {
    name: 'shipped-code-does-not-import-dev-dependencies',
    from: { path: [APP_CODE, '^(server|domain)/'] },
    to: { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'no-runtime-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: rules.map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
    },
  },
};
