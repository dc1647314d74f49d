import type { Kysely } from 'kysely'
import { accountFilter } from './account-filter'
import { builderOn } from './builder'
import type { Connection } from './engine'
import type { AllTables, ScopedTables, SharedTables } from './tables'

/** One account's view of the database: what request handlers get. */
export class AccountScope {
  #db: Kysely<ScopedTables> | undefined

  constructor(
    readonly connection: Connection,
    readonly accountId: string,
  ) {}

  get db(): Kysely<ScopedTables> {
    return (this.#db ??= builderOn(this.connection, [accountFilter(this.accountId, this.connection.dialect)]))
  }

  /** For a prepared read that may take long, so that it holds up no other request. */
  get aside(): AccountScope {
    return new AccountScope(this.connection.aside ?? this.connection, this.accountId)
  }

  /** Logins and sessions, which belong to no account. */
  get shared(): Kysely<SharedTables> {
    return builderOn(this.connection)
  }
}

/** The whole database: only for finding out who is calling, for commands and for background work. */
export class SystemScope {
  #db: Kysely<AllTables> | undefined

  constructor(readonly connection: Connection) {}

  get db(): Kysely<AllTables> {
    return (this.#db ??= builderOn(this.connection))
  }

  get shared(): Kysely<SharedTables> {
    return builderOn(this.connection)
  }
}
