import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { openBackend } from '../../src/core/backend'
import { readSettings } from '../../src/core/settings'
import { type Client, clientOf } from '../client'
import { type Login, provisionTeam } from '../team'
import { textFile } from './operations'

/** A team in the store that `env` names, signed in to whichever server process `url` gives at the time. */
export async function teamAt(env: Record<string, string>, url: () => string, clock = Date.now) {
  const backend = await openBackend(readSettings(env), { clock })
  const team = await provisionTeam(backend).finally(backend.store.close)
  const signIn = async ({ email, password }: Login) =>
    clientOf(url, (await clientOf(url).post('/auth/sign-in', { email, password })).body.access_token)
  return {
    ...team,
    signIn,
    ownerId: team.owner.id,
    ownerLogin: team.owner,
    owner: await signIn(team.owner),
    member: await signIn(team.member),
    intake: clientOf(url, team.intake_key),
  }
}
export type ProcessTeam = Awaited<ReturnType<typeof teamAt>>

const MESSAGES = ['One', 'Two', 'Three'].map((text) => ({ sender: 'visitor', text, sent_at: '2027-01-11T10:00:00Z' }))
const FILE_CONTENT = 'A line of the quote.\n'.repeat(10_000)

export const chatFor = ({ websites }: ProcessTeam) => ({
  id: randomUUID(),
  website_id: websites[0]!.id,
  messages: MESSAGES,
})

/** Writes leads, notes, tasks and files, one after another, and remembers what the server acknowledged. */
export function workload(team: ProcessTeam) {
  const acknowledged: string[] = []
  async function create(client: Client, path: string, body: object): Promise<string> {
    const reply = await client.post(path, body)
    expect(reply.status, reply.body.message).toBe(201)
    acknowledged.push(reply.body.id)
    return reply.body.id
  }
  return {
    acknowledged,
    /** Resolves to the file's id. */
    async writeOneOfEach() {
      const lead = `/leads/${await create(team.intake, '/intake/leads', chatFor(team))}`
      await create(team.member, `${lead}/notes`, { body: 'Rang them' })
      const due_at = new Date(Date.now() + 8000).toISOString()
      await create(team.member, `${lead}/tasks`, {
        title: 'Call',
        due_at,
        remind_offset_min: 0,
        assignee_id: team.ownerId,
      })
      return create(team.member, `${lead}/attachments`, textFile(FILE_CONTENT))
    },
  }
}

/** Reads everything back through the API, and checks that each record is whole. */
export async function readWhole(reader: Client, url: string) {
  const stored = {
    leads: await reader.all('/leads?limit=200'),
    notes: [] as any[],
    tasks: [] as any[],
    files: [] as any[],
  }
  for (const { id } of stored.leads) {
    const [messages, events, notes, tasks, files] = await Promise.all(
      ['transcript', 'events', 'notes', 'tasks', 'attachments'].map((list) => reader.all(`/leads/${id}/${list}`)),
    )
    expect(messages!.map(({ text }) => text)).toEqual(['One', 'Two', 'Three'])
    const count = (type: string) => events!.filter((event) => event.type === type).length
    expect([count('created'), count('note_added')]).toEqual([1, notes!.length])
    expect(count('file_added')).toBeGreaterThanOrEqual(files!.length)
    for (const file of files!) expect((await (await fetch(new URL(file.url, url))).text()) === FILE_CONTENT).toBe(true)
    stored.notes.push(...notes!)
    stored.tasks.push(...tasks!)
    stored.files.push(...files!)
  }
  expect((await reader.get('/reports?days=7')).body.new_leads).toBe(stored.leads.length)
  return { ...stored, ids: new Set(Object.values(stored).flatMap((rows) => rows.map(({ id }) => id))) }
}
