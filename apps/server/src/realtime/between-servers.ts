import { createAdapter } from '@socket.io/postgres-adapter'
import type { Pool, PoolClient } from 'pg'
import type { Logger } from 'pino'
import type { Server } from 'socket.io'

/**
 * Passes socket events between servers through PostgreSQL. While this server cannot hear the others it keeps no
 * clients: they reconnect, prove their token again and refetch, so they miss neither a lead nor a sign-out.
 * Returns the way to let go of the database.
 */
export function linkServers(io: Server, pool: Pool, log: Logger): () => void {
  let listener: PoolClient | undefined
  let unlinked = false
  let startHearing: () => void
  let hearing = new Promise<void>((resolve) => (startHearing = resolve))

  async function connectListener(): Promise<PoolClient> {
    // A rejection would make the adapter try again.
    if (unlinked) return new Promise(() => {})
    const client = await pool.connect()
    const release = client.release
    let released = false
    client.release = (): void => {
      if (!released) release(true)
      released = true
    }
    listener = client
    if (unlinked) client.release()
    // The adapter's first query is its LISTEN.
    client.once('drain', () => startHearing())
    client.once('end', () => {
      // The adapter takes a new connection, and never gives back the dead one.
      client.release()
      hearing = new Promise<void>((resolve) => (startHearing = resolve))
      for (const socket of io.sockets.sockets.values()) socket.conn.close()
    })
    return client
  }

  const forAdapter = { connect: connectListener, query: pool.query.bind(pool) } as Pool
  io.adapter(createAdapter(forAdapter, { errorHandler: (error) => log.error({ error }, 'Socket adapter failed') }))
  io.use((_socket, next) => void hearing.then(() => next()))

  // The adapter gives back only a connection that is already listening, and the pool would wait for any other forever.
  return () => {
    unlinked = true
    listener?.release()
  }
}
