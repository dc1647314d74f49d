import { APP, EXPO_ENV, runAll } from './lib/steps'

const GENERATED = `apps/server/openapi.json ${APP}/src/api/generated`

// This one rewrites files that the others read.
await runAll(
  [{ title: 'Generated files are current', command: `npm run -s generate && git diff --exit-code ${GENERATED}` }],
  1,
)
await runAll(
  [
    { title: 'The packed release installs and runs', command: 'tsx scripts/try-package.ts' },
    {
      title: 'iOS and Android bundles',
      command: 'expo export --platform ios --platform android --output-dir .cache/native',
      cwd: APP,
      env: EXPO_ENV,
    },
    { title: 'Lint', command: 'eslint --max-warnings 0 .' },
    { title: 'Types', command: `tsc -p . && tsc -p ${APP}` },
    { title: 'Unused code', command: 'knip' },
    { title: 'Import direction', command: `depcruise apps/server/src packages/*/src ${APP}/src ${APP}/app` },
    { title: 'Formatting', command: 'prettier --check .' },
  ],
  3,
)
