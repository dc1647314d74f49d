import { existsSync } from 'node:fs'
import type { ServerResponse } from 'node:http'
import sirv from 'sirv'
import type { RequestHandler } from './api'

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
    setHeaders(response: ServerResponse, pathname: string): void {
      response.setHeader('cache-control', NAMED_BY_CONTENT.test(pathname) ? 'max-age=31536000, immutable' : 'no-cache')
      response.setHeader('content-security-policy', CONTENT_SECURITY_POLICY)
      response.setHeader('x-content-type-options', 'nosniff')
      response.setHeader('referrer-policy', 'same-origin')
    },
  })
  return (request, response) => serve(request, response)
}
