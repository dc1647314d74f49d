import { isLeadUpdate, type Push, replacementKey } from '@leadcrm/contract/pushes'

export interface AlertSummary {
  title: string
  body: string
  /** What a tap opens. Null when the alert is about several leads. */
  subject: Push | null
}

/** Keeps the last of the pushes that replace each other. */
export function latestOf(pushes: Push[]): Push[] {
  return [...new Map(pushes.map((push) => [replacementKey(push), push])).values()]
}

function counted(count: number, noun: string): string[] {
  return count === 0 ? [] : [`${count} ${noun}${count === 1 ? '' : 's'}`]
}

/** One alert for any number of pushes. A lead's arrival outranks its updates. */
export function summarize(pushes: Push[]): AlertSummary {
  const arrivals = pushes.filter((push) => push.type === 'created')
  const arrived = new Set(arrivals.map((push) => push.lead_id))
  const others = latestOf(pushes).filter(({ type, lead_id }) =>
    isLeadUpdate(type) ? !arrived.has(lead_id) : type !== 'created',
  )
  const all = [...arrivals, ...others]
  const [only] = all
  if (only && all.length === 1) return { title: only.title, body: only.body, subject: only }
  return {
    title: [...counted(arrivals.length, 'new lead'), ...counted(others.length, 'update')].join(' and '),
    // "New lead: Dana Ruiz" gives its name alone, since the title has said the rest.
    body: all
      .map(({ type, title }) => (type === 'created' ? title.slice(title.indexOf(':') + 1).trim() : title))
      .slice(0, 3)
      .join(' · '),
    subject: null,
  }
}
