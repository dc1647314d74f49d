import { z } from 'zod'

export const contactOutcome = z.enum(['reached', 'voicemail', 'no_answer', 'texted', 'emailed'])
export type ContactOutcome = z.infer<typeof contactOutcome>

export const OUTCOME_LABELS: Record<ContactOutcome, string> = {
  reached: 'Reached',
  voicemail: 'Voicemail',
  no_answer: 'No answer',
  texted: 'Texted',
  emailed: 'Emailed',
}
