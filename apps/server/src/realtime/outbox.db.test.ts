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

test('a polling client still gets what was waiting for it when the server stops', async () => {
  const { owner, chat } = await server.team()
  const polling = `${server.url()}/socket.io/?EIO=4&transport=polling`
  const { sid } = JSON.parse((await (await fetch(polling)).text()).slice(1))
  const ask = async (init?: RequestInit) => (await fetch(`${polling}&sid=${sid}`, init)).text()
  await ask({ method: 'POST', body: `40${JSON.stringify({ token: owner.token })}` })
  await ask()
  const heard = await owner.listen()
  const { id } = await chat()
  await expect.poll(() => heard.events).toHaveLength(1)

  const lastAnswer = new Promise((resolve) => heard.socket.on('disconnect', () => resolve(ask())))
  // The next answer closes the connection.
  void lastAnswer.then(() => ask()).catch(() => {})
  await server.restart()
  expect(await lastAnswer).toContain(id)
})

test('a server that has only just started can stop', async () => {
  const { owner } = await server.team()
  await server.restart()
  await server.restart()
  expect((await owner.listen()).socket.connected).toBe(true)
})
