const testFiles = '\\.test\\.tsx?$|^mobile/test/';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-dev-or-test-imports',
      severity: 'error',
      from: { path: '^(core|server|mobile)/' },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'workspaces-import-only-core',
      severity: 'error',
      from: { path: '^(core|server|mobile)/' },
      to: { path: '^(server|mobile)/', pathNot: '^$1/' },
    },
    {
      name: 'features-import-through-index',
      severity: 'error',
      from: { path: '^(server|mobile)/src/([^/]+)/' },
      to: { path: '^$1/src/[^/]+/', pathNot: ['^$1/src/$2/', '/index\\.tsx?$'] },
    },
    {
      name: 'no-zod-in-the-app',
      comment: 'A runtime import of the wire schemas would add zod to the app bundle.',
      severity: 'error',
      from: { path: '^(mobile|core)/', pathNot: '^core/src/wire/' },
      to: { path: '^core/src/wire/', dependencyTypesNot: ['type-only'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: `${testFiles}|^[^/]+/dist|^mobile/(ios|android)/` },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
