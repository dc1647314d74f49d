import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'
import type { ApiProblem } from '@/api/problem'
import { keys } from '@/api/query-keys'

/** A change that is shown as soon as it is saved, without waiting for the socket. */
export function useAdminChange<Input, Result>(
  send: (input: Input) => Promise<Result>,
): UseMutationResult<Result, ApiProblem, Input> {
  const client = useQueryClient()
  return useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: () => {
      for (const queryKey of [keys.me, keys.websites, keys.members]) void client.invalidateQueries({ queryKey })
    },
    // An answer may hold an invite link.
    gcTime: 0,
  })
}
