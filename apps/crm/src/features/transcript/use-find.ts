import { fold } from '@leadcrm/contract/text'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useCanSave } from '@/api/connection'
import { findInTranscript } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { useSettled } from '@/lib/use-settled'
import { BRIEFLY } from './chat-queries'
import type { Chat } from './use-chat'

export interface Find {
  /** Null while the find bar is closed. */
  typed: string | null
  setTyped: (typed: string | null) => void
  /** What is highlighted. */
  wanted: string
  currentId: string | undefined
  /** "2 of 7", "No matches", or nothing yet. */
  status: string
  /** The server could not be asked, and only a part of the chat is on this device. */
  partial: boolean
  step: ((by: 1 | -1) => void) | undefined
}

/** Finds text in the whole chat: on the device if it is all here, and otherwise through the server. */
export function useFind(leadId: string, chat: Chat): Find {
  const online = useCanSave()
  const [typed, setTyped] = useState<string | null>(null)
  const wanted = useSettled(typed?.trim() ?? '')
  const needle = fold(wanted)
  const [chosen, setChosen] = useState<{ needle: string; id: string }>()

  const asksServer = needle !== '' && !chat.complete
  const remote = useQuery({
    ...BRIEFLY,
    queryKey: [...keys.search, 'chat', leadId, wanted],
    queryFn: () => findInTranscript({ path: { id: leadId }, query: { q: wanted } }),
    enabled: asksServer && online,
  })
  const partial = asksServer && (!online || (remote.isError && !remote.data))
  const loadedIds = needle ? chat.messages.filter(({ text }) => fold(text).includes(needle)).map(({ id }) => id) : []
  const ids = asksServer && !partial ? remote.data?.message_ids : loadedIds

  const index = Math.max(0, chosen?.needle === needle ? (ids?.indexOf(chosen.id) ?? 0) : 0)
  const currentId = ids?.[index]
  const show = (id: string): void => chat.show({ id, as: 'match', words: wanted })
  const showCurrent = useEffectEvent(show)
  useEffect(() => {
    if (currentId !== undefined) showCurrent(currentId)
  }, [currentId, needle])

  const step = (by: 1 | -1): void => {
    const id = ids?.at((index + by) % ids.length)
    if (id === undefined) return
    if (id === currentId) show(id)
    else setChosen({ needle, id })
  }

  const count = ids?.length ? `${index + 1} of ${ids.length.toLocaleString()}` : 'No matches'
  return {
    typed,
    setTyped,
    wanted,
    currentId,
    partial,
    status: needle && ids ? count : '',
    step: ids?.length ? step : undefined,
  }
}
