import type { Server as HttpServer } from 'node:http'
import type { ServerEvents } from '@leadcrm/contract/realtime'
import { createAdapter } from '@socket.io/postgres-adapter'
import { Server } from 'socket.io'
import type { Backend } from '../core/backend'
import type { Caller, Guards } from '../core/callers'
import { type Emission, rooms } from '../core/emissions'
import { Problem } from '../core/problem'

export interface Sockets {
  send(emission: Emission): void
  /** Cuts every connection as a network would, so that clients reconnect by themselves. */
  close(): Promise<void>
}

type NoEvents = Record<string, never>

export function attachSockets(server: HttpServer, backend: Backend, guards: Guards): Sockets {
  const io = new Server<NoEvents, ServerEvents, NoEvents, { caller: Caller; token: string }>(server, {
    serveClient: false,
    // Clients send nothing but their token.
    maxHttpBufferSize: 4096,
  })
  const { pool } = backend.store
  if (pool)
    io.adapter(createAdapter(pool, { errorHandler: (error) => backend.log.error({ error }, 'Socket adapter failed') }))

  io.use((socket, next) => {
    const { token } = socket.handshake.auth
    socket.data.token = typeof token === 'string' ? token : ''
    guards.member(socket.data.token).then(
      (caller) => {
        socket.data.caller = caller
        next()
      },
      (error: unknown) => next(new Error(error instanceof Problem ? error.code : 'unavailable')),
    )
  })

  io.on('connection', (socket) => {
    const { scope, userId, sessionId, tokenExpiresAt } = socket.data.caller
    void socket.join([rooms.account(scope.accountId), rooms.user(userId), rooms.session(sessionId)])
    const drop = (): void => void socket.disconnect(true)
    const expiry = setTimeout(drop, Date.parse(tokenExpiresAt) - Date.parse(backend.now()))
    socket.on('disconnect', () => clearTimeout(expiry))
    // A sign-out between the first check and joining the rooms would have missed this socket.
    guards.member(socket.data.token).catch(drop)
  })

  return {
    send(emission: Emission): void {
      if (emission.event === 'disconnect') io.in(emission.room).disconnectSockets(true)
      else io.to(emission.room).emit(emission.event, emission.payload as never)
    },
    async close(): Promise<void> {
      io.engine.close()
      await io.of('/').adapter.close()
    },
  }
}
