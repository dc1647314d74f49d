import type { Ddl } from '../ddl'

export function followUpTables({ seq, instant }: Ddl): string[] {
  return [
    `create table notes (
      seq ${seq},
      id text not null unique,
      account_id text not null,
      lead_id text not null references leads (id) on delete cascade,
      author_id text not null,
      author_name text not null,
      body text not null,
      outcome text,
      message_id text,
      pinned boolean not null default false,
      created_at ${instant} not null,
      edited_at ${instant},
      deleted_at ${instant}
    )`,
    'create index notes_by_lead on notes (lead_id, created_at, seq)',
    'create index contacts_by_lead on notes (lead_id, seq) where outcome is not null and deleted_at is null',
    `create table tasks (
      seq ${seq},
      id text not null unique,
      account_id text not null,
      lead_id text not null references leads (id) on delete cascade,
      title text not null,
      due_at ${instant} not null,
      remind_offset_min integer,
      snoozed_until ${instant},
      remind_at ${instant},
      ring_owed_at ${instant},
      done boolean not null default false,
      done_at ${instant},
      done_by text,
      assignee_id text not null,
      creator_id text not null,
      message_id text,
      created_at ${instant} not null,
      deleted_at ${instant}
    )`,
    'create index tasks_by_lead on tasks (lead_id, done, due_at, seq)',
  ]
}
