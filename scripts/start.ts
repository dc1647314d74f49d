import { spawn } from 'node:child_process'
import manifest from '../package.json'
import { buildServer, buildWeb } from './lib/builds'

await buildServer()
await buildWeb()

const demo = spawn(process.execPath, [manifest.bin.leadcrm, 'demo', ...process.argv.slice(2)], { stdio: 'inherit' })
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => demo.kill(signal))
demo.on('exit', (code) => process.exit(code ?? 0))
