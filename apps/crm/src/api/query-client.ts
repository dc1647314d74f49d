import { QueryClient } from '@tanstack/react-query'
import { type ApiProblem, hasCode, isPassing } from './problem'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiProblem
  }
}

const MINUTE_MS = 60_000

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The socket says when something has changed.
      staleTime: MINUTE_MS,
      // What was loaded must still be there when the signal goes.
      gcTime: 7 * 24 * 60 * MINUTE_MS,
      retry: (failures, error) => failures < 1 && isPassing(error) && !hasCode(error, 'timeout'),
    },
    // A save fails at once and says so, instead of waiting unseen for the network.
    mutations: { networkMode: 'always' },
  },
})
