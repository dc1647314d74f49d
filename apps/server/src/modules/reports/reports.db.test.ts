import { LEAD_STATUSES } from '@leadcrm/contract/leads'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { serverForTests } from '../../../test/harness'
import { DAY, HOUR } from '../../core/time'

const server = await serverForTests()

const busyDays = (report: any) => report.per_day.filter((day: any) => day.count > 0)

test('with no leads every day is drawn, and there is no conversion', async () => {
  server.clock.set('2027-03-16T03:00:00Z')
  const { member } = await server.team()
  const { body } = await member.get('/reports?days=7')
  expect(body).toMatchObject({ new_leads: 0, closed: 0, conversion: null, timezone: 'America/Chicago' })
  // The clocks went forward on the 14th, and in Chicago it is still the 15th.
  expect(body.per_day).toEqual(
    ['09', '10', '11', '12', '13', '14', '15'].map((day) => ({ date: `2027-03-${day}`, count: 0 })),
  )
  expect(body.by_status).toEqual({ new: 0, prospecting: 0, qualified: 0, closed: 0, lost: 0 })
})

test('a lead created at 05:30Z on 12 January counts on 11 January in Chicago, and moves with the zone', async () => {
  server.clock.set('2027-01-13T18:00:00Z')
  const { owner, chat } = await server.team()
  await chat({ created_at: '2027-01-12T05:30:00Z' })
  expect(busyDays((await owner.get('/reports?days=7')).body)).toEqual([{ date: '2027-01-11', count: 1 }])
  await owner.patch('/account', { timezone: 'Europe/Paris' })
  expect(busyDays((await owner.get('/reports?days=7')).body)).toEqual([{ date: '2027-01-12', count: 1 }])
})

test('conversion has one decimal, and passes 100% when older leads close', async () => {
  const { owner, chat, websites } = await server.team()
  const close = ({ id }: any) => owner.patch(`/leads/${id}`, { version: 1, status: 'closed' })
  const conversion = async (query = '') => (await owner.get(`/reports?days=7${query}`)).body.conversion
  await Promise.all([chat().then(close), chat().then(close), chat({ website_id: websites[1]!.id })])
  expect(await conversion()).toBe(66.7)
  await close(await chat({ created_at: new Date(server.clock.now() - 20 * DAY).toISOString() }))
  expect(await conversion(`&website_ids=${websites[0]!.id}`)).toBe(150)
})

test("a bad period or another account's website is refused", async () => {
  const [{ owner }, other] = await Promise.all([server.team(), server.team()])
  for (const query of ['days=8', 'website_ids=roofing', `website_ids=${other.websites[0]!.id}`]) {
    expect((await owner.get(`/reports?${query}`)).status, query).toBe(422)
  }
})

function countPlainly(leads: any[], timeZone: string, days: number) {
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone })
  const dateOf = (instant: string | number) => calendar.format(new Date(instant))
  const today = Date.parse(dateOf(server.clock.now()))
  const dates = Array.from({ length: days }, (_, index) =>
    new Date(today - (days - 1 - index) * DAY).toISOString().slice(0, 10),
  )
  const created = leads.filter((lead) => dates.includes(dateOf(lead.created_at)))
  const moved = leads.filter((lead) => dates.includes(dateOf(lead.status_changed_at)))
  const by_status = Object.fromEntries(
    LEAD_STATUSES.map((name) => [name, moved.filter((lead) => lead.status === name).length]),
  )
  return {
    new_leads: created.length,
    chat_leads: created.filter((lead) => lead.source === 'chat').length,
    manual_leads: created.filter((lead) => lead.source === 'manual').length,
    qualified: by_status.qualified,
    closed: by_status.closed,
    by_status,
    per_day: dates.map((date) => ({ date, count: created.filter((lead) => dateOf(lead.created_at) === date).length })),
  }
}

const step = fc.record({
  action: fc.constantFrom('chat', 'chat', 'add', 'add', 'status', 'move', 'both', 'delete', 'zone', 'wait'),
  pick: fc.nat(1000),
  site: fc.nat(1),
  hours: fc.integer({ min: -30, max: 24 * 12 }),
  status: fc.constantFrom(...LEAD_STATUSES),
  zone: fc.constantFrom('UTC', 'Asia/Kathmandu', 'America/St_Johns', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
})

test('after any run of changes, the figures equal a plain count of the leads', { timeout: 60_000 }, async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), async (steps) => {
      server.clock.set('2027-03-10T04:10:00Z')
      const { websites, chat, ...team } = await server.team()
      let owner = team.owner
      let timezone = 'America/Chicago'
      for (const { action, pick, site, hours, status, zone } of steps) {
        const website_id = websites[site]!.id
        const leads = await owner.all('/leads')
        const lead = leads[pick % leads.length]
        const edit = (fields: object) => lead && owner.patch(`/leads/${lead.id}`, { version: lead.version, ...fields })
        const reply = await {
          chat: () =>
            chat({ website_id, created_at: new Date(server.clock.now() - hours * HOUR).toISOString() }).then(
              () => null,
            ),
          add: () => owner.post('/leads', { website_id, status, name: 'Sam Reed', phone: '312 555 0142' }),
          status: () => edit({ status }),
          move: () => edit({ website_id }),
          both: () => edit({ status, website_id }),
          delete: () => lead?.source === 'manual' && owner.delete(`/leads/${lead.id}`),
          zone: () => owner.patch('/account', { timezone: (timezone = zone) }),
          async wait() {
            server.clock.advance(Math.abs(hours) * HOUR)
            owner = await server.signIn(owner)
          },
        }[action]()
        if (reply) expect(reply.status).toBeLessThan(300)
      }

      const leads = await owner.all('/leads')
      for (const days of [7, 30, 90]) {
        for (const ids of [[], [websites[0]!.id], websites.map(({ id }) => id)]) {
          const chosen = leads.filter((lead) => ids.length === 0 || ids.includes(lead.website_id))
          const { body } = await owner.get(`/reports?days=${days}&website_ids=${ids}`)
          expect(body).toMatchObject(countPlainly(chosen, timezone, days))
        }
      }
    }),
    { seed: 6, numRuns: 8, endOnFailure: true },
  )
})
