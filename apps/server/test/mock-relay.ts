import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

type Answer = (response: ServerResponse, notifications: any[]) => void

/** Stands in for gorush. `next` holds answers for the coming posts; after those it accepts everything. */
export async function startMockRelay() {
  const received: any[] = []
  const next: Answer[] = []
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push') return response.writeHead(404).end()
    const { notifications } = (await json(request)) as { notifications: any[] }
    received.push(...notifications)
    const answer = next.shift()
    if (answer) answer(response, notifications)
    else response.end(JSON.stringify({ counts: notifications.length, logs: [], success: 'ok' }))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    received,
    next,
    sentTo: (token: string) => received.filter(({ tokens }) => tokens.includes(token)),
    close: () => void server.close().closeAllConnections(),
  }
}
