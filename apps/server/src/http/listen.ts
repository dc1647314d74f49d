import { createServer, IncomingMessage, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'
import type { Settings } from '../core/settings'
import { MINUTE, SECOND } from '../core/time'

/**
 * Node hands every request that offers an upgrade to Socket.IO, which drops those that are not its own. Java's HTTP
 * client and `curl --http2` offer one with each plain call. Node 20 has no `shouldUpgradeCallback` to tell them apart.
 */
class PlainUnlessWebSocket extends IncomingMessage {
  get upgrade(): boolean {
    return this.headers.upgrade?.toLowerCase() === 'websocket'
  }
  set upgrade(_offered: boolean) {}
}

export function createHttpServer(answer: RequestListener): Server {
  // Idle connections outlast a reverse proxy's usual minute, so it never reuses one that is being closed.
  // A large file over a weak mobile signal needs more than Node's five minutes.
  const timeouts = { keepAliveTimeout: 65 * SECOND, requestTimeout: 15 * MINUTE }
  return createServer<typeof IncomingMessage>({ ...timeouts, IncomingMessage: PlainUnlessWebSocket }, answer)
}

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
const LAST_WORD_MS = 500

/** Call it before listening. The result takes no new connections, and resolves once the requests in flight are answered. */
export function createDrain(server: Server): () => Promise<void> {
  // Node would wait for these too: a browser's spare connection, and the WebSocket of a phone that is asleep.
  const withNoRequest = new Set<Duplex>()
  server.on('connection', (socket) => withNoRequest.add(socket.on('close', () => withNoRequest.delete(socket))))
  server.on('request', ({ socket }) => withNoRequest.delete(socket))
  server.on('upgrade', ({ socket }) => withNoRequest.add(socket))

  return async () => {
    const closed = new Promise((resolve) => server.close(resolve))
    server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'))
    const timers = [
      setInterval(() => server.closeIdleConnections(), 20),
      setInterval(() => withNoRequest.forEach((socket) => socket.destroy()), LAST_WORD_MS),
      setTimeout(() => server.closeAllConnections(), LONGEST_GOODBYE_MS),
    ]
    await closed
    timers.forEach(clearTimeout)
  }
}
