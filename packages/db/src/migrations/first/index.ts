import type { Ddl } from '../ddl'
import { accountTables } from './accounts'
import { deliveryTables } from './delivery'
import { followUpTables } from './follow-up'
import { leadTables } from './leads'
import { loginTables } from './logins'

export function firstRelease(ddl: Ddl): string[] {
  return [loginTables, accountTables, leadTables, followUpTables, deliveryTables].flatMap((tables) => tables(ddl))
}
