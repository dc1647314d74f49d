import { existsSync } from 'node:fs'
import type { ServerResponse } from 'node:http'
import type { Readable } from 'node:stream'
import sirv from 'sirv'
import { API_PREFIX, type RequestHandler } from './api'

// React Native for Web writes its style sheets at run time, so inline styles must be allowed. Scripts are not.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ')

const NAMED_BY_CONTENT = /^\/(_expo\/static|assets)\//

const AS_JSON = { 'content-type': 'application/json; charset=utf-8' }
const NO_ROUTE = JSON.stringify({ code: 'not_found', message: `Route not found. The API is below ${API_PREFIX}.` })

/** Serves the web CRM. Any path that is no file gets the page, whose router takes it from there. */
export function webHandler(folder: string | undefined): RequestHandler {
  if (!folder || !existsSync(folder)) {
    return (_request, response) => response.writeHead(404).end('The web CRM is not built. Run: npm run build')
  }
  const serve = sirv(folder, {
    single: true,
    etag: true,
    gzip: true,
    brotli: true,
    // pnpm's folder, with its leading dot, is part of every font's path.
    dotfiles: true,
    ignores: NAMED_BY_CONTENT.source,
    setHeaders(response: ServerResponse, pathname: string): void {
      response.setHeader('cache-control', NAMED_BY_CONTENT.test(pathname) ? 'max-age=31536000, immutable' : 'no-cache')
      response.setHeader('content-security-policy', CONTENT_SECURITY_POLICY)
      response.setHeader('x-content-type-options', 'nosniff')
      response.setHeader('referrer-policy', 'same-origin')
    },
  })
  return (request, response) => {
    // A chat service that left out the prefix must not take the page's 200 for a stored lead.
    if (request.method !== 'GET' && request.method !== 'HEAD') return response.writeHead(404, AS_JSON).end(NO_ROUTE)
    // sirv throws on a backward range. These files are small, and a server may always send one whole.
    delete request.headers.range
    // Nor does it watch its files, which an upgrade can remove under a running server.
    response.on('pipe', (file: Readable) => {
      file.on('error', () => response.destroy())
      response.on('close', () => file.destroy())
    })
    serve(request, response)
  }
}
