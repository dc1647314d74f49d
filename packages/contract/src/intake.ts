import { z } from 'zod'
import { idField, instantField, literalText, optionalText } from './fields'
import { LIMITS } from './limits'
import { sender } from './transcript'

export const UNNAMED_VISITOR = 'Website visitor'

/** Chat services send ids and phones as numbers too. */
const numberAsText = z.number().transform(String)

/** Whatever the visitor typed is kept: a lead is never refused for a bad phone or email. */
function contactField(label: string) {
  return z
    .union([z.string(), numberAsText], `${label} must be text`)
    .nullish()
    .pipe(optionalText(label, LIMITS.detailsLength))
}

/** Reading a long number rounds it, and neighbours would pass for repeats. Such a message counts as having no id. */
const numericId = z.number().transform((id: number) => (Math.abs(id) <= Number.MAX_SAFE_INTEGER ? String(id) : null))

const incomingMessage = z.object({
  id: z.union([z.string(), numericId], 'Message id must be text').nullish().pipe(optionalText('Message id', 200)),
  sender,
  sender_name: optionalText('Sender name', LIMITS.nameLength),
  text: literalText('Message', LIMITS.messageLength),
  sent_at: instantField,
})
export type IncomingMessage = z.infer<typeof incomingMessage>

export const intakePatch = z.object({
  name: contactField('Name'),
  email: contactField('Email'),
  phone: contactField('Phone'),
  company: contactField('Company'),
  details: optionalText('Details', LIMITS.detailsLength),
  // The count is checked first, so that an overlong list is refused without reading it.
  messages: z
    .preprocess((messages: unknown, context) => {
      if (Array.isArray(messages) && messages.length > LIMITS.messagesPerRequest) {
        context.addIssue(`Send at most ${LIMITS.messagesPerRequest.toLocaleString('en-US')} messages in one request`)
      }
      return messages
    }, z.array(incomingMessage))
    .nullish(),
})
export type IntakePatch = z.infer<typeof intakePatch>

export const intakeLead = intakePatch.extend({
  id: idField.nullish(),
  website_id: z.guid('Website is required').toLowerCase(),
  page_url: optionalText('Page address', LIMITS.detailsLength),
  created_at: instantField.nullish(),
})
export type IntakeLead = z.infer<typeof intakeLead>
