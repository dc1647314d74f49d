import { io, type Socket } from 'socket.io-client'

export interface Reply {
  status: number
  body: any
  headers: Headers
}

export type Client = ReturnType<typeof clientOf>

/** Calls the API as a program would. A string or bytes are sent as they are, and anything else as JSON. */
export function clientOf(url: () => string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const asIs =
      body === undefined || typeof body === 'string' || body instanceof Uint8Array || body instanceof FormData
    const response = await fetch(`${url()}/api${path}`, {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      body: asIs ? (body as string | undefined) : JSON.stringify(body),
    })
    const text = await response.text()
    const isJson = response.headers.get('content-type')?.includes('json')
    return { status: response.status, body: isJson ? JSON.parse(text) : text, headers: response.headers }
  }
  return {
    token,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
    /** Every item of a list, page after page. */
    async all(path: string): Promise<any[]> {
      const items = []
      for (let cursor = ''; cursor !== null;) {
        const { status, body } = await send('GET', `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`)
        if (status !== 200) throw new Error(`${path}: ${status} ${body.message}`)
        items.push(...body.items)
        cursor = body.next_cursor
      }
      return items
    },
  }
}

export interface Listener {
  socket: Socket
  events: any[]
  syncs: any[]
  pushes: any[]
}

/** A connected socket that keeps all it hears. Rejects with the server's reason if it is refused. */
export function listenTo(url: string, token: unknown): Promise<Listener> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true })
  const listener: Listener = { socket, events: [], syncs: [], pushes: [] }
  socket.on('lead:event', (event) => listener.events.push(event))
  socket.on('sync', (notice) => listener.syncs.push(notice))
  socket.on('push', (push) => listener.pushes.push(push))
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve(listener))
    socket.on('connect_error', (error) => (socket.close(), reject(error)))
  })
}
