import type { Ddl } from '../ddl'

/** When a row's words may have changed. The key is that of `wordKey`. */
const WATCHED = [
  { table: 'messages', key: 'seq * 2', events: ['insert', 'delete'] },
  { table: 'notes', key: 'seq * 2 + 1', events: ['insert', 'delete', 'update of body, deleted_at'] },
]

/** Triggers only queue a changed row. Its words are indexed later, so that a write pays for one small insert. */
export function wordIndexTables({ clustered, only }: Ddl): string[] {
  const triggers = WATCHED.flatMap(({ table, key, events }) =>
    events.flatMap((event) => {
      const name = `${table}_words_${event.split(' ')[0]}`
      const row = event === 'delete' ? 'old' : 'new'
      const enqueue = `insert into unindexed_texts values (${row}.account_id, ${row}.${key}) on conflict do nothing;`
      const trigger = `create trigger ${name} after ${event} on ${table} for each row`
      return [
        ...only('sqlite', `${trigger} begin ${enqueue} end`),
        ...only(
          'postgres',
          `create function ${name}() returns trigger language plpgsql as $$ begin ${enqueue} return null; end $$`,
          `${trigger} execute function ${name}()`,
        ),
      ]
    }),
  )
  return [
    `create table unindexed_texts (
      account_id text not null,
      key bigint not null,
      primary key (account_id, key)
    ) ${clustered}`,
    ...only(
      'sqlite',
      `create virtual table text_words
        using fts5 (words, tokenize = 'ascii', detail = none, content = '', contentless_delete = 1)`,
    ),
    ...only(
      'postgres',
      'create table text_words (key bigint primary key, words tsvector not null)',
      // A pending list would be read in full by each of a search's many small lookups.
      'create index text_words_by_word on text_words using gin (words) with (fastupdate = off)',
    ),
    ...triggers,
  ]
}
