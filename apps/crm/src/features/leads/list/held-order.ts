import type { Lead } from '@leadcrm/contract/leads'

type Dated = Pick<Lead, 'id' | 'updated_at'>

/** The order of the list when the reader scrolled away from its top. */
export interface HeldOrder {
  newest: string
  ids: ReadonlySet<string>
}

export function holdOrder(leads: readonly Dated[]): HeldOrder {
  return { newest: leads[0]?.updated_at ?? '', ids: new Set(leads.map((lead) => lead.id)) }
}

/** Takes in the rows of pages loaded since. Returns `held` itself if there are none. */
export function extendOrder(held: HeldOrder, leads: readonly Dated[]): HeldOrder {
  const older = leads.filter((lead) => !held.ids.has(lead.id) && lead.updated_at <= held.newest)
  return older.length === 0 ? held : { ...held, ids: new Set([...held.ids, ...older.map((lead) => lead.id)]) }
}

/** Rows change in place and none moves; what has arrived above them is kept back. */
export function applyOrder<Row extends Dated>(
  held: HeldOrder,
  leads: readonly Row[],
): { rows: Row[]; arrivals: Row[] } {
  const byId = new Map(leads.map((lead) => [lead.id, lead]))
  return {
    rows: [...held.ids].flatMap((id) => byId.get(id) ?? []),
    arrivals: leads.filter((lead) => !held.ids.has(lead.id)),
  }
}
