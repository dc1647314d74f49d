import { once } from 'node:events'
import type { Server as HttpServer } from 'node:http'
import { setTimeout as pause } from 'node:timers/promises'
import type { ServerEvents } from '@leadcrm/contract/realtime'
import { Server } from 'socket.io'
import type { Backend } from '../core/backend'
import type { Caller, Guards } from '../core/callers'
import { type Emission, rooms } from '../core/emissions'
import { Problem } from '../core/problem'
import { SECOND } from '../core/time'
import { linkServers } from './between-servers'

export interface Sockets {
  send(emission: Emission): void
  /** Cuts every connection as a network would, so that clients reconnect by themselves. */
  close(): Promise<void>
}

const LONGEST_FLUSH = 2 * SECOND

type NoEvents = Record<string, never>

export function attachSockets(server: HttpServer, backend: Backend, guards: Guards): Sockets {
  const io = new Server<NoEvents, ServerEvents, NoEvents, { caller: Caller; token: string }>(server, {
    serveClient: false,
    // Clients send nothing but their token.
    maxHttpBufferSize: 4096,
  })
  const unlink = backend.store.messagePool && linkServers(io, backend.store.messagePool, backend.log)

  io.use((socket, next) => {
    const { token } = socket.handshake.auth
    socket.data.token = typeof token === 'string' ? token : ''
    guards.member(socket.data.token).then(
      (caller) => {
        socket.data.caller = caller
        next()
      },
      // A refused client stops retrying, so in an outage the connection is cut instead.
      (error: unknown) => (error instanceof Problem ? next(new Error(error.code)) : socket.conn.close()),
    )
  })

  io.on('connection', (socket) => {
    const { scope, userId, sessionId, tokenExpiresAt } = socket.data.caller
    void socket.join([rooms.account(scope.accountId), rooms.user(userId), rooms.session(sessionId)])
    const expiry = setTimeout(() => socket.disconnect(true), Date.parse(tokenExpiresAt) - Date.parse(backend.now()))
    socket.on('disconnect', () => clearTimeout(expiry))
    // A sign-out between the first check and joining the rooms would have missed this socket.
    guards.member(socket.data.token).catch(() => socket.conn.close())
  })

  return {
    send(emission: Emission): void {
      if (emission.event === 'disconnect') io.in(emission.room).disconnectSockets(true)
      else io.to(emission.room).emit(emission.event, emission.payload as never)
    },
    async close(): Promise<void> {
      // A polling client gets what is waiting for it only when it next asks.
      const closing = [...io.sockets.sockets.values()].map(async ({ conn }) => {
        const closed = once(conn, 'close')
        conn.close()
        await closed
      })
      await Promise.race([Promise.allSettled(closing), pause(LONGEST_FLUSH, undefined, { ref: false })])
      io.engine.close()
      await io.of('/').adapter.close()
      unlink?.()
    },
  }
}
