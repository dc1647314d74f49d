import { createHmac, timingSafeEqual } from 'node:crypto'
import { open } from 'node:fs/promises'
import type { Attachment } from '@leadcrm/contract/attachments'
import type { AccountTables } from '@leadcrm/db'
import type { Selectable } from 'kysely'
import { z } from 'zod'
import type { Backend } from '../../core/backend'
import { notFound, Problem } from '../../core/problem'
import { HOUR, SECOND } from '../../core/time'
import { API_PREFIX } from '../../http/api'
import { downloadReply } from '../../http/download'
import { pathsOf } from './disk'
import { THUMBNAIL_TYPE } from './thumbnails'

export type AttachmentRow = Selectable<AccountTables['attachments']>

export const linkQuery = z.object({
  part: z.enum(['original', 'thumbnail']).default('original'),
  expires: z.string().default(''),
  signature: z.string().default(''),
})
type LinkQuery = z.infer<typeof linkQuery>

/** The file's key is its signing secret: random, never sent to anyone, and known to every server by the database. */
function sign({ file_key }: AttachmentRow, { part, expires }: Omit<LinkQuery, 'signature'>): string {
  return createHmac('sha256', file_key).update(`${part} ${expires}`).digest('base64url')
}

export function toAttachment(row: AttachmentRow, now: string): Attachment {
  // A link stays the same for an hour, so that thumbnails can be cached, and then works for one more.
  const expires = String(((Math.floor(Date.parse(now) / HOUR) + 2) * HOUR) / SECOND)
  const link = (part: LinkQuery['part']): string =>
    `${API_PREFIX}/files/${row.id}?part=${part}&expires=${expires}&signature=${sign(row, { part, expires })}`
  return {
    ...row,
    kind: row.mime.startsWith('image/') ? 'image' : 'document',
    url: link('original'),
    thumbnail_url: row.has_thumbnail ? link('thumbnail') : null,
  }
}

export async function followLink(backend: Backend, id: string, link: LinkQuery): Promise<Response> {
  const row = await backend.store.system.db
    .selectFrom('attachments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  if (!row) throw notFound('File')
  const [given, expected] = [Buffer.from(link.signature), Buffer.from(sign(row, link))]
  const secondsLeft = Math.floor(Number(link.expires) - Date.parse(backend.now()) / SECOND)
  if (given.length !== expected.length || !timingSafeEqual(given, expected) || secondsLeft <= 0) {
    throw new Problem('forbidden', 'This link has expired or is incomplete. Open the file from its lead again.')
  }

  const file = await open(pathsOf(backend.settings, row.file_key)[link.part]).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? notFound('File') : error
  })
  const content = file.createReadStream()
  return link.part === 'thumbnail'
    ? downloadReply(content, 'thumbnail.webp', {
        'content-type': THUMBNAIL_TYPE,
        'cache-control': `private, max-age=${secondsLeft}`,
      })
    : downloadReply(content, row.file_name, { 'content-type': row.mime, 'content-length': String(row.size_bytes) })
}
