import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Settings } from '../core/settings'

/** Resolves to the port, which the system chooses when the setting is 0. */
export function listen(server: Server, { port, host }: Settings): Promise<number> {
  return new Promise((resolve, reject) => {
    server.once('error', (error: NodeJS.ErrnoException) => {
      const reason = error.code === 'EADDRINUSE' ? 'it is already in use. Set PORT to a free one.' : error.message
      reject(new Error(`Cannot listen on ${host} port ${port}: ${reason}`))
    })
    server.listen({ port, host, backlog: 4096 }, () => resolve((server.address() as AddressInfo).port))
  })
}

const LONGEST_GOODBYE_MS = 20_000

/** Takes no new connections, and resolves once the requests in flight are answered. */
export async function drain(server: Server): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve))
  server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'))
  const sweep = setInterval(() => server.closeIdleConnections(), 20)
  const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_GOODBYE_MS)
  await closed
  clearInterval(sweep)
  clearTimeout(deadline)
}
