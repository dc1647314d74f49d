import type { Role } from '@leadcrm/contract/accounts'
import type { LeadEventType } from '@leadcrm/contract/events'
import type { LeadStatus } from '@leadcrm/contract/leads'
import type { ContactOutcome } from '@leadcrm/contract/notes'
import type { PushPlatform, PushType } from '@leadcrm/contract/pushes'
import type { Sender } from '@leadcrm/contract/transcript'
import type { ColumnType, Generated, GeneratedAlways } from 'kysely'

/** ISO 8601 in UTC with milliseconds, which sorts as time does. */
type Instant = string

/** The account scope fills in and filters on `account_id`; no query sets it. */
interface Owned {
  account_id: ColumnType<string, never, never>
}

/** Order of arrival. Never reused. */
interface Sequenced {
  seq: GeneratedAlways<number>
}

/** Indexed by the lead's `seq`, so a new lead's rows join the end of each index instead of a random page. */
interface LeadPart {
  lead_seq: number
}

export interface AccountTables {
  accounts: Sequenced & {
    id: string
    name: string
    timezone: string | null
    country: string
    currency: string
    intake_key_hash: string
    created_at: Instant
  }
  memberships: Owned &
    Sequenced & {
      id: string
      user_id: string
      role: Role
      push_new: boolean
      push_updated: boolean
      /** Events up to this `seq` count as read in the inbox. */
      inbox_read_seq: number
      created_at: Instant
    }
  websites: Owned & Sequenced & { id: string; domain: string; label: string; active: boolean; created_at: Instant }
  leads: Owned &
    Sequenced & {
      id: string
      website_id: string
      source: 'chat' | 'manual'
      name: string
      email: string | null
      phone: string | null
      company: string | null
      details: string | null
      status: LeadStatus
      value_cents: number | null
      page_url: string | null
      created_by: 'operator' | 'client'
      creator_id: string | null
      created_at: Instant
      updated_at: Instant
      status_changed_at: Instant
      version: number
      search_text: string
      email_key: string | null
      phone_key: string | null
      update_sounded_at: Instant | null
    }
  messages: Owned &
    Sequenced &
    LeadPart & {
      lead_id: string
      id: string
      sender: Sender
      sender_name: string | null
      text: string
      sent_at: Instant
      received_at: Instant
    }
  lead_events: Owned &
    Sequenced &
    LeadPart & {
      id: string
      lead_id: string
      type: LeadEventType
      actor: 'operator' | 'client'
      actor_id: string
      actor_name: string
      summary: string
      created_at: Instant
    }
  /** Messages and notes whose words the search index has yet to take in. Triggers fill it. */
  unindexed_texts: Owned & { key: number }
  /** For one website and day (counted from 1970, in the account's zone): leads created, and leads still in a status set then. */
  lead_tallies: Owned & { day: number; website_id: string } & Record<'chat' | 'manual' | LeadStatus, number>
  attachments: Owned &
    Sequenced & {
      id: string
      lead_id: string
      /** Its name on disk, and the secret that signs its links. */
      file_key: string
      file_name: string
      mime: string
      size_bytes: number
      has_thumbnail: boolean
      uploaded_by: string
      uploader_name: string
      created_at: Instant
    }
  /** Files that may be on disk with no attachment: still arriving, or deleted. */
  loose_files: Owned & { file_key: string; erase_at: Instant }
  read_marks: Owned & { lead_id: string; user_id: string; read_at: Instant }
  notes: Owned &
    Sequenced & {
      id: string
      lead_id: string
      author_id: string
      author_name: string
      body: string
      /** JSON: the tappable parts of `body`. */
      links: Generated<string>
      outcome: ContactOutcome | null
      message_id: string | null
      quote: string | null
      pinned: Generated<boolean>
      created_at: Instant
      edited_at: Instant | null
      deleted_at: Instant | null
    }
  tasks: Owned &
    Sequenced & {
      id: string
      lead_id: string
      title: string
      due_at: Instant
      remind_offset_min: number | null
      snoozed_until: Instant | null
      remind_at: Instant | null
      /** The ring that the server has yet to send; null once sent, or when there is none. */
      ring_owed_at: Instant | null
      /** The server has rung it, and its assignee has not reacted. */
      unanswered: Generated<boolean>
      done: Generated<boolean>
      done_at: Instant | null
      done_by: string | null
      done_by_name: string | null
      assignee_id: string
      assignee_name: string
      creator_id: string
      message_id: string | null
      quote: string | null
      created_at: Instant
      deleted_at: Instant | null
    }
  pushes: Owned &
    Sequenced & {
      id: string
      user_id: string
      /** Set when the push is for one device alone. */
      session_id: string | null
      lead_id: string
      type: PushType
      task_id: string | null
      remind_at: Instant | null
      title: string
      body: string
      silent: boolean
      created_at: Instant
    }
  /** What each phone says that it will ring by itself. */
  armed_reminders: Owned & { session_id: string; task_id: string; remind_at: Instant }
  relay_posts: Owned & { push_seq: number; session_id: string; attempts: number; due_at: Instant }
}

/** Rows that belong to no account. */
export interface SharedTables {
  users: { id: string; email: string; name: string; password_hash: string | null; created_at: Instant }
  sessions: {
    id: string
    user_id: string
    created_at: Instant
    expires_at: Instant
    push_token: string | null
    push_platform: PushPlatform | null
    push_token_at: Instant | null
    /** It has reported its armed reminders, so it is a phone. */
    arms_reminders: Generated<boolean>
  }
  access_tokens: { hash: string; session_id: string; expires_at: Instant }
  refresh_tokens: { hash: string; session_id: string; parent_hash: string | null }
  password_links: { hash: string; user_id: string; expires_at: Instant }
  sign_in_failures: { key: string; count: number; expires_at: Instant }
  /** Socket events that are committed but not yet known to be sent. */
  outbox: Sequenced & { emissions: string; created_at: Instant }
}

export type AllTables = AccountTables & SharedTables

/** An account's rows, and the people they can be joined to. */
export type ScopedTables = AccountTables & Pick<SharedTables, 'users' | 'sessions'>
