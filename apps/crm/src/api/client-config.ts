import { BACKEND_URL } from '@/platform/backend'
import { withAccessToken } from './credentials'
import { send } from './transport'

const NEEDS_NO_TOKEN = [`${BACKEND_URL}/auth/`, `${BACKEND_URL}/health`]

async function fetchAsUser(input: RequestInfo | URL): Promise<Response> {
  const request = input as Request
  const { url, method, signal } = request
  const headers: Record<string, string> = {}
  request.headers.forEach((value: string, name: string) => (headers[name] = value))
  // Held as text, since it may be sent twice.
  const body = (await request.text()) || undefined
  if (NEEDS_NO_TOKEN.some((start) => url.startsWith(start))) return send(url, { method, headers, body, signal })
  return withAccessToken((token) =>
    send(url, { method, headers: { ...headers, Authorization: `Bearer ${token}` }, body, signal }),
  )
}

/** Called by the generated client. */
export function createClientConfig<Config>(config?: Config): Config & { baseUrl: string; fetch: typeof fetch } {
  return { ...(config as Config), baseUrl: BACKEND_URL, fetch: fetchAsUser }
}
