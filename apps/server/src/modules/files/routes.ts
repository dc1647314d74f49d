import { attachment, uploadFields } from '@leadcrm/contract/attachments'
import { idParams } from '@leadcrm/contract/fields'
import { pageOf, pageQuery } from '@leadcrm/contract/paging'
import { z } from 'zod'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { followLink, linkQuery } from './links'
import { deleteAttachment, listAttachments } from './service'
import { createUpload } from './upload'

export function fileRoutes(backend: Backend): Route[] {
  const upload = createUpload(backend)
  return [
    route({
      name: 'listAttachments',
      summary: "A lead's files, newest first",
      method: 'GET',
      path: '/leads/:id/attachments',
      access: 'member',
      params: idParams,
      query: pageQuery,
      reply: pageOf(attachment),
      handle: ({ caller, params, query }) => listAttachments(caller.scope, params.id, query, backend.now()),
    }),
    route({
      name: 'uploadAttachment',
      summary: "Add a file of up to 25 MB. Other fields go before it; file_name overrides the part's name.",
      method: 'POST',
      path: '/leads/:id/attachments',
      access: 'member',
      params: idParams,
      upload: uploadFields.partial().extend({ file: z.file() }),
      reply: attachment,
      creates: true,
      handle: ({ caller, params, request }) => upload(caller, params.id, request),
    }),
    route({
      name: 'deleteAttachment',
      summary: 'Delete a file',
      method: 'DELETE',
      path: '/attachments/:id',
      access: 'member',
      params: idParams,
      handle: ({ caller, params }) => caller.write((change) => deleteAttachment(change, params.id)),
    }),
    route({
      name: 'downloadFile',
      summary: "Where an attachment's signed url and thumbnail_url lead",
      method: 'GET',
      path: '/files/:id',
      access: 'public',
      params: idParams,
      query: linkQuery,
      produces: 'application/octet-stream',
      handle: ({ params, query }) => followLink(backend, params.id, query),
    }),
  ]
}
