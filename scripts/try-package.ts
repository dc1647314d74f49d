// Installs the package as a deployer would, into an empty folder, and uses it.
// By default from the tarball that `npm pack` makes; with --git, from this repository's last commit.
import assert from 'node:assert/strict'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { gzipSync } from 'node:zlib'
import { clientOf } from '../apps/server/test/client'
import { launch } from '../apps/server/test/processes'
import { name, version } from '../package.json'
import { run } from './lib/steps'

const MOST_FIRST_SCREEN_BYTES = 700_000

const folder = mkdtempSync(path.join(tmpdir(), 'leadcrm-package-'))
process.on('exit', () => rmSync(folder, { recursive: true, force: true }))
const fromGit = process.argv.includes('--git')
if (!fromGit) await run({ title: 'Packing', command: `npm pack --silent --pack-destination "${folder}"` })
writeFileSync(path.join(folder, 'package.json'), '{}')
const source = fromGit ? `git+${pathToFileURL('.')}` : `./${name}-${version}.tgz`
await run({ title: `Installing ${source}`, command: `npm install "${source}"`, cwd: folder, env: { JOBS: 'max' } })

for (const command of ['serve', 'demo']) {
  const server = await launch(
    { DATA_DIR: path.join(folder, 'data') },
    [command],
    path.join(folder, 'node_modules/.bin/leadcrm'),
  )
  try {
    await checkWebCrm(server.url)
    if (command === 'demo') await checkDemo(server.url, /Password +(\S+)/.exec(server.output())![1]!)
  } finally {
    await server.stop()
  }
  console.log(`leadcrm ${command} works`)
}

async function checkWebCrm(url: string): Promise<void> {
  const page = await fetch(`${url}/leads`)
  assert.match(page.headers.get('content-security-policy') ?? '', /default-src 'self'/)
  const scripts = [...(await page.text()).matchAll(/<script src="([^"]+)"/g)].map(([, file]) => file)
  assert.notEqual(scripts.length, 0)
  let bytes = 0
  for (const file of scripts) {
    const script = await fetch(url + file, { headers: { 'accept-encoding': 'gzip' } })
    assert.equal(script.headers.get('content-encoding'), 'gzip')
    assert.match(script.headers.get('cache-control') ?? '', /immutable/)
    const code = await script.text()
    bytes += gzipSync(code, { level: 9 }).length
    for (const [asset] of code.matchAll(/\/assets\/[^"]+\.ttf/g)) {
      assert.equal((await fetch(url + asset)).headers.get('content-type'), 'font/ttf', asset)
    }
  }
  assert.ok(bytes <= MOST_FIRST_SCREEN_BYTES, `The first screen needs ${bytes} bytes of gzipped JavaScript`)
  console.log(`The first screen needs ${Math.round(bytes / 1000)} KB of gzipped JavaScript`)
}

/** Uses each native addon once: the password hash, the database and the thumbnail. */
async function checkDemo(url: string, password: string): Promise<void> {
  const { body } = await clientOf(() => url).post('/auth/sign-in', { email: 'alex@example.test', password })
  const alex = clientOf(() => url, body.access_token)
  const [lead] = await alex.all('/leads')
  const form = new FormData()
  form.append('file', new File([readFileSync('apps/crm/assets/favicon.png')], 'icon.png'))
  assert.match((await alex.post(`/leads/${lead.id}/attachments`, form)).body.thumbnail_url, /^\/api\//)
}
