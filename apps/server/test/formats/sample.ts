import type { Client } from '../client'

/** The moment at which every sample is made and read. */
export const SAMPLE_TIME = Date.parse('2027-01-11T16:00:00Z')

/** All that a user can see of the account, apart from signed links, which are replaced by what they lead to. */
export async function everythingSeenBy(user: Client, url: string) {
  const lists = ['/leads', '/leads?q=jose', '/search?q=skylight', '/websites', '/members', '/events', '/reminders']
  for (const { id } of await user.all('/leads')) {
    lists.push(...['transcript', 'events', 'notes', 'tasks', 'attachments'].map((list) => `/leads/${id}/${list}`))
  }
  const seen: Record<string, unknown> = {}
  for (const path of ['/me', '/reports?days=7']) seen[path] = (await user.get(path)).body
  for (const path of lists) {
    const items = await user.all(path)
    for (const file of items.filter((item) => item.url)) file.url = await (await fetch(new URL(file.url, url))).text()
    seen[path] = items
  }
  return seen
}
