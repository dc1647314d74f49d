import { Readable } from 'node:stream'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { type Lead, type LeadFilter, STATUS_LABELS } from '@leadcrm/contract/leads'
import { type Options, stringify } from 'csv-stringify/sync'
import type { Caller } from '../../core/callers'
import { SECOND, shifted } from '../../core/time'
import { downloadReply } from '../../http/download'
import { getAccount } from '../accounts/accounts'
import { requireWebsite } from '../accounts/websites'
import { listLeads } from '../leads/list'
import { onWallClock, zoneOf } from '../reports/calendar'

const LEADS_PER_PAGE = 250
/** Covers a write that was under way when the export began, and servers whose clocks differ a little. */
const CATCH_UP_MARGIN = 2 * SECOND

const CSV: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Some spreadsheets also split at these, which would start a new cell, and perhaps a formula, inside a value.
  quoted_match: /[;\t\r\n]/,
}

/** Read as a number, such a phone would lose its leading zero or turn into 4.42E+11. */
const SPOILED_AS_NUMBER = /^(0\d+|\d{12,})$/

export async function exportLeads(caller: Caller, filter: LeadFilter, now: string): Promise<Response> {
  const { scope } = caller
  if (filter.website_id) await requireWebsite(scope, filter.website_id)
  const { currency } = await getAccount(scope)
  const zone = await zoneOf(scope)
  const websites = await scope.db.selectFrom('websites').select(['id', 'label']).execute()
  const labels = new Map(websites.map(({ id, label }) => [id, label]))
  const local = (instant: string): string =>
    new Date(onWallClock(instant, zone)).toISOString().slice(0, 19).replace('T', ' ')

  const columns: Record<string, (lead: Lead) => string | null | undefined> = {
    Name: (lead) => lead.name,
    Email: (lead) => lead.email,
    Phone: (lead) => lead.phone?.replace(SPOILED_AS_NUMBER, "'$&"),
    Company: (lead) => lead.company,
    Website: (lead) => labels.get(lead.website_id),
    Status: (lead) => STATUS_LABELS[lead.status],
    Source: (lead) => (lead.source === 'chat' ? 'Chat' : 'Manual'),
    [`Value (${currency})`]: (lead) => (lead.value_cents === null ? null : (lead.value_cents / 100).toFixed(2)),
    Details: (lead) => lead.details,
    Page: (lead) => lead.page_url,
    [`Created (${zone})`]: (lead) => local(lead.created_at),
    [`Updated (${zone})`]: (lead) => local(lead.updated_at),
    Id: (lead) => lead.id,
  }
  const cells = Object.values(columns)

  async function* csv(): AsyncGenerator<string> {
    yield stringify([Object.keys(columns)], { ...CSV, bom: true })
    for await (const leads of everyLead(caller, filter, now)) {
      const rows = leads.map((lead) => cells.map((cell) => cell(lead)))
      yield stringify(rows, CSV)
    }
  }
  return downloadReply(Readable.from(csv(), { objectMode: false }), `leads-${local(now).slice(0, 10)}.csv`, {
    'content-type': 'text/csv; charset=utf-8',
  })
}

/** In the list's order. A lead that changes meanwhile jumps to the top, so the top is read once more at the end. */
export async function* everyLead(caller: Caller, filter: LeadFilter, startedAt: string): AsyncGenerator<Lead[]> {
  const sent = new Set<string>()
  for (const since of ['', shifted(startedAt, -CATCH_UP_MARGIN)]) {
    let cursor: string | undefined
    do {
      const { items, next_cursor } = await listLeads(caller, { ...filter, cursor, limit: LEADS_PER_PAGE })
      const unsent = items.filter(({ id }) => !sent.has(id))
      for (const { id } of unsent) sent.add(id)
      if (unsent.length > 0) yield unsent
      cursor = next_cursor && items.at(-1)!.updated_at >= since ? next_cursor : undefined
      // SQLite never yields by itself, and other requests are waiting.
      await nextTurn()
    } while (cursor)
  }
}
