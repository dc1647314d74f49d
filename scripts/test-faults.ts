import { run } from './lib/steps'

await run({
  title: 'Killing the server while it writes, on each database',
  command: 'vitest run --disable-console-intercept kills outages backup two-servers',
  env: { FAULT_ROUNDS: process.env.FAULT_ROUNDS ?? '100' },
})
