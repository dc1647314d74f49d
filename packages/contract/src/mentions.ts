import { z } from 'zod'
import { storedInstant, timeZoneField } from './fields'
import { LIMITS } from './limits'
import { sender } from './transcript'

const partOfDay = z.enum(['morning', 'afternoon', 'evening'])
export type PartOfDay = z.infer<typeof partOfDay>

/** Offsets are in UTF-16 units of the message's text. */
const place = { message_id: z.string(), sender, start: z.number(), end: z.number() }

const mention = z.discriminatedUnion('kind', [
  /** `value` is for dialling, and `formatted` for reading and saving. */
  z.object({ ...place, kind: z.literal('phone'), value: z.string(), formatted: z.string() }),
  z.object({ ...place, kind: z.enum(['email', 'link']), value: z.string() }),
  z.object({ ...place, kind: z.literal('when'), date: z.string().nullable(), time: z.string().nullable() }),
])
export type Mention = z.infer<typeof mention>

export const chatMentions = z.object({
  items: z.array(mention),
  /** The last day and time that the visitor asked for or agreed to, even if past. */
  follow_up: z
    .object({
      at: storedInstant,
      message_id: z.string(),
      /** Set when they named no hour ("Monday morning"), so that `at` is only a suggestion. */
      part_of_day: partOfDay.optional(),
    })
    .nullable(),
  /** In place of `follow_up` when they named a day and no time at all. */
  follow_up_day: z.object({ date: z.string(), message_id: z.string() }).nullable(),
  /** Where the follow-up is named in its message. Null if that was only a yes. */
  follow_up_words: z.object({ start: z.number(), end: z.number() }).nullable(),
})
export type ChatMentions = z.infer<typeof chatMentions>

export const whenQuery = z.object({
  text: z
    .string()
    .max(2 * LIMITS.taskTitleLength, 'That text is too long for a task title')
    .default(''),
  /** By default, the account's. */
  timezone: timeZoneField.optional(),
})

export const typedWhen = z.object({
  at: storedInstant.nullable(),
  start: z.number().nullable(),
  end: z.number().nullable(),
})
export type TypedWhen = z.infer<typeof typedWhen>
