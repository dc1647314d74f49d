import { buildServer, buildWeb } from './lib/builds'

await buildServer()
if (!process.argv.includes('--server')) await buildWeb()
