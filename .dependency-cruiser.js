const SERVER = '^apps/server/src'
const APP = '^apps/crm/src'

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to: { path: to } })

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'imports-resolve', severity: 'error', from: {}, to: { couldNotResolve: true, path: '^(\\.|@/|@leadcrm)' } },
    forbid('contract-stands-alone', '^packages/contract', '^(apps|packages/db)'),
    forbid('packages-know-no-app', '^packages', '^apps'),
    forbid('app-knows-no-server', '^apps/crm', '^(apps/server|packages/db)'),
    forbid('server-knows-no-app', SERVER, '^apps/crm'),
    forbid('core-is-innermost', `${SERVER}/core/`, `${SERVER}/(?!core/)`),
    forbid('plumbing-knows-no-module', `${SERVER}/(http|realtime|cli)/`, `${SERVER}/modules/`),
    forbid('only-the-top-composes', `${SERVER}/[^/]+/`, `${SERVER}/(app|main)\\.ts`),
    forbid('kit-knows-nothing-of-leads', `${APP}/(components/ui|theme)/`, `${APP}/(api|components/common)/`),
    forbid('shared-code-knows-no-feature', `${APP}/(?!features/)`, `${APP}/features/`),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/generated/|/node_modules/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
}
