import { isEmail, readPhone } from '@leadcrm/contract/contact'
import type { Lead } from '@leadcrm/contract/leads'

export type Channel = 'call' | 'text' | 'email'

/** The address that hands this channel to the device. Null if the lead has nothing usable for it. */
export function contactLink({ email, phone }: Pick<Lead, 'email' | 'phone'>, channel: Channel): string | null {
  if (channel === 'email') {
    // Encoded, since "?" and "&" are legal in an address and would otherwise add a subject or recipients.
    return email && isEmail(email) ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null
  }
  const read = phone ? readPhone(phone) : null
  if (!read) return null
  if (channel === 'text') return `sms:${read.number}`
  // A comma makes the dialler pause before the extension.
  return `tel:${read.number}${read.extension ? `,${read.extension}` : ''}`
}
