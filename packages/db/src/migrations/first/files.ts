import type { Ddl } from '../ddl'

export function fileTables({ seq, instant }: Ddl): string[] {
  return [
    `create table attachments (
      seq ${seq},
      id text not null unique,
      account_id text not null,
      lead_id text not null references leads (id) on delete cascade,
      file_key text not null,
      file_name text not null,
      mime text not null,
      size_bytes integer not null,
      has_thumbnail boolean not null,
      uploaded_by text not null,
      uploader_name text not null,
      created_at ${instant} not null
    )`,
    'create index attachments_by_lead on attachments (lead_id, created_at, seq)',
    `create table loose_files (
      file_key text primary key,
      account_id text not null,
      erase_at ${instant} not null
    )`,
  ]
}
