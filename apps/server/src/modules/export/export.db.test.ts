import { parse } from 'csv-parse/sync'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import type { Client } from '../../../test/client'
import { serverForTests } from '../../../test/harness'
import { createGuards } from '../sessions/guards'
import { everyLead } from './service'

const server = await serverForTests()

async function exported(client: Client, query = '') {
  return parse<Record<string, string>>((await client.get(`/leads/export?${query}`)).body, { columns: true })
}

test("the file has a byte-order mark, keeps accents, runs no formula and gives times in the account's zone", async () => {
  server.clock.set('2027-01-12T05:45:00Z')
  const { owner, chat } = await server.team()
  await chat({ name: '=1+1', phone: '+13125550142', company: '@Home', details: 'a;=2+2' })
  const { id } = await chat({
    name: 'José',
    phone: '013125550142',
    details: 'Two\nlines, "quoted"',
    created_at: '2027-01-12T05:30:00Z',
  })
  await owner.patch(`/leads/${id}`, { version: 1, value_cents: 850_050 })

  const reply = await fetch(`${server.url()}/api/leads/export`, { headers: { authorization: `Bearer ${owner.token}` } })
  expect(reply.headers.get('content-disposition')).toBe('attachment; filename="leads-2027-01-11.csv"')
  const text = Buffer.from(await reply.arrayBuffer()).toString()
  expect(text).toMatch(/^\ufeffName,Email,/)
  expect(text).toContain(',"a;=2+2",')
  expect(await exported(owner)).toMatchObject([
    {
      Name: 'José',
      Phone: "'013125550142",
      Website: 'Summit Roofing',
      Status: 'New',
      Details: 'Two\nlines, "quoted"',
      'Value (USD)': '8500.50',
      'Created (America/Chicago)': '2027-01-11 23:30:00',
    },
    { Name: "'=1+1", Phone: "'+13125550142", Company: "'@Home", 'Value (USD)': '' },
  ])
})

test('any text comes back whole, behind an apostrophe if a spreadsheet would run it', async () => {
  const { owner, chat } = await server.team()
  const texts = fc.sample(fc.string({ unit: fc.constantFrom(...'=+-@,;"\'\t\r\n é1😀'), minLength: 1 }), {
    seed: 6,
    numRuns: 80,
  })
  await Promise.all(texts.map((details) => chat({ details })))
  const stored = (await owner.all('/leads')).map(({ details }) => (details ?? '').replace(/^[=+\-@\t\r]/, "'$&"))
  expect((await exported(owner)).map((row) => row.Details)).toEqual(stored)
})

test('it holds the chosen leads of this account alone', async () => {
  const [{ owner, chat, websites }, other] = await Promise.all([server.team(), server.team()])
  await Promise.all([
    chat({ name: 'Ana' }),
    chat({ name: 'Bo', website_id: websites[1]!.id }),
    other.chat({ name: 'Bo' }),
  ])
  const names = async (query: string) => (await exported(owner, query)).map((row) => row.Name)
  expect(await names(`website_id=${websites[0]!.id}`)).toEqual(['Ana'])
  expect(await names('q=bo&status=new')).toEqual(['Bo'])
  expect(await names('status=lost')).toEqual([])
  expect((await owner.get(`/leads/export?website_id=${other.websites[0]!.id}`)).status).toBe(422)
})

test('a lead that changes during a long export is in it exactly once', async () => {
  const { owner, chat } = await server.team()
  await Promise.all(Array.from({ length: 260 }, () => chat()))
  const leads = await owner.all('/leads?limit=200')
  const caller = await createGuards(server.backend()).member(owner.token!)
  const pages = []
  for await (const page of everyLead(caller, {}, server.backend().now())) {
    if (pages.push(page) > 1) continue
    for (const { id } of [leads[0], leads.at(-1)]) await owner.patch(`/leads/${id}`, { version: 1, status: 'lost' })
  }
  expect(pages.flat().map(({ id }) => id)).toEqual(leads.map(({ id }) => id))
  expect(pages.at(-1)).toMatchObject([{ status: 'lost' }])
})
