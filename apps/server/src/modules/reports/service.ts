import type { Report, ReportQuery } from '@leadcrm/contract/reports'
import { type AccountScope, prepare } from '@leadcrm/db'
import { sql } from 'kysely'
import { LRUCache } from 'lru-cache'
import { invalid } from '../../core/problem'
import { DAY } from '../../core/time'
import { findWebsite } from '../accounts/websites'
import { dayOf, zoneOf } from './calendar'
import { TALLIED } from './tallies'

/** `website:<n>` holds a chosen website's id. */
type Period = { first: number; last: number } & Record<`website:${number}`, string>

const selectDays = prepare((db, { first, last, ...websites }: Period) =>
  db
    .selectFrom('lead_tallies')
    .select('day')
    .select(TALLIED.map((name) => sql<number>`sum(${sql.ref(name)})`.as(name)))
    .where('day', '>=', first)
    .where('day', '<=', last)
    .$if(Object.keys(websites).length > 0, (query) => query.where('website_id', 'in', Object.values(websites)))
    .groupBy('day'),
)

// Spelling out 90 dates takes about as long as the query.
const dates = new LRUCache<number, string>({
  max: 200,
  memoMethod: (day: number) => new Date(day * DAY).toISOString().slice(0, 10),
})

export async function getReport(scope: AccountScope, now: string, query: ReportQuery): Promise<Report> {
  const timezone = await zoneOf(scope)
  const last = dayOf(now, timezone)
  const period: Period = { first: last - query.days + 1, last }
  for (const [index, id] of (query.website_ids ?? []).entries()) {
    const [website] = await findWebsite(scope, { id })
    if (!website) throw invalid({ website_ids: "Choose among this account's websites" })
    period[`website:${index}`] = id
  }

  const days = await selectDays(scope, period)
  const total = (name: (typeof TALLIED)[number]): number => days.reduce((sum, row) => sum + row[name], 0)
  const per_day = Array.from({ length: query.days }, (_, index) => ({
    date: dates.memo(period.first + index),
    count: 0,
  }))
  for (const { day, chat, manual } of days) per_day[day - period.first]!.count = chat + manual

  const [chat_leads, manual_leads] = [total('chat'), total('manual')]
  const [qualified, closed] = [total('qualified'), total('closed')]
  const new_leads = chat_leads + manual_leads
  return {
    new_leads,
    chat_leads,
    manual_leads,
    qualified,
    closed,
    conversion: new_leads === 0 ? null : Math.round((closed * 1000) / new_leads) / 10,
    per_day,
    by_status: { new: total('new'), prospecting: total('prospecting'), qualified, closed, lost: total('lost') },
    timezone,
  }
}
