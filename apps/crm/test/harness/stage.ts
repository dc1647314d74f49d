/** The world outside the phone: the server's controls, the chat service and colleagues. */
import type { Website } from '@leadcrm/contract/accounts'
import type { Lead } from '@leadcrm/contract/leads'
import { real } from '../fakes/network'

const stage: { url: string; control: string } = JSON.parse(process.env.STAGE!)

export const API = `${stage.url}/api`

export interface Login {
  id: string
  name: string
  email: string
  password: string
}

export interface Team extends Record<'owner' | 'member' | 'third' | 'outsider', Login> {
  account_id: string
  intake_key: string
  websites: Website[]
}

async function call(method: string, url: string, body?: object, token?: string): Promise<any> {
  const response = await real.fetch(url, {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`${method} ${url}: ${response.status} ${text}`)
  return text && JSON.parse(text)
}

/** See apps/server/test/stage.ts for the controls. */
export function control(name: string, input: object = {}) {
  return call('POST', `${stage.control}/${name}`, input)
}

export function newTeam(options: { timezone?: string; websites?: number } = {}): Promise<Team> {
  return control('team', options)
}

export function sendChat(team: Team, lead: object = {}): Promise<Lead> {
  const body = { website_id: team.websites[0]!.id, name: 'Dana Ruiz', phone: '(312) 555-0142', ...lead }
  return call('POST', `${API}/intake/leads`, body, team.intake_key)
}

export function updateChat(team: Team, leadId: string, changes: object): Promise<Lead> {
  return call('PATCH', `${API}/intake/leads/${leadId}`, changes, team.intake_key)
}

/** Signs a user in on another device, and returns a way to call the API as them. */
export async function elsewhere({ email, password }: Login) {
  const { access_token } = await call('POST', `${API}/auth/sign-in`, { email, password })
  return (method: string, path: string, body?: object) => call(method, API + path, body, access_token)
}

export function refreshWith(refresh_token: string) {
  return call('POST', `${API}/auth/refresh`, { refresh_token })
}
