import type { Ddl } from '../ddl'
import { accountTables } from './accounts'
import { deliveryTables } from './delivery'
import { followUpTables } from './follow-up'
import { leadTables } from './leads'
import { loginTables } from './logins'
import { wordIndexTables } from './word-index'

export function firstRelease(ddl: Ddl): string[] {
  return [loginTables, accountTables, leadTables, followUpTables, wordIndexTables, deliveryTables].flatMap((tables) =>
    tables(ddl),
  )
}
