import { fold } from '@leadcrm/contract/text'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useCanSave } from '@/api/connection'
import { findInTranscript } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { useSettled } from '@/lib/use-settled'
import { BRIEFLY } from './chat-queries'
import { matchesAmong, type MatchPlace, placeAmong, placeBeside } from './match-places'
import type { Chat } from './use-chat'

export interface Find {
  /** Null while the find bar is closed. */
  typed: string | null
  setTyped: (typed: string | null) => void
  /** What is highlighted. */
  wanted: string
  current: MatchPlace | undefined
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
  const [chosen, setChosen] = useState<MatchPlace & { needle: string }>()

  const asksServer = needle !== '' && !chat.complete
  const remote = useQuery({
    ...BRIEFLY,
    queryKey: [...keys.search, 'chat', leadId, wanted],
    queryFn: () => findInTranscript({ path: { id: leadId }, query: { q: wanted } }),
    enabled: asksServer && online,
  })
  const partial = asksServer && (!online || (remote.isError && !remote.data))
  const found = asksServer && !partial ? remote.data?.items : matchesAmong(chat.messages, needle)

  const current = placeAmong(found ?? [], chosen?.needle === needle ? chosen : undefined)
  const show = ({ id, index }: MatchPlace): void => chat.show({ id, as: 'match', match: { words: wanted, index } })
  const showCurrent = useEffectEvent(() => current && show(current))
  useEffect(() => {
    showCurrent()
  }, [current?.id, current?.index, needle])

  const step = (by: 1 | -1): void => {
    if (!found || !current) return
    if (current.total === 1) show(current)
    else setChosen({ needle, ...placeBeside(found, current, by) })
  }

  const count = current ? `${current.number.toLocaleString()} of ${current.total.toLocaleString()}` : 'No matches'
  return {
    typed,
    setTyped,
    wanted,
    current,
    partial,
    status: needle && found ? count : '',
    step: current && step,
  }
}
