import { useMe } from '@/api/account-queries'

/** Calls the signed-in user "You", and anyone else by their name. */
export function useNameOf(): (userId: string | null, name: string | null) => string {
  const myId = useMe().data?.user.id
  return (userId, name) => (userId === myId ? 'You' : (name ?? 'Someone'))
}
