import { buildServer, buildWeb } from './lib/builds'
import { ensureBrowser } from './lib/ensure-browser'
import { APP, EXPO_ENV, runAll } from './lib/steps'

await buildServer()
await Promise.all([buildWeb(), ensureBrowser()])

// Each of these keeps two cores busy.
await runAll(
  [
    { title: 'Server and shared rules', command: 'vitest run --reporter=dot' },
    { title: 'Phone app, as iOS and as Android', command: 'jest', cwd: APP, env: EXPO_ENV },
    { title: 'Browser journeys', command: 'playwright test' },
  ],
  1,
)
