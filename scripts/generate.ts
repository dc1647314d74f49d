import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { startServer } from '../apps/server/src/app'
import { readSettings } from '../apps/server/src/core/settings'
import { APP, run } from './lib/steps'

console.log('▸ Writing the OpenAPI document')
const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'leadcrm-openapi-'))
const server = await startServer({ ...readSettings({ PORT: '0', DATA_DIR }), inMemory: true })
const document: unknown = await (await fetch(`${server.url}/api/openapi.json`)).json()
await server.stop()
rmSync(DATA_DIR, { recursive: true })
writeFileSync('apps/server/openapi.json', `${JSON.stringify(document, null, 1)}\n`)

await run({ title: "Generating the app's client", command: 'openapi-ts', cwd: APP })
