import { inMinutes, type QuickTime, tomorrowMorning } from '@/features/tasks/quick-times'

/** A snooze never brings a reminder forward: one that is still a way off is put back from its own time. */
export function snoozeTimes(remindAt: string | null, now: number): QuickTime[] {
  const farOff = remindAt !== null && remindAt >= inMinutes(now, 15)
  const [from, later] = farOff ? [Date.parse(remindAt), ' later'] : [now, '']
  const morning = { label: 'Tomorrow morning', at: tomorrowMorning(now) }
  return [
    { label: `15 minutes${later}`, at: inMinutes(from, 15) },
    { label: `1 hour${later}`, at: inMinutes(from, 60) },
    ...(Date.parse(morning.at) > from ? [morning] : []),
  ]
}
