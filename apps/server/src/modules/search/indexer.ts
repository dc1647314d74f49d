import { type AccountScope, type IndexedText, indexWords, textOfKey, type TextKind } from '@leadcrm/db'
import type { Backend } from '../../core/backend'
import { accessTo, type AccountAccess } from '../../core/callers'
import { type Job, repeat } from '../../core/jobs'
import { accountSeqOf, loadTexts } from './texts'
import { indexedWords } from './words'

/** A batch holds up the account's other writes, so it is kept to some tens of milliseconds at most. */
const BATCH_ROWS = 500
const BATCH_CHARACTERS = 60_000
const PAUSE_MS = 1000

/** Indexes the oldest queued rows. False once that emptied the queue. */
async function indexBatch(change: AccountScope): Promise<boolean> {
  const queued = await change.db.selectFrom('unindexed_texts').select('key').orderBy('key').limit(BATCH_ROWS).execute()
  const rows = queued.map(({ key }) => textOfKey(key))
  const textsOf = async (kind: TextKind): Promise<Map<number, string>> => {
    const seqs = rows.filter((row) => row.kind === kind).map((row) => row.seq)
    return new Map((await loadTexts(change, kind, seqs)).map(({ seq, text }) => [seq, text]))
  }
  const texts = { message: await textsOf('message'), note: await textsOf('note') }

  const batch: IndexedText[] = []
  let characters = 0
  for (const { kind, seq } of rows) {
    const text = texts[kind].get(seq) ?? ''
    batch.push({ kind, seq, words: indexedWords(text) })
    characters += text.length
    if (characters > BATCH_CHARACTERS) break
  }
  const last = queued[batch.length - 1]
  if (!last) return false
  await indexWords(change, await accountSeqOf(change), batch)
  await change.db.deleteFrom('unindexed_texts').where('key', '<=', last.key).execute()
  return batch.length < rows.length || rows.length === BATCH_ROWS
}

/** Indexes all that the account wrote before this call. */
export async function catchUp({ scope, write }: AccountAccess): Promise<void> {
  const newest = await scope.db
    .selectFrom('unindexed_texts')
    .select('key')
    .orderBy('key', 'desc')
    .limit(1)
    .executeTakeFirst()
  if (!newest) return
  // Bounded by that key, so a steady stream of new chats cannot keep a search waiting.
  const owed = scope.db.selectFrom('unindexed_texts').select('key').where('key', '<=', newest.key).limit(1)
  while ((await write(indexBatch)) && (await owed.executeTakeFirst()));
}

/** Works through the queue: at full speed while nothing else writes, and one batch to a pause while leads come in. */
export function startIndexing(backend: Backend): Job {
  let busy = false
  let lastAccount = ''
  backend.signals.on('emissions', () => (busy = true))

  const job = repeat(backend.log, 'Indexing words', PAUSE_MS, async () => {
    // Accounts take turns.
    const next = await backend.store.system.db
      .selectFrom('unindexed_texts')
      .select('account_id')
      .where('account_id', '>', lastAccount)
      .orderBy('account_id')
      .limit(1)
      .executeTakeFirst()
    if (next) await accessTo(backend, next.account_id).write(indexBatch)
    if (next ? !busy : lastAccount !== '') job.wake()
    lastAccount = next?.account_id ?? ''
    if (next) busy = false
  })
  return job
}
