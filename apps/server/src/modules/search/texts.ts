import type { AccountScope, TextKind } from '@leadcrm/db'

export interface StoredText {
  seq: number
  id: string
  lead_id: string
  lead_name: string
  text: string
  at: string
  /** On the server's clock, so it rises with `seq`. */
  arrived_at: string
}

/** Those of the rows that still exist, highest `seq` first. */
export async function loadTexts(
  scope: AccountScope,
  kind: TextKind,
  seqs: number[],
  websiteId?: string,
): Promise<StoredText[]> {
  if (seqs.length === 0) return []
  const rows =
    kind === 'message'
      ? scope.db
          .selectFrom('messages')
          .select(['seq', 'id', 'lead_id', 'text', 'sent_at as at', 'received_at as arrived_at'])
          .where('seq', 'in', seqs)
      : scope.db
          .selectFrom('notes')
          .select(['seq', 'id', 'lead_id', 'body as text', 'created_at as at', 'created_at as arrived_at'])
          .where('seq', 'in', seqs)
          .where('deleted_at', 'is', null)
  return (
    scope.db
      .selectFrom(rows.as('texts'))
      .innerJoin('leads', 'leads.id', 'texts.lead_id')
      .selectAll('texts')
      .select('leads.name as lead_name')
      // As an expression, so that SQLite starts from the few rows and not from all of the website's leads.
      .$if(websiteId !== undefined, (query) =>
        query.where((eb) => eb(eb('leads.website_id', '||', ''), '=', websiteId ?? '')),
      )
      .orderBy('texts.seq', 'desc')
      .execute()
  )
}

export async function accountSeqOf(scope: AccountScope): Promise<number> {
  return (await scope.db.selectFrom('accounts').select('seq').executeTakeFirstOrThrow()).seq
}
