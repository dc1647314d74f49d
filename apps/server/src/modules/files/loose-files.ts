// A file that no attachment points at is listed in `loose_files`, from before its first byte is written and again from
// the commit that deletes its row. Whatever a crash leaves behind is therefore on that list. Nothing else is ever
// erased, so a server started with the wrong database cannot empty the folder.
import { randomUUID } from 'node:crypto'
import { insertRows } from '@leadcrm/db'
import type { Backend, Change } from '../../core/backend'
import { Problem } from '../../core/problem'
import { HOUR, shifted } from '../../core/time'
import { eraseFromDisk } from './disk'

/** Longer than the server waits for any request. */
const LONGEST_UPLOAD = HOUR
const ERASED_AT_ONCE = 200

/** Resolves to the key under which an upload may be written. */
export async function reserveFile(change: Change): Promise<string> {
  const file_key = randomUUID()
  await insertRows(change, 'loose_files', [{ file_key, erase_at: shifted(change.now, LONGEST_UPLOAD) }])
  return file_key
}

/** Takes an upload off the list, in the transaction that adds its attachment. */
export async function keepFile({ db, now }: Change, fileKey: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('loose_files')
    .where('file_key', '=', fileKey)
    .where('erase_at', '>', now)
    .executeTakeFirst()
  if (!numDeletedRows) throw new Problem('unavailable', 'The upload took too long. Try again.')
}

/** Erases at once what the tidying job would erase later, so a failure is only logged. */
export function eraseEarly({ settings, log }: Backend, fileKey: string): Promise<void> {
  return eraseFromDisk(settings, fileKey).catch((error: unknown) => log.error({ error }, 'Erasing a file failed'))
}

/** Deletes the rows now, and their files after the commit. Resolves to each row's lead. */
export async function discardAttachments(change: Change, column: 'id' | 'lead_id', value: string): Promise<string[]> {
  const rows = await change.db
    .deleteFrom('attachments')
    .where(column, '=', value)
    .returning(['file_key', 'lead_id'])
    .execute()
  const loose = rows.map(({ file_key }) => ({ file_key, erase_at: change.now }))
  await insertRows(change, 'loose_files', loose)
  change.afterCommit(() => rows.forEach(({ file_key }) => void eraseEarly(change.backend, file_key)))
  return rows.map((row) => row.lead_id)
}

/** Resolves to whether more remain. */
export async function eraseLooseFiles(backend: Backend): Promise<boolean> {
  const due = await backend.store.system.db
    .selectFrom('loose_files')
    .select('file_key')
    .where('erase_at', '<=', backend.now())
    .limit(ERASED_AT_ONCE)
    .execute()
  const keys = due.map((row) => row.file_key)
  if (keys.length === 0) return false
  for (const key of keys) await eraseFromDisk(backend.settings, key)
  await backend.writeSystem('loose files', ({ db }) =>
    db.deleteFrom('loose_files').where('file_key', 'in', keys).execute(),
  )
  return keys.length === ERASED_AT_ONCE
}
