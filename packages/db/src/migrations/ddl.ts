import type { DialectName } from '../engine'

/** The words in which the two databases' table definitions differ. */
export interface Ddl {
  seq: string
  instant: string
  /** Ends a table whose primary key is its only way in. */
  clustered: string
  /** Statements for one database alone. */
  only(dialect: DialectName, ...statements: string[]): string[]
}

export type Migration = (ddl: Ddl) => string[]

export function ddlFor(target: DialectName): Ddl {
  const sqlite = target === 'sqlite'
  return {
    seq: sqlite ? 'integer primary key autoincrement' : 'bigint generated always as identity primary key',
    instant: sqlite ? 'text' : 'timestamptz(3)',
    clustered: sqlite ? 'without rowid' : '',
    only: (dialect, ...statements) => (dialect === target ? statements : []),
  }
}
