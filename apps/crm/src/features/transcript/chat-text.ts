import type { Lead } from '@leadcrm/contract/leads'
import { shorten } from '@leadcrm/contract/text'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { formatClock } from '@/lib/time'
import { authorOf, chatRows } from './chat-rows'

/** A chat as plain text. Each message is unchanged, under a line of its own that says who wrote it and when. */
export function chatText(lead: Pick<Lead, 'name' | 'page_url'>, messages: TranscriptMessage[]): string {
  const dayFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'full' })
  const heading = [`Chat with ${lead.name}`, ...(lead.page_url ? [`Began on ${lead.page_url}`] : [])].join('\n')
  const blocks = chatRows(messages, undefined).flatMap(({ message, startsDay }, index) => [
    ...(startsDay || index === 0 ? [dayFormat.format(new Date(message.sent_at))] : []),
    `${authorOf(message, lead.name)} · ${formatClock(message.sent_at)}\n${message.text}`,
  ])
  return `${[heading, ...blocks].join('\n\n')}\n`
}

/** The visitor chose the name, so nothing in it may mean anything to a file system. */
export function chatFileName(leadName: string): string {
  const name = leadName.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim()
  return `Chat with ${shorten(name, 50) || 'a visitor'}.txt`
}
