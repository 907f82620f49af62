// The direction of imports, as docs/architecture.md describes it.
module.exports = {
  forbidden: [
    {
      name: 'contract-imports-neither-side',
      from: {path: '^contract/'},
      to: {path: '^(server|src|web)/'},
    },
    {
      name: 'app-imports-no-server-code',
      from: {path: '^(src|web)/'},
      to: {path: '^server/'},
    },
    {
      name: 'server-imports-no-app-code',
      from: {path: '^server/'},
      to: {path: '^(src|web|scripts)/'},
    },
    {
      name: 'platform-imports-nothing-above-it',
      from: {path: '^server/platform/'},
      to: {path: '^server/(?!platform/)'},
    },
    {
      name: 'schema-imports-only-the-platform',
      from: {path: '^server/schema/'},
      to: {path: '^server/(?!schema/|platform/)'},
    },
    {
      name: 'modules-import-no-command',
      from: {path: '^server/modules/'},
      to: {path: '^server/(?!modules/|schema/|platform/)'},
    },
    {
      name: 'modules-import-each-other-one-way',
      comment: 'Let the lower module offer a hook in server/modules/hooks.ts.',
      scope: 'folder',
      from: {path: '^server/modules/[^/]+$'},
      to: {path: '^server/modules/[^/]+$', circular: true},
    },
  ].map(rule => ({...rule, severity: 'error'})),
  options: {
    includeOnly: '^(contract|server|src|web|scripts)/',
    tsPreCompilationDeps: true,
  },
};
