import { REPORT_PERIODS, type ReportPeriod } from '@leadcrm/contract/reports'
import { create } from 'zustand'
import { onUserStorageErased } from '@/platform/user-storage'

export const USUAL_PERIOD: ReportPeriod = '30'

/** Outlives the screen, as the choice of website does. */
export const usePeriod = create<{ days: ReportPeriod }>(() => ({ days: USUAL_PERIOD }))

/** Anything that is no period is ignored. */
export function choosePeriod(asked: unknown): void {
  const days = REPORT_PERIODS.find((period) => period === asked)
  if (days) usePeriod.setState({ days })
}

onUserStorageErased(() => choosePeriod(USUAL_PERIOD))
