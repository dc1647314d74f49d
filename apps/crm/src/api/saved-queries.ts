import { dehydrate, type DehydratedState, hydrate, partialMatchKey, type Query } from '@tanstack/react-query'
import { allOf, type Unsubscribe } from '@/platform/listeners'
import { createQueue } from '@/platform/turns'
import { onUserStorageErased, userStorage } from '@/platform/user-storage'
import { queryClient } from './query-client'
import { keys } from './query-keys'

type Entry = DehydratedState['queries'][number]

// Android's AsyncStorage holds 6 MB, drafts included, and cannot read back an entry of over 2 MB.
const BUDGET_BYTES = 3_500_000
const ENTRY_BYTES = 1_000_000
const FOLDER = 'query/'

/** The size of each stored entry, oldest first. */
const sizes = new Map<string, number>()
const inTurn = createQueue()

onUserStorageErased(() => sizes.clear())

function bytesOf(entry: Entry): number {
  return new TextEncoder().encode(JSON.stringify(entry)).length
}

/** Searches are many and seldom repeated, and would push out what matters. */
function isSearch({ queryKey }: Query): boolean {
  const filter = partialMatchKey(queryKey, keys.leadLists) ? (queryKey[1] as { q?: string } | undefined) : undefined
  return partialMatchKey(queryKey, keys.search) || Boolean(filter?.q)
}

/** The entry, cut to its first pages if it is too large. Null if even that is too much. */
function fitted(entry: Entry): { entry: Entry; bytes: number } | null {
  const bytes = bytesOf(entry)
  if (bytes <= ENTRY_BYTES) return { entry, bytes }
  const { pages, pageParams } = entry.state.data as { pages?: unknown[]; pageParams?: unknown[] }
  if (!pages || !pageParams || pages.length < 2) return null
  const half = Math.floor(pages.length / 2)
  const data = { pages: pages.slice(0, half), pageParams: pageParams.slice(0, half) }
  return fitted({ ...entry, state: { ...entry.state, data } })
}

async function drop(name: string): Promise<void> {
  if (sizes.delete(name)) await userStorage.remove(name)
}

async function makeRoom(bytes: number): Promise<void> {
  let total = [...sizes.values()].reduce((sum, size) => sum + size, bytes)
  for (const [name, size] of sizes) {
    if (total <= BUDGET_BYTES) return
    total -= size
    await drop(name)
  }
}

async function save(query: Query): Promise<void> {
  const name = FOLDER + query.queryHash
  const [entry] = dehydrate(queryClient, {
    shouldDehydrateQuery: (other) => other === query && other.state.status === 'success',
    shouldDehydrateMutation: () => false,
  }).queries
  const fit = entry && fitted(entry)
  if (!fit) return drop(name)
  sizes.delete(name)
  await makeRoom(fit.bytes)
  sizes.set(name, fit.bytes)
  await userStorage.write(name, fit.entry)
}

/** Puts what this phone last loaded back into the cache. */
export async function restoreQueries(): Promise<void> {
  const names = await userStorage.namesStarting(FOLDER)
  const read = await Promise.all(
    names.map((name) => userStorage.read<Entry>(name).catch(() => userStorage.remove(name).then(() => null))),
  )
  const queries = read.filter((entry) => entry !== null).sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
  for (const entry of queries) sizes.set(FOLDER + entry.queryHash, bytesOf(entry))
  hydrate(queryClient, { queries, mutations: [] })
}

/** Stores each query as it loads, dropping the oldest to stay within the budget. */
export function keepSavingQueries(): Unsubscribe {
  const waiting = new Set<Query>()
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { query } = event
    const loaded = event.type === 'updated' && event.action.type === 'success'
    const emptied = event.type === 'removed' || (event.type === 'updated' && query.state.data === undefined)
    const gone = event.type === 'updated' && query.state.error?.code === 'not_found'
    if (!(loaded || emptied || gone) || isSearch(query) || waiting.has(query)) return
    waiting.add(query)
    // A full disk costs only the offline copy.
    inTurn(async () => (waiting.delete(query) ? save(query) : undefined)).catch(() => undefined)
  })
  return allOf(unsubscribe, () => waiting.clear())
}
