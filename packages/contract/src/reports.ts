import { z } from 'zod'
import { idField } from './fields'

export const REPORT_PERIODS = ['7', '30', '90'] as const
export type ReportPeriod = (typeof REPORT_PERIODS)[number]

const MOST_WEBSITES = 200

export const reportQuery = z.object({
  website_ids: z
    .string()
    .meta({ description: 'Ids with commas between them. Without it, every website counts.' })
    .transform((list: string) => [...new Set(list.split(','))])
    .pipe(z.array(idField).max(MOST_WEBSITES, `Choose at most ${MOST_WEBSITES} websites`))
    .optional(),
  days: z.enum(REPORT_PERIODS, 'Use 7, 30 or 90 days').default('30').transform(Number),
})
export type ReportQuery = z.infer<typeof reportQuery>

export const report = z.object({
  new_leads: z.number(),
  chat_leads: z.number(),
  manual_leads: z.number(),
  qualified: z.number(),
  closed: z.number(),
  /** Closed over new leads, as a percentage to one decimal. Null with no new leads. */
  conversion: z.number().nullable(),
  per_day: z.array(z.object({ date: z.string(), count: z.number() })),
  by_status: z.object({
    new: z.number(),
    prospecting: z.number(),
    qualified: z.number(),
    closed: z.number(),
    lost: z.number(),
  }),
  /** The zone whose calendar days these are. */
  timezone: z.string(),
})
export type Report = z.infer<typeof report>
