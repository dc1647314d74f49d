import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'
import { DAY } from '../../core/time'
import { eraseDeleted } from '../activity/deleted'
import { findNote } from './rows'

const server = await serverForTests()

async function withLead() {
  const team = await server.team()
  const message = { id: 'm1', sender: 'visitor', text: 'The roof is 18 years old', sent_at: '2027-01-04T15:00:00Z' }
  const lead = await team.chat({ messages: [message] })
  return {
    ...team,
    third: await server.signIn(team.third),
    lead,
    path: `/leads/${lead.id}`,
    notes: `/leads/${lead.id}/notes`,
  }
}

test('5,000 emoji are accepted; 5,001 characters or only spaces are refused, and nothing is cut', async () => {
  const { owner, notes } = await withLead()
  const body = '🏠'.repeat(5000)
  const { id } = (await owner.post(notes, { body })).body
  for (const [refused, message] of [
    ['x'.repeat(5001), 'A note can have at most 5,000 characters'],
    [' \n ', 'Write something before saving'],
  ]) {
    const refusal = { status: 422, body: { message, fields: { body: message } } }
    expect(await owner.post(notes, { body: refused })).toMatchObject(refusal)
    expect(await owner.patch(`${notes}/${id}`, { body: refused })).toMatchObject(refusal)
  }
  expect((await owner.post(notes, {})).status).toBe(422)
  expect(await owner.all(notes)).toMatchObject([{ body, edited_at: null }])
})

test('a note makes the lead unread for colleagues alone, and is no conflict for one who is editing it', async () => {
  const { owner, member, lead, path, notes } = await withLead()
  for (const reader of [owner, member]) await reader.put(`${path}/read`, {})
  await owner.post(notes, { body: 'Gate code 4471' })
  expect((await owner.get(path)).body.unread).toBe(false)
  expect((await member.get(path)).body.unread).toBe(true)
  expect((await member.patch(path, { version: lead.version, company: 'Ruiz Bakery' })).status).toBe(200)
  expect(JSON.stringify(await member.all('/events'))).not.toContain('Gate code')
})

test('a repeat makes one note, and Undo brings back the same author and time and alerts no one', async () => {
  const { owner, member, third, path, notes } = await withLead()
  const heard = await third.listen()
  const sent = { id: randomUUID(), body: 'Gate code 4471' }
  const replies = await Promise.all([member.post(notes, sent), member.post(notes, sent)])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201])
  const note = replies[0].body
  const kinds = async () => (await owner.all(`${path}/activity`)).map(({ kind }) => kind)
  expect(await kinds()).toEqual(['note', 'event'])

  expect((await owner.delete(`${notes}/${note.id}`)).status).toBe(204)
  expect(await kinds()).toEqual(['event'])
  expect((await member.post(notes, sent)).body.code).toBe('id_taken')
  expect((await owner.post(`${notes}/${note.id}/restore`)).body).toEqual(note)

  await expect.poll(() => heard.syncs.filter(({ kind }) => kind === 'notes')).toHaveLength(2)
  for (const alerts of [heard.events, heard.pushes]) {
    expect(alerts.filter(({ type }) => type === 'note_added')).toHaveLength(1)
  }
})

test('only the author edits a note, the author or an owner deletes it, and anyone pins it', async () => {
  const { owner, member, third, notes } = await withLead()
  await member.post(notes, { body: 'Not pinned' })
  const path = `${notes}/${(await member.post(notes, { body: 'First' })).body.id}`
  for (const other of [owner, third]) expect((await other.patch(path, { body: 'Mine now' })).status).toBe(403)
  expect((await third.delete(path)).status).toBe(403)
  expect((await third.patch(path, { pinned: true })).body).toMatchObject({ pinned: true, edited_at: null })
  await member.patch(path, { body: 'Second' })
  expect(await third.all(`${notes}?pinned=true`)).toMatchObject([{ body: 'Second', edited_at: expect.any(String) }])

  const stranger = (await server.team()).owner
  for (const method of ['GET', 'DELETE']) expect((await stranger.send(method, path)).status).toBe(404)
  await member.delete(path)
  expect((await third.post(`${path}/restore`)).status).toBe(403)
})

test('a contact record shows on the lead until it is deleted', async () => {
  const { member, path, notes } = await withLead()
  const record = (await member.post(notes, { outcome: 'no_answer' })).body
  expect(record.body).toBe('No answer')
  const contact = { outcome: 'no_answer', author_name: 'Maria Lopez', at: record.created_at }
  expect((await member.get(path)).body.last_contact).toEqual(contact)
  await member.delete(`${notes}/${record.id}`)
  expect((await member.get(path)).body.last_contact).toBeNull()
})

test('a note quotes a message of its own lead only, and its phones and links are found', async () => {
  const { owner, chat, path, notes } = await withLead()
  const body = 'Ring (312) 555-0142, see https://example.test/3125550143 or javascript:alert(1)'
  const note = (await owner.post(notes, { body, message_id: 'm1' })).body
  expect(note.quote).toBe('The roof is 18 years old')
  expect(note.links.map(({ start, end }: any) => body.slice(start, end))).toEqual([
    '(312) 555-0142',
    'https://example.test/3125550143',
  ])
  expect((await owner.patch(`${notes}/${note.id}`, { body: 'No links' })).body.links).toEqual([])
  expect(await owner.all(`${path}/quotes`)).toEqual([{ message_id: 'm1', kind: 'note', id: note.id }])
  expect((await owner.post(`/leads/${(await chat()).id}/notes`, { body, message_id: 'm1' })).status).toBe(422)
})

test('a day after it was deleted, nothing of a note’s text is left', async () => {
  const { account_id, owner, notes } = await withLead()
  const { id } = (await owner.post(notes, { body: 'Ring (312) 555-0142', message_id: 'm1' })).body
  await owner.delete(`${notes}/${id}`)
  server.clock.advance(DAY)
  expect((await (await server.signIn(owner)).post(`${notes}/${id}/restore`)).status).toBe(404)
  await eraseDeleted(server.backend())
  const stored = await findNote(server.backend().store.account(account_id), id)
  expect(stored).toMatchObject({ body: '', links: '[]', quote: null })
})

test('the history holds each entry once and in one order at any page size, even within one instant', async () => {
  const { account_id, owner, lead, path, notes } = await withLead()
  for (let round = 0; round < 4; round++) {
    await owner.post(notes, { body: `Note ${round}` })
    await owner.patch(path, { version: lead.version + round, company: `Company ${round}` })
    const task = (await owner.post(`${path}/tasks`, { title: `Task ${round}`, due_at: lead.created_at })).body
    if (round > 0) await owner.patch(`${path}/tasks/${task.id}`, { done: true })
  }
  const history = await owner.all(`${path}/activity?limit=200`)
  const times = history.map(({ at }) => at)
  expect(times).toEqual([...times].sort().reverse())
  for (const [kind, count] of Object.entries({ note: 4, task: 3, event: 5 })) {
    const alone = await owner.all(`${path}/activity?limit=2&kind=${kind}`)
    expect(alone).toHaveLength(count)
    expect(alone).toEqual(history.filter((entry) => entry.kind === kind))
  }

  await server.backend().write(account_id, async ({ db, now }) => {
    await db.updateTable('notes').set({ created_at: now }).execute()
    await db.updateTable('lead_events').set({ created_at: now }).execute()
    await db.updateTable('tasks').set({ done_at: now }).execute()
  })
  const tied = await owner.all(`${path}/activity?limit=200`)
  expect(tied).toHaveLength(12)
  for (const limit of [1, 2, 5]) expect(await owner.all(`${path}/activity?limit=${limit}`)).toEqual(tied)
})
