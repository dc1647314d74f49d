import type { LeadFilter } from '@leadcrm/contract/leads'

function underLead(part: string): (leadId: string) => readonly ['lead', string, string] {
  return (leadId) => ['lead', leadId, part]
}

/** Every query key. Append a query's own parameters to its key; `staleness.ts` says what refreshes each. */
export const keys = {
  me: ['me'],
  websites: ['websites'],
  members: ['members'],
  unreadCounts: ['unread-counts'],

  leadLists: ['leads'],
  leadList: (filter: LeadFilter) => ['leads', filter] as const,
  leadsAhead: ['leads-ahead'],

  /** The lead itself, and the start of every key about it. */
  lead: (leadId: string) => ['lead', leadId] as const,
  transcript: underLead('transcript'),
  mentions: underLead('mentions'),
  activity: underLead('activity'),
  notes: underLead('notes'),
  tasks: underLead('tasks'),
  quotes: underLead('quotes'),
  linkedEntry: underLead('linked'),
  attachments: underLead('attachments'),
  relatedLeads: underLead('related'),

  search: ['search'],
  /** Among the searches, which are not kept for offline use. */
  typedTime: (text: string) => ['search', { timeIn: text }] as const,
  reminders: ['reminders'],
  reminderLists: ['reminders', 'list'],
  agenda: ['reminders', 'agenda'],
  reports: ['reports'],
  inbox: ['inbox'],
} as const
