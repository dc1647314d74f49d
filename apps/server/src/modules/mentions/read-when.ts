import type { TypedWhen } from '@leadcrm/contract/mentions'
import { createPause } from '../../core/pause'
import { choicesIn, slotInstant } from './follow-up'
import { plainPunctuation } from './phrases'
import { findWhens, type Locale, type When } from './whens'

const LEAD_IN = /(?:\b(?:on|at|by|for|due|around|about|between|from|before|after|the) |@ ?){1,3}$/i

/**
 * Reads a task title such as "Call Dana tomorrow at 3". The offsets cover the phrase with its "on" or "at", so that
 * cutting it leaves a title. A day with no time is 9:00, or the next half hour if that has gone.
 */
export async function readWhen(title: string, now: Date, locale: Locale): Promise<TypedWhen> {
  const text = plainPunctuation(title)
  const instant = now.getTime()
  // A title is an order, so "Cancel the order Friday" and "Open the gate at 8" name its time all the same.
  const setting = { ...locale, instant, question: null, expectation: 'likely', stance: 'wanted' } as const
  const whens = await findWhens(text, setting, createPause())
  const [slot] = choicesIn(whens)
  const phrase = whens.findLast((when: When) => when.stance === 'wanted' && !when.fallback)
  if (!slot || !phrase) return { at: null, start: null, end: null }

  const start = phrase.start - (LEAD_IN.exec(text.slice(0, phrase.start))?.[0].length ?? 0)
  return { at: new Date(slotInstant(slot, instant, locale.timezone)).toISOString(), start, end: phrase.end }
}
