import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'

const server = await serverForTests()

test("a returning visitor's leads are linked by email or phone, within the account", async () => {
  const { owner, chat } = await server.team()
  const other = await server.team()
  const lead = await chat({ email: 'dana@example.test', phone: '(312) 555-0142' })
  await chat({ name: 'Email', email: 'DANA@example.test' })
  await chat({ name: 'Phone', email: null, phone: '+1 312 555 0142' })
  await chat({ name: 'Both', phone: '3125550142' })
  await chat({ name: 'Neither', email: 'lee@example.test' })
  await other.chat({ name: 'Elsewhere' })
  const noContact = await chat({ email: 'n/a' })
  await chat({ email: 'n/a' })

  expect((await owner.all(`/leads/${lead.id}/related?limit=2`)).map(({ name }) => name)).toEqual([
    'Both',
    'Phone',
    'Email',
  ])
  expect(await owner.all(`/leads/${noContact.id}/related`)).toEqual([])
  expect((await other.owner.get(`/leads/${lead.id}/related`)).status).toBe(404)
})
