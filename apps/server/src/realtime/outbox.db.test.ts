import { intakeLead } from '@leadcrm/contract/intake'
import { expect, test } from 'vitest'
import { serverForTests } from '../../test/harness'
import { openBackend } from '../core/backend'
import { SECOND } from '../core/time'
import { receiveLead } from '../modules/intake/service'

const server = await serverForTests()

test('what a process committed and never sent goes out from the next one, once', async () => {
  const { owner, websites, account_id } = await server.team()
  const { settings } = server.backend()
  await server.restart(async () => {
    const dying = await openBackend(settings)
    await dying.write(account_id, (change) => receiveLead(change, intakeLead.parse({ website_id: websites[0].id })))
    await dying.store.close()
  })
  const heard = await owner.listen()
  server.clock.advance(6 * SECOND)

  await expect.poll(() => server.backend().store.system.db.selectFrom('outbox').selectAll().execute()).toEqual([])
  await expect.poll(() => [heard.events.length, heard.pushes.length]).toEqual([1, 1])
})

test('a write that fails sends and stores nothing, and spares those committed beside it', async () => {
  const { owner, websites, account_id } = await server.team()
  const heard = await owner.listen()
  const write = (name: string) =>
    server.backend().write(account_id, async (change) => {
      await receiveLead(change, intakeLead.parse({ website_id: websites[0].id, name }))
      if (name === 'Fails') throw new Error('after writing')
    })

  const outcomes = await Promise.allSettled(['First', 'Fails', 'Last'].map(write))
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled'])
  expect((await owner.all('/leads')).map(({ name }) => name).sort()).toEqual(['First', 'Last'])
  await expect.poll(() => heard.pushes.map(({ title }) => title).sort()).toEqual(['New lead: First', 'New lead: Last'])
})
