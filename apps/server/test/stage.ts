// The real server on a free port, for the browser and phone tests, with a mock push relay and a control API.
// Run: tsx apps/server/test/stage.ts. Prints one line of JSON, {url, control}, when ready; the API is at `${url}/api`.
// PORT and CONTROL_PORT fix the ports. SIGTERM stops it. Every control is a POST of JSON to `${control}/<name>`:
//   team {timezone?, websites?}   a new account: see provisionTeam
//   invite {account_id}           a member with no password yet: {email, name, invite_url}
//   expire-tokens {user_id}       ends the user's access tokens and drops their sockets; a refresh still works
//   end-sessions {user_id}        ends the user's sessions, as 90 days of disuse would
//   relay {token?}                the notifications that the relay has received
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { startServer } from '../src/app'
import { stopOnSignal } from '../src/cli/command'
import { rooms } from '../src/core/emissions'
import { readSettings } from '../src/core/settings'
import { addLogin, addMembership } from '../src/modules/accounts/members'
import { issuePasswordLink } from '../src/modules/sessions/passwords'
import { endSessions } from '../src/modules/sessions/tokens'
import { startMockRelay } from './mock-relay'
import { provisionTeam } from './team'

const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'leadcrm-stage-'))
const relay = await startMockRelay()
const { url, backend, stop } = await startServer(
  readSettings({ PORT: process.env.PORT ?? '0', DATA_DIR, PUSH_RELAY_URL: relay.url, RATE_LIMIT_PER_MINUTE: '0' }),
  { webFolder: fileURLToPath(new URL('../../../dist/web', import.meta.url)) },
)

const controls: Record<string, (input: any) => Promise<unknown>> = {
  team: (options) => provisionTeam(backend, options),
  invite: ({ account_id }) =>
    backend.write(account_id, async (change) => {
      const login = { email: `nina.${randomUUID().slice(0, 8)}@example.test`, name: 'Nina Okafor' }
      const userId = await addLogin(change, { ...login, password_hash: null })
      await addMembership(change, userId, 'member')
      return { ...login, invite_url: await issuePasswordLink(change, userId) }
    }),
  'expire-tokens': ({ user_id }) =>
    backend.writeSystem(user_id, async ({ db, now, emit }) => {
      const sessions = db.selectFrom('sessions').select('id').where('user_id', '=', user_id)
      await db.updateTable('access_tokens').set({ expires_at: now }).where('session_id', 'in', sessions).execute()
      emit({ room: rooms.user(user_id), event: 'disconnect' })
    }),
  'end-sessions': ({ user_id }) => backend.writeSystem(user_id, (change) => endSessions(change, 'user_id', user_id)),
  relay: async ({ token }) => (token ? relay.sentTo(token) : relay.received),
}

const control = createServer(async (request, response) => {
  // A test that was busy compiling would not notice an idle connection closing, and would use it again.
  response.setHeader('connection', 'close')
  try {
    const answer = await controls[request.url!.slice(1)]!(JSON.parse((await text(request)) || '{}'))
    response.setHeader('content-type', 'application/json').end(JSON.stringify(answer ?? {}))
  } catch (error) {
    response.writeHead(500).end(String(error))
  }
})
await once(control.listen(Number(process.env.CONTROL_PORT ?? 0), '127.0.0.1'), 'listening')

stopOnSignal(() => stop().then(() => rmSync(DATA_DIR, { recursive: true })))
console.log(JSON.stringify({ url, control: `http://127.0.0.1:${(control.address() as AddressInfo).port}` }))
