import { buildServer, buildWeb } from './lib/builds'
import { ensureBrowser } from './lib/ensure-browser'
import { APP, EXPO_ENV, runAll } from './lib/steps'

await buildServer()
await Promise.all([buildWeb(), ensureBrowser()])

// The journeys take as long as the other two together, and all three often wait, so two lanes fill two cores.
await runAll(
  [
    { title: 'Browser journeys', command: 'playwright test' },
    { title: 'Phone app, as iOS and as Android', command: 'jest --maxWorkers=50%', cwd: APP, env: EXPO_ENV },
    { title: 'Server and shared rules', command: 'vitest run --reporter=dot --maxWorkers=2' },
  ],
  2,
)
