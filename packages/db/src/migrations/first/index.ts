import type { Ddl } from '../ddl'
import { accountTables } from './accounts'
import { deliveryTables } from './delivery'
import { fileTables } from './files'
import { followUpTables } from './follow-up'
import { leadTables } from './leads'
import { loginTables } from './logins'
import { reportTables } from './reports'
import { reminderTables } from './reminders'
import { wordIndexTables } from './word-index'

export function firstRelease(ddl: Ddl): string[] {
  return [
    loginTables,
    accountTables,
    leadTables,
    reportTables,
    fileTables,
    followUpTables,
    wordIndexTables,
    deliveryTables,
    reminderTables,
  ].flatMap((tables) => tables(ddl))
}
