// Plain JavaScript, because on a fresh clone nothing that runs TypeScript is installed yet.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

const PNPM = 'pnpm@12.31.0'
const STAMP = 'node_modules/.leadcrm-installed'

const [task] = process.argv.splice(2, 1)
// npm runs `prepare` before it packs or installs from git. pnpm runs it too, during the install below.
if (task === 'prepare' && process.env.npm_config_user_agent?.startsWith('pnpm')) process.exit(0)

process.chdir(fileURLToPath(new URL('..', import.meta.url)))

const [major = 0, minor = 0] = process.versions.node.split('.').map(Number)
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Lead CRM needs Node 20.19 or later; this is ${process.version}.`)
  process.exit(1)
}

const abi = process.versions.modules
const wanted = `${abi} ${createHash('sha256').update(readFileSync('pnpm-lock.yaml')).digest('hex')}`
const installed = existsSync(STAMP) ? readFileSync(STAMP, 'utf8') : ''
if (installed !== wanted) {
  // SQLite's addon is built for one version of Node.
  if (installed && !installed.startsWith(`${abi} `)) rmSync('node_modules', { recursive: true })
  console.log('▸ Installing dependencies (the first time takes a few minutes)')
  const { status } = spawnSync(`npx --yes ${PNPM} install --frozen-lockfile`, {
    shell: true,
    stdio: 'inherit',
    env: { JOBS: 'max', ...process.env },
  })
  if (status !== 0) process.exit(status ?? 1)
  writeFileSync(STAMP, wanted)
}

const { register } = await import('tsx/esm/api')
register()
await import(task === 'prepare' ? './build.ts' : `./${task}.ts`)
