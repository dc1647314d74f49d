import { clientOf } from '../../apps/server/test/client'
import type { Login, Team } from '../../apps/server/test/team'
import type { Stage } from './stage'

export type Account = Awaited<ReturnType<typeof openAccount>>

/** A new, empty client account, and the means to act on it from outside the browser. */
export async function openAccount(stage: Stage, websites: number) {
  const team: Team = await stage.control('team', { websites })
  const website_id = team.websites[0].id
  const tokens = new Map<Login, string>()

  async function send(token: string | undefined, method: string, path: string, body?: object) {
    const reply = await clientOf(() => stage.url, token).send(method, path, body)
    if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`)
    return reply.body
  }

  /** Calls the API as `login` would from another device. Throws on a refusal. */
  async function api(login: Login, method: string, path: string, body?: object) {
    const { email, password } = login
    if (!tokens.has(login)) {
      tokens.set(login, (await send(undefined, 'POST', '/auth/sign-in', { email, password })).access_token)
    }
    return send(tokens.get(login), method, path, body)
  }

  return {
    ...team,
    api,
    /** The chat service passes on a lead. */
    sendChat: (lead: object = {}) =>
      send(team.intake_key, 'POST', '/intake/leads', {
        website_id,
        name: 'Dana Ruiz',
        email: 'visitor@example.test',
        ...lead,
      }),
    updateChat: (id: string, changes: object) => send(team.intake_key, 'PATCH', `/intake/leads/${id}`, changes),
    /** The owner adds a manual lead. */
    addLead: (lead: object = {}) =>
      api(team.owner, 'POST', '/leads', { website_id, name: 'Tom Becker', phone: '312 555 0199', ...lead }),
  }
}
