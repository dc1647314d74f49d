import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { serverForTests } from '../../test/harness'

const server = await serverForTests()
const [ours, theirs] = [await server.team(), await server.team()]
const [ourLead, theirLead] = [await ours.chat(), await theirs.chat()]
const { db } = server.backend().store.account(ours.account_id)

test('a query that names no account reads one account, at any depth', async () => {
  const onlyOurs = [{ id: ourLead.id }]
  expect(
    await db
      .selectFrom('leads')
      .select('id')
      .where(sql<boolean>`true or true`)
      .execute(),
  ).toEqual(onlyOurs)
  expect(
    await db
      .selectFrom('accounts')
      .innerJoin('leads as l', (join) => join.onTrue())
      .select('l.id')
      .execute(),
  ).toEqual(onlyOurs)
  expect(
    await db
      .selectFrom(({ selectFrom }) => selectFrom('leads').select('id').as('inner'))
      .selectAll()
      .execute(),
  ).toEqual(onlyOurs)
  expect(
    await db
      .selectFrom('leads')
      .select('id')
      .union(({ selectFrom }) => selectFrom('leads').select('id'))
      .execute(),
  ).toEqual(onlyOurs)
})

test('a write that names no account changes one account', async () => {
  await server.backend().write(ours.account_id, async (change) => {
    await change.db.updateTable('leads').set({ company: 'Ours' }).execute()
    await change.db.deleteFrom('lead_events').execute()
    await change.db
      .insertInto('websites')
      .values({
        id: theirs.websites[0].id,
        domain: 'x.example.test',
        label: 'Taken',
        active: true,
        created_at: change.now,
      })
      .onConflict((same) => same.column('id').doUpdateSet({ label: 'Taken' }))
      .execute()
  })
  expect(await ours.owner.all('/leads')).toMatchObject([{ company: 'Ours' }])
  expect(await theirs.owner.all('/leads')).toEqual([theirLead])
  expect(await theirs.owner.all('/events')).toHaveLength(1)
  expect(await theirs.owner.all('/websites')).toEqual(theirs.websites)
})

test('what cannot be scoped is refused', async () => {
  await expect(db.selectFrom('users').selectAll().execute()).rejects.toThrow('by a join')
  await expect(sql`select * from leads`.execute(db)).rejects.toThrow('cannot be scoped')
})

test("one account's burst of writes leaves connections for another's", async () => {
  let release = () => {}
  const held = new Promise<void>((resolve) => (release = resolve))
  const { store } = server.backend()
  // SQLite has one writer for all accounts, so there the burst must not block.
  const onPostgres = store.system.connection.dialect === 'postgres'
  const burst = Array.from({ length: 30 }, () =>
    store.transact(ours.account_id, async () => (onPostgres ? held : undefined)),
  )
  expect((await theirs.chat({ name: 'Not kept waiting' }).finally(release)).name).toBe('Not kept waiting')
  await Promise.all(burst)
})
