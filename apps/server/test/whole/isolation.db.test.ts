import { expect, test } from 'vitest'
import { clientOf, listenTo } from '../client'
import { serverForTests } from '../harness'
import {
  furnish,
  goodRequest,
  inWorkableOrder,
  operationsOf,
  ownCall,
  ownPath,
  pathsWith,
  storedFor,
  withQuery,
} from './operations'

const server = await serverForTests()
const operations = await operationsOf(server.anonymous)
const guarded = operations.filter(({ token }) => token)
const SECRET = 'zanzibar'

test('only these routes need no token', () => {
  expect(
    operations
      .filter(({ token }) => !token)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['downloadFile', 'getHealth', 'getOpenApi', 'refreshSession', 'setPassword', 'signIn', 'signOut'])
})

test('every other route refuses no token, the wrong kind, a login with no membership and, where it must, a non-owner', async () => {
  const firm = await furnish(await server.team(), SECRET)
  const outsider = await server.signIn(firm.outsider)
  for (const operation of guarded) {
    const codeFor = async (token?: string) =>
      (await clientOf(server.url, token).send(operation.method, ownPath(operation, firm))).body.code
    const forMembers = operation.token === 'accessToken'
    const wrongKind = forMembers ? firm.intake_key : firm.owner.token
    for (const token of [undefined, wrongKind, firm.owner.refreshToken])
      expect(await codeFor(token), operation.name).toBe('unauthorized')
    if (forMembers) expect(await codeFor(outsider.token), operation.name).toBe('no_membership')
    if (operation.ownersOnly) expect(await codeFor(firm.member.token), operation.name).toBe('forbidden')
  }
  for (const token of [undefined, firm.intake_key, { not: 'text' }]) {
    await expect(listenTo(server.url(), token)).rejects.toThrow('unauthorized')
  }
})

test('a member of another account gets nothing from any route or socket, and changes nothing', async () => {
  const [victim, stranger] = [await furnish(await server.team(), SECRET), await furnish(await server.team(), 'plain')]
  const victimIds = Object.values(victim.ids)
  const heard = await stranger.owner.listen()
  const before = await storedFor(server.backend(), victim.account_id)

  for (const operation of guarded) {
    const caller = operation.token === 'intakeKey' ? stranger.intake : stranger.owner
    const send = (path: string, { query, body }: ReturnType<typeof goodRequest>) =>
      caller.send(operation.method, withQuery(path, query), body)
    const foreignPaths = pathsWith(operation.path, [...victimIds, stranger.ids.chat]).filter((path) =>
      victimIds.some((id) => path.includes(id)),
    )
    for (const path of foreignPaths) {
      expect((await send(path, goodRequest(operation, stranger))).status, `${operation.method} ${path}`).toBe(404)
    }
    if (operation.method === 'DELETE') continue

    // The stranger's own path, with the victim's values one at a time.
    const [own, foreign] = [goodRequest(operation, stranger), goodRequest(operation, victim)]
    const swaps = (part: 'query' | 'body') =>
      Object.entries(foreign[part] ?? {})
        .filter(([name]) => /_ids?$|^(q|items)$/.test(name))
        .map(([name, value]) => ({ ...own, [part]: { ...own[part], [name]: value } }))
    for (const request of [...swaps('query'), ...swaps('body'), own]) {
      const { body } = await send(ownPath(operation, stranger), request)
      for (const hidden of [SECRET, victim.account_id, ...victimIds])
        expect(JSON.stringify(body), operation.name).not.toContain(hidden)
    }
  }
  expect(await storedFor(server.backend(), victim.account_id)).toEqual(before)

  // The same requests do work for the account's own owner, so the refusals above were no accident.
  for (const operation of inWorkableOrder(guarded)) {
    const reply = await (await ownCall(operation, victim))()
    expect(reply.status, `${operation.name}: ${reply.body.message}`).toBeLessThan(300)
  }

  const { id } = await stranger.chat()
  await expect.poll(() => heard.events.at(-1)?.lead_id).toBe(id)
  for (const hidden of [SECRET, ...victimIds])
    expect(JSON.stringify([heard.events, heard.syncs, heard.pushes])).not.toContain(hidden)
})
