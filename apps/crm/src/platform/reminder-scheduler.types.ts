import type { Ring } from '@leadcrm/contract/reminders'

/** A reminder's notification, as it is to be shown. */
export interface ReminderNotice extends Ring {
  lead_id: string
  title: string
  body: string
}

/** A reminder's notification on this phone, waiting or shown. */
export interface DeviceNotice {
  id: string
  task_id: string
  /** Android tells us nothing but the task of a push that it showed by itself. */
  remind_at: string | null
  title: string
  body: string
}

/** The system's notifications, as far as reminders need them. Each task has at most one waiting. */
export interface Scheduler {
  allowed: () => Promise<boolean>
  pending: () => Promise<DeviceNotice[]>
  shown: () => Promise<DeviceNotice[]>
  schedule: (notice: ReminderNotice) => Promise<void>
  show: (notice: ReminderNotice) => Promise<void>
  cancel: (id: string) => Promise<void>
  dismiss: (id: string) => Promise<void>
}
