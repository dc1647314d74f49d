import { expect, test } from 'vitest'
import { serverForTests } from '../../test/harness'

const server = await serverForTests({ RATE_LIMIT_PER_MINUTE: '5' })

test('each device has its own allowance, and health checks are free', async () => {
  const { owner, member } = await server.team()
  const replies = await Promise.all(Array.from({ length: 7 }, () => owner.get('/me')))
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429])
  expect((await member.get('/me')).status).toBe(200)
  for (let check = 0; check < 7; check++) expect((await server.anonymous.get('/health')).status).toBe(200)
})
