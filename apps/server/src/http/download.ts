import type { Readable } from 'node:stream'
import contentDisposition from 'content-disposition'
import { NodeResponse } from 'srvx/node'

/** A reply that a browser saves under its name, and never runs as a page. */
export function downloadReply(content: Readable, fileName: string, headers: Record<string, string>): Response {
  // With a plain fallback, any other name is also sent as UTF-8. Browsers disagree about bytes above ASCII.
  const fallback = fileName.replace(/[^\x20-\x7e]/g, '_')
  return new NodeResponse(content as never, {
    headers: {
      'content-disposition': contentDisposition(fileName, { fallback }),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      ...headers,
    },
  })
}
