import { createListeners } from '@/platform/listeners'
import { ApiProblem, isPassing, problemFrom } from './problem'

const TIMEOUT_MS = 15_000

const trouble = createListeners()

/** A request got no answer, or the server failed. */
export const onServerTrouble = trouble.add

export function noAnswer(timedOut: boolean): ApiProblem {
  return timedOut
    ? new ApiProblem(0, { code: 'timeout', message: 'The server took too long to answer. Try again.' })
    : new ApiProblem(0, { code: 'network', message: 'Can’t reach the server. Check your connection and try again.' })
}

async function exchange(url: string, init: RequestInit): Promise<Response> {
  const response = await fetch(url, init)
  const type = response.headers.get('Content-Type') ?? ''
  if (!response.ok || type.includes('html')) throw problemFrom(response.status, await response.text())
  if (response.status === 204 || !type.includes('json')) return response
  // Read here, so that the time limit also covers an answer that stalls halfway.
  return new Response(await response.text(), { status: response.status, headers: { 'Content-Type': type } })
}

/** One request with a time limit. Resolves with a success, and throws `ApiProblem` otherwise. */
export async function send(url: string, init: RequestInit = {}): Promise<Response> {
  const attempt = new AbortController()
  const timer = setTimeout(() => attempt.abort(), TIMEOUT_MS)
  if (init.signal?.aborted) attempt.abort()
  init.signal?.addEventListener('abort', () => attempt.abort())
  try {
    return await exchange(url, { ...init, signal: attempt.signal })
  } catch (error) {
    if (init.signal?.aborted) throw error
    const problem = error instanceof ApiProblem ? error : noAnswer(attempt.signal.aborted)
    if (isPassing(problem)) trouble.notify()
    throw problem
  } finally {
    clearTimeout(timer)
  }
}
