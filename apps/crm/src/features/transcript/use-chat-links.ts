import type { Lead } from '@leadcrm/contract/leads'
import type { ChatMentions } from '@leadcrm/contract/mentions'
import type { TextLink } from '@/components/common/LinkedText'
import { askedTime } from './asked-time'
import { linksByMessage } from './contact-details'
import { useTimeAction } from './use-time-action'

/** What can be tapped in each message: phones, emails and web links, and the agreed time while it needs a task. */
export function useChatLinks(lead: Lead, mentions: ChatMentions | undefined, now: number): Map<string, TextLink[]> {
  const time = mentions ? askedTime(mentions, now) : null
  const { create } = useTimeAction(lead, time)
  const links = linksByMessage(mentions?.items ?? [])
  if (!time || !create || !mentions?.follow_up_words) return links
  const action: TextLink = { ...mentions.follow_up_words, kind: 'action', run: create }
  const inMessage = [...(links.get(time.messageId) ?? []), action].sort((a, b) => a.start - b.start)
  return new Map(links).set(time.messageId, inMessage)
}
