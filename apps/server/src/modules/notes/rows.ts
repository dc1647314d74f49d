import type { Note } from '@leadcrm/contract/notes'
import type { AccountScope, AccountTables } from '@leadcrm/db'
import type { Selectable } from 'kysely'
import { createPause } from '../../core/pause'
import { findAddresses } from '../mentions/addresses'
import { findPhones } from '../mentions/phones'
import { localeOf } from '../mentions/service'

export type NoteRow = Selectable<AccountTables['notes']>

export function toNote(row: NoteRow): Note {
  return { ...row, links: JSON.parse(row.links) }
}

/** Deleted ones too. */
export function findNote({ db }: AccountScope, id: string): Promise<NoteRow | undefined> {
  return db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst()
}

/** Found by the code that reads chats, once, when the text is saved. Digits inside a link are no phone. */
export async function linksIn(scope: AccountScope, body: string): Promise<string> {
  const addresses = await findAddresses(body, createPause())
  const phones = findPhones(body, (await localeOf(scope)).country, null).filter((phone) =>
    addresses.every(({ start, end }) => phone.end <= start || phone.start >= end),
  )
  const links: Note['links'] = [...addresses, ...phones].sort((a, b) => a.start - b.start)
  return JSON.stringify(links)
}
