import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'

const server = await serverForTests()
const TODAY = '/leads-ahead?due_from=2090-03-12T06:00:00Z&due_before=2090-03-13T06:00:00Z'

test('the newest 30 unread leads, and those with an open task due in the period, are listed once each', async () => {
  const { chat, owner, member } = await server.team()
  const task = async (lead: any, due_at: string) =>
    (await owner.post(`/leads/${lead.id}/tasks`, { title: 'Call', due_at })).body
  await task(await chat({ name: 'Due today' }), '2090-03-12T06:00:00Z')
  await task(await chat({ name: 'Due tomorrow' }), '2090-03-13T06:00:00Z')
  const done = await task(await chat({ name: 'Done' }), '2090-03-12T12:00:00Z')
  await owner.patch(`/leads/${done.lead_id}/tasks/${done.id}`, { done: true })
  const leads = []
  for (let n = 0; n < 32; n++) leads.push(await chat({ name: `Lead ${n}` }))
  await task(leads[30], '2090-03-12T12:00:00Z')
  await owner.put(`/leads/${leads[31].id}/read`, {})

  const listed = async (user: typeof owner) => (await user.get(TODAY)).body.items.map(({ name }: any) => name)
  const thirtyFrom = (newest: number) => Array.from({ length: 30 }, (_, n) => `Lead ${newest - n}`)
  expect(await listed(owner)).toEqual([...thirtyFrom(30), 'Due today'])
  expect(await listed(member)).toEqual([...thirtyFrom(31), 'Due today'])
  expect(await listed((await server.team()).owner)).toEqual([])
})
