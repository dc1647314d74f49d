import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterAll, beforeEach, expect, inject } from 'vitest'
import { startServer } from '../src/app'
import { readSettings } from '../src/core/settings'
import { type Client, clientOf, listenTo } from './client'
import { createDatabase } from './postgres'
import { type Login, provisionTeam } from './team'

/** Settings for a new, empty store, on the database that this run of the file is for. */
export async function freshEnvironment(): Promise<Record<string, string>> {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'leadcrm-test-'))
  afterAll(() => rmSync(DATA_DIR, { recursive: true, force: true }))
  const postgresUrl = inject('postgresUrl')
  return {
    PORT: '0',
    DATA_DIR,
    RATE_LIMIT_PER_MINUTE: '0',
    ...(postgresUrl && { DATABASE_URL: await createDatabase(postgresUrl) }),
  }
}

/**
 * The real server on a free port, for one test file: `const server = await serverForTests()` at its top.
 * Its clock runs, can be moved, and is put right before each test. Each test takes a team of its own.
 */
export async function serverForTests(env: Record<string, string> = {}) {
  let read = Date.now
  const clock = {
    now: () => read(),
    set(instant: string) {
      const offset = Date.parse(instant) - Date.now()
      read = () => Date.now() + offset
    },
    advance: (milliseconds: number) => clock.set(new Date(read() + milliseconds).toISOString()),
    freeze: (instant: string) => void (read = () => Date.parse(instant)),
  }
  beforeEach(() => void (read = Date.now))

  const settings = readSettings({ ...(await freshEnvironment()), ...env })
  let running = await startServer(settings, { clock: clock.now })
  afterAll(() => running.stop())
  const url = () => running.url
  const anonymous = clientOf(url)

  /** One more device. Its token lasts 15 minutes by the server's clock, so sign in again after moving that. */
  async function signIn(login: Login) {
    const { status, body } = await anonymous.post('/auth/sign-in', { email: login.email, password: login.password })
    expect(status).toBe(200)
    return {
      ...login,
      ...clientOf(url, body.access_token),
      refreshToken: body.refresh_token as string,
      listen: () => listenTo(url(), body.access_token),
    }
  }

  async function team(options?: Parameters<typeof provisionTeam>[1]) {
    const provisioned = await provisionTeam(running.backend, options)
    const intake: Client = clientOf(url, provisioned.intake_key)
    return {
      ...provisioned,
      owner: await signIn(provisioned.owner),
      member: await signIn(provisioned.member),
      intake,
      /** Posts a chat lead, and resolves to it. */
      async chat(fields: object = {}) {
        const lead = {
          website_id: provisioned.websites[0]!.id,
          name: 'Dana Ruiz',
          email: 'dana@example.test',
          ...fields,
        }
        const { status, body } = await intake.post('/intake/leads', lead)
        expect(status, body.message).toBe(201)
        return body
      },
    }
  }

  return {
    url,
    clock,
    anonymous,
    signIn,
    team,
    backend: () => running.backend,
    /** `whileDown` runs between the stop and the start. */
    async restart(whileDown?: () => unknown) {
      await running.stop()
      await whileDown?.()
      running = await startServer(settings, { clock: clock.now })
    },
  }
}
