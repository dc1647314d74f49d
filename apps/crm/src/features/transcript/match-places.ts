import { countFolded } from '@leadcrm/contract/text'
import type { MessageMatches, TranscriptMessage } from '@leadcrm/contract/transcript'

/** One match: its message, and which of that message's matches it is. It holds while other messages arrive. */
export interface MatchPlace {
  id: string
  index: number
}

export function matchesAmong(messages: Pick<TranscriptMessage, 'id' | 'text'>[], needle: string): MessageMatches[] {
  if (!needle) return []
  return messages
    .map(({ id, text }) => ({ message_id: id, count: countFolded(text, needle) }))
    .filter(({ count }) => count > 0)
}

function sum(found: MessageMatches[]): number {
  return found.reduce((total, { count }) => total + count, 0)
}

/** The chosen match, or else the first, with its "2 of 7". */
export function placeAmong(
  found: MessageMatches[],
  chosen?: MatchPlace,
): (MatchPlace & { number: number; total: number }) | undefined {
  const at = found.findIndex(({ message_id }) => message_id === chosen?.id)
  const [row, index] = chosen && at >= 0 ? [at, chosen.index] : [0, 0]
  const id = found[row]?.message_id
  return id === undefined ? undefined : { id, index, number: sum(found.slice(0, row)) + index + 1, total: sum(found) }
}

/** The next or the previous match, going round at the ends. */
export function placeBeside(found: MessageMatches[], { id, index }: MatchPlace, by: 1 | -1): MatchPlace {
  const at = found.findIndex(({ message_id }) => message_id === id)
  if (index + by >= 0 && index + by < found[at]!.count) return { id, index: index + by }
  const { message_id, count } = found.at((at + by) % found.length)!
  return { id: message_id, index: by === 1 ? 0 : count - 1 }
}
