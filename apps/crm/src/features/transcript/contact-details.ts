import { phoneKey } from '@leadcrm/contract/contact'
import type { Mention } from '@leadcrm/contract/mentions'
import type { TextLink } from '@/components/common/LinkedText'

export interface ContactDetail {
  kind: 'phone' | 'email'
  value: string
  messageId: string
}

/** The phones and emails that the visitor typed, each once. The latest comes first, as it may be a correction. */
export function contactDetails(mentions: Mention[]): ContactDetail[] {
  const details = new Map<string, ContactDetail>()
  for (const mention of [...mentions].reverse()) {
    if (mention.sender !== 'visitor' || (mention.kind !== 'phone' && mention.kind !== 'email')) continue
    const { kind, message_id } = mention
    const value = kind === 'phone' ? mention.formatted : mention.value
    const key = kind === 'phone' ? (phoneKey(value) ?? value) : value.toLowerCase()
    if (!details.has(key)) details.set(key, { kind, value, messageId: message_id })
  }
  const [phones, emails] = [[], []] as [ContactDetail[], ContactDetail[]]
  for (const detail of details.values()) (detail.kind === 'phone' ? phones : emails).push(detail)
  // One of each kind leads, so that several phones cannot push the email out of sight.
  return [...phones.slice(0, 1), ...emails.slice(0, 1), ...phones.slice(1), ...emails.slice(1)]
}

export function linksByMessage(mentions: Mention[]): Map<string, TextLink[]> {
  const links = new Map<string, TextLink[]>()
  for (const mention of mentions) {
    if (mention.kind !== 'when') links.set(mention.message_id, [...(links.get(mention.message_id) ?? []), mention])
  }
  return links
}
