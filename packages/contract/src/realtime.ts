import type { LeadEvent } from './events'
import type { Push } from './pushes'

export type SyncKind =
  'tasks' | 'reminders' | 'notes' | 'files' | 'lead_deleted' | 'read' | 'websites' | 'members' | 'account'

/** A change that is no LeadEvent. `lead_id` is null when it concerns no single lead. */
export interface SyncNotice {
  kind: SyncKind
  lead_id: string | null
}

export interface ServerEvents {
  'lead:event': (event: LeadEvent) => void
  sync: (notice: SyncNotice) => void
  push: (push: Push) => void
}
