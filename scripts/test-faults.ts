import { run } from './lib/steps'

await run({
  title: 'Killing the server while it writes, on each database',
  command: 'vitest run kills outages backup two-servers --maxWorkers=2 --disable-console-intercept',
  env: { FAULT_ROUNDS: process.env.FAULT_ROUNDS ?? '100' },
})
