import type { AccountScope } from './scopes'

export type TextKind = 'message' | 'note'

export interface IndexedText {
  kind: TextKind
  seq: number
  /** Letters and digits only. Empty when the row is gone. */
  words: string[]
}

/**
 * Both databases gather every row for a word prefix before they apply any limit. So each word is stored under the
 * name of a shelf, which holds one account's rows from one run of this many, and a lookup reads one shelf.
 */
export const SHELF_SIZE = 2 ** 15

export function textOfKey(key: number): { kind: TextKind; seq: number } {
  return { kind: key % 2 === 0 ? 'message' : 'note', seq: Math.floor(key / 2) }
}

function wordKey(kind: TextKind, seq: number): number {
  return seq * 2 + (kind === 'note' ? 1 : 0)
}

function shelfName(accountSeq: number, kind: TextKind, seq: number): string {
  return `${accountSeq}${kind[0]}${Math.floor(seq / SHELF_SIZE)}x`
}

// One statement for a whole batch: FTS5 writes a new segment at the end of each.
const STATEMENTS = {
  sqlite: {
    remove: 'delete from text_words where rowid in (select value ->> 0 from json_each(?))',
    add: `insert into text_words (rowid, words)
      select value ->> 0, value ->> 1 from json_each(?) where value ->> 1 <> ''`,
    find: `select rowid / 2 as seq from text_words where text_words match ? and rowid < ?
      order by rowid desc limit ?`,
    query: (words: string[], prefix: boolean) => words.map((word) => `"${word}"`).join(' ') + (prefix ? '*' : ''),
  },
  postgres: {
    remove:
      'delete from text_words where key = any (array(select (value ->> 0)::bigint from jsonb_array_elements($1)))',
    add: `insert into text_words
      select (value ->> 0)::bigint, array_to_tsvector(string_to_array(value ->> 1, ' '))
      from jsonb_array_elements($1) where value ->> 1 <> ''`,
    // Materialized, or the planner may walk the keys and test each row instead of asking the word index.
    find: `with found as materialized (select key from text_words where words @@ $1::tsquery)
      select key / 2 as seq from found where key < $2 order by key desc limit $3`,
    query: (words: string[], prefix: boolean) => words.map((word) => `'${word}'`).join(' & ') + (prefix ? ':*' : ''),
  },
}

/** Replaces what the index holds for these rows. */
export async function indexWords(
  { connection }: AccountScope,
  accountSeq: number,
  texts: IndexedText[],
): Promise<void> {
  const rows = texts.map(({ kind, seq, words }) => {
    const shelf = shelfName(accountSeq, kind, seq)
    return [wordKey(kind, seq), words.length > 0 ? shelf + words.join(` ${shelf}`) : '']
  })
  const { remove, add } = STATEMENTS[connection.dialect]
  await connection.run(remove, [JSON.stringify(rows.map(([key]) => [key]))])
  await connection.run(add, [JSON.stringify(rows)])
}

export interface WordLookup {
  accountSeq: number
  kind: TextKind
  words: string[]
  /** Whether the last word may be the start of a longer one. */
  prefix: boolean
  /** The highest `seq` wanted. Only its shelf is read. */
  upTo: number
  limit: number
}

/** The `seq` of rows that hold all the words, highest first. */
export async function findByWords({ connection }: AccountScope, lookup: WordLookup): Promise<number[]> {
  const { accountSeq, kind, words, prefix, upTo, limit } = lookup
  const { find, query } = STATEMENTS[connection.dialect]
  const shelved = words.map((word) => shelfName(accountSeq, kind, upTo) + word)
  const { rows } = await connection.run<{ seq: number }>(find, [query(shelved, prefix), wordKey(kind, upTo) + 1, limit])
  return rows.map((row) => row.seq)
}

/** The highest `seq` of any account's rows: where a search starts. */
export async function newestText({ connection }: AccountScope, kind: TextKind): Promise<number> {
  const { rows } = await connection.run<{ seq: number | null }>(`select max(seq) as seq from ${kind}s`, [])
  return rows[0]?.seq ?? 0
}
