import type { Lead } from '@leadcrm/contract/leads'
import type { Task } from '@leadcrm/contract/tasks'
import { openURL } from 'expo-linking'
import { showToast } from '@/components/ui/Toast'
import { askOnReturn } from '@/features/follow-up/contact-return'
import { type Channel, contactLink } from './contact-links'

const NO_APP: Record<Channel, string> = {
  // An iPhone reports Cancel on its own prompt as it does having no dialler.
  call: 'The call was not started',
  text: 'This device cannot send texts',
  email: 'No email app is set up on this device',
}

interface Contact {
  can: (channel: Channel) => boolean
  /** `address` is a phone or email from a chat or note, to use in place of the lead's own. */
  start: (channel: Channel, address?: string) => void
}

type Reachable = Pick<Lead, 'id' | 'email' | 'phone'>

/** Every call, text and email to a lead starts here. `task` is the reminder that it was started from. */
export function startContact(lead: Reachable, channel: Channel, address?: string, task?: Task): void {
  const link = contactLink(address ? { phone: address, email: address } : lead, channel)
  if (link) askOnReturn({ leadId: lead.id, channel, task }, () => openURL(link)).catch(() => showToast(NO_APP[channel]))
}

export function useContact(lead: Reachable): Contact {
  return {
    can: (channel) => contactLink(lead, channel) !== null,
    start: (channel, address) => startContact(lead, channel, address),
  }
}
