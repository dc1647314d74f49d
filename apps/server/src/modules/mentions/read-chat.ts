import type { ChatMentions, Mention } from '@leadcrm/contract/mentions'
import type { TranscriptMessage } from '@leadcrm/contract/transcript'
import { createPause, type Pause } from '../../core/pause'
import { findAddresses } from './addresses'
import { Arrangement } from './follow-up'
import { findPhones } from './phones'
import { plainPunctuation } from './phrases'
import { blankOut, byStart, findInPieces } from './spans'
import { dateText, timeText } from './wall-clock'
import { findWhens, type Locale, type When } from './whens'

export type ChatMessage = Pick<TranscriptMessage, 'id' | 'sender' | 'text' | 'sent_at'>

/** Past these, a pasted list would only make the reply too large to send without stalling. */
const MOST_IN_A_MESSAGE = 200
const MOST_IN_A_CHAT = 20_000

export interface ChatReading extends ChatMentions {
  /** Where the talk stands, for reading on. */
  arrangement: Arrangement
}

/**
 * Finds the phones, emails, links and times in a chat, given in reading order, and the time to follow up. With
 * `earlier`, which is left as it was, the messages are those that follow it.
 */
export async function readChat(
  messages: Iterable<ChatMessage> | AsyncIterable<ChatMessage>,
  locale: Locale,
  earlier?: ChatReading,
): Promise<ChatReading> {
  const pause = createPause()
  const arrangement = Object.assign(new Arrangement(), earlier?.arrangement)
  const items = [...(earlier?.items ?? [])]
  for await (const message of messages) {
    const found = await readMessage(message, arrangement, locale, pause)
    items.push(...found.slice(0, Math.min(MOST_IN_A_MESSAGE, MOST_IN_A_CHAT - items.length)))
  }
  return { items, arrangement, ...arrangement.outcome(locale.timezone) }
}

async function readMessage(
  message: ChatMessage,
  arrangement: Arrangement,
  locale: Locale,
  pause: Pause,
): Promise<Mention[]> {
  const { id, sender } = message
  const question = sender === 'visitor' ? arrangement.question : null
  // An operator's "How about 4?" is an hour as readily as a visitor's, but it answers no question.
  const expectation = sender !== 'visitor' && arrangement.expectation === 'asked' ? 'likely' : arrangement.expectation
  const instant = Date.parse(message.sent_at)

  const addresses = await findAddresses(message.text, pause)
  const prose = plainPunctuation(blankOut(message.text, addresses))
  const phones = await findInPieces(prose, pause, (piece: string) => findPhones(piece, locale.country, question))
  const text = blankOut(prose, phones)
  const whens = await findWhens(text, { ...locale, instant, question, expectation }, pause)

  if (sender === 'visitor') arrangement.hearVisitor({ id, text, instant, whens })
  if (sender === 'operator') arrangement.hearOperator({ id, text, instant, whens })
  return [...addresses, ...phones, ...whens.flatMap(shown)]
    .sort(byStart)
    .map((found) => ({ message_id: id, sender, ...found }))
}

/** "Next week" and "mornings" steer the follow-up, but have no date or time to show. */
function shown({
  start,
  end,
  day,
  form,
  time,
}: When): { kind: 'when'; start: number; end: number; date: string | null; time: string | null }[] {
  const date = day === undefined || form === 'stretch' ? null : dateText(day)
  return date || time ? [{ kind: 'when', start, end, date, time: time ? timeText(time.minutes) : null }] : []
}
