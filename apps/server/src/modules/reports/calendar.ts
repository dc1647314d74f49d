import { tzOffset } from '@date-fns/tz'
import type { AccountScope } from '@leadcrm/db'
import { DAY, MINUTE } from '../../core/time'
import { getAccount } from '../accounts/accounts'

export async function zoneOf(scope: AccountScope): Promise<string> {
  return (await getAccount(scope)).timezone ?? 'UTC'
}

/** What a clock in the zone shows at an instant, counted as if that clock were UTC. */
export function onWallClock(instant: string, zone: string): number {
  const date = new Date(instant)
  return date.getTime() + tzOffset(zone, date) * MINUTE
}

/** The zone's calendar day, as a number of days since 1 January 1970. */
export function dayOf(instant: string, zone: string): number {
  return Math.floor(onWallClock(instant, zone) / DAY)
}
