import { randomUUID } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import type { Attachment } from '@leadcrm/contract/attachments'
import type { AccountTables } from '@leadcrm/db'
import type { Insertable } from 'kysely'
import type { Backend, Change } from '../../core/backend'
import type { Caller } from '../../core/callers'
import { idTaken, Problem } from '../../core/problem'
import type { Saved } from '../../http/route'
import { requireMembership } from '../accounts/members'
import { recordEvent } from '../events/record'
import { requireLead } from '../leads/rows'
import { mediaTypeOf } from './content-type'
import { makeFilesFolder, pathsOf, settleOnDisk } from './disk'
import { type AttachmentRow, toAttachment } from './links'
import { eraseEarly, keepFile, reserveFile } from './loose-files'
import { formParser, receiveFile } from './receive'
import { createThumbnailer } from './thumbnails'

type StoredFile = Omit<Insertable<AccountTables['attachments']>, 'uploaded_by' | 'uploader_name' | 'created_at'>
type Upload = (caller: Caller, leadId: string, request: IncomingMessage) => Promise<Saved<Attachment>>

/** The file is safely on disk before its row is written, so no row ever points at a missing file. */
export function createUpload(backend: Backend): Upload {
  const drawThumbnail = createThumbnailer()

  return async (caller, lead_id, request) => {
    await requireLead(caller.scope, lead_id)
    const form = formParser(request)
    const file_key = await caller.write(reserveFile)
    const paths = pathsOf(backend.settings, file_key)

    let file: StoredFile
    try {
      await makeFilesFolder(backend.settings)
      const { id = randomUUID(), file_name, ending, size_bytes } = await receiveFile(request, form, paths.partial)
      const mime = await mediaTypeOf(paths.partial, ending)
      const thumbnail = await drawThumbnail(paths.partial, mime)
      await settleOnDisk(paths, thumbnail)
      if (request.socket.destroyed) throw new Problem('malformed', 'The upload was cancelled')
      file = { id, lead_id, file_key, file_name, mime, size_bytes, has_thumbnail: thumbnail !== null }
    } catch (error) {
      await eraseEarly(backend, file_key)
      throw error
    }

    // A commit whose answer was lost may have succeeded. Its file stays, and the tidying job will know.
    let committing = false
    try {
      const row = await caller.write(async (change) => {
        const attached = await attach(change, caller, file)
        committing = attached.file_key === file_key
        return attached
      })
      return { record: toAttachment(row, backend.now()), created: committing }
    } finally {
      if (!committing) await eraseEarly(backend, file_key)
    }
  }
}

/** Resolves to the earlier row if this id was sent before. */
async function attach(change: Change, caller: Caller, file: StoredFile): Promise<AttachmentRow> {
  // Much can change while a file arrives.
  await requireMembership(change, caller.userId)
  const lead = await requireLead(change, file.lead_id)
  const earlier = await change.db.selectFrom('attachments').selectAll().where('id', '=', file.id).executeTakeFirst()
  if (earlier?.lead_id === lead.id) return earlier

  const row = await change.db
    .insertInto('attachments')
    .values({ ...file, uploaded_by: caller.userId, uploader_name: caller.name, created_at: change.now })
    .onConflict((same) => same.column('id').doNothing())
    .returningAll()
    .executeTakeFirst()
  if (!row) throw idTaken()
  await keepFile(change, row.file_key)
  await recordEvent(change, lead, caller, 'file_added', `File added: ${row.file_name}`)
  return row
}
