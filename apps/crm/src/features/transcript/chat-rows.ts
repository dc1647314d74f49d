import type { TranscriptMessage, TranscriptSummary } from '@leadcrm/contract/transcript'
import { isSameDay } from 'date-fns/isSameDay'

export type ChatTotals = Omit<TranscriptSummary, 'first_new_id'>

/** Dividers belong to the message under them, so that loading earlier messages never moves a row. */
export interface ChatRow {
  message: TranscriptMessage
  startsDay: boolean
  startsNew: boolean
  /** The last of one person's consecutive messages, which carries their name and the time. */
  endsRun: boolean
}

const RUN_GAP_MS = 5 * 60_000

function continues(before: TranscriptMessage, after: TranscriptMessage): boolean {
  return (
    before.sender === after.sender &&
    before.sender_name === after.sender_name &&
    Date.parse(after.sent_at) - Date.parse(before.sent_at) <= RUN_GAP_MS &&
    isSameDay(before.sent_at, after.sent_at)
  )
}

/** The header gives the first day, so dividers begin with the second. */
export function chatRows(messages: TranscriptMessage[], firstNewId: string | undefined): ChatRow[] {
  return messages.map((message, index) => {
    const [before, after] = [messages[index - 1], messages[index + 1]]
    return {
      message,
      startsDay: before !== undefined && !isSameDay(before.sent_at, message.sent_at),
      startsNew: before !== undefined && message.id === firstNewId,
      endsRun: after === undefined || after.id === firstNewId || !continues(message, after),
    }
  })
}

export function lastArrival(messages: TranscriptMessage[]): number {
  return messages.reduce((last, { arrival }) => Math.max(last, arrival), 0)
}

export function totalsOf(messages: TranscriptMessage[]): ChatTotals {
  return {
    count: messages.length,
    first_sent_at: messages[0]?.sent_at ?? null,
    last_sent_at: messages.at(-1)?.sent_at ?? null,
    last_arrival: lastArrival(messages),
  }
}

export function authorOf({ sender, sender_name }: TranscriptMessage, visitorName: string): string {
  if (sender === 'system') return 'System'
  if (sender === 'visitor') return sender_name || visitorName
  return sender_name ? `${sender_name}, operator` : 'Operator'
}
