import { execFileSync, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { type AddressInfo, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import pg from 'pg'

const DEBIAN_VERSIONS = '/usr/lib/postgresql'

/** The folder with PostgreSQL's server programs, which Debian keeps off the path. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a)) : []
  const folders = [
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ]
  return folders.find((folder) => ['initdb', 'postgres'].every((program) => existsSync(path.join(folder, program))))
}

export async function freePort(): Promise<number> {
  const probe = createServer()
  await once(probe.listen(0, '127.0.0.1'), 'listening')
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

/** A throw-away server in a temporary folder. It skips fsync unless `durable`. */
export async function startPostgres(bin: string, { durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'leadcrm-postgres-'))
  // PostgreSQL refuses to run as root.
  const nobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']))
  const user = process.getuid?.() === 0 ? { uid: nobody('-u'), gid: nobody('-g') } : undefined
  if (user) chownSync(folder, user.uid, user.gid)
  const options = { ...user, cwd: folder }
  execFileSync(
    path.join(bin, 'initdb'),
    ['-D', folder, '-U', 'leadcrm', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options,
  )
  const port = await freePort()

  async function launch() {
    const settings = [
      `port=${port}`,
      'listen_addresses=127.0.0.1',
      'unix_socket_directories=',
      'max_connections=300',
      `fsync=${durable}`,
    ]
    const child = spawn(
      path.join(bin, 'postgres'),
      ['-D', folder, ...settings.flatMap((setting) => ['-c', setting])],
      options,
    )
    await new Promise<void>((resolve, reject) => {
      let log = ''
      child.stderr.on(
        'data',
        (chunk) => (log = log.slice(-2000) + chunk).includes('ready to accept connections') && resolve(),
      )
      child.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)))
    })
    return child
  }
  let server = await launch()
  async function halt() {
    if (server.exitCode === null && server.kill('SIGINT')) await once(server, 'exit')
  }

  return {
    url: `postgres://leadcrm@127.0.0.1:${port}/postgres`,
    halt,
    resume: async () => void (server = await launch()),
    async stop() {
      await halt()
      rmSync(folder, { recursive: true })
    },
  }
}

/** Resolves to the URL of a new, empty database. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(`create database ${name} template template0`).finally(() => client.end())
  return new URL(`/${name}`, serverUrl).href
}
