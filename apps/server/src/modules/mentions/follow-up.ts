import type { ChatMentions, PartOfDay } from '@leadcrm/contract/mentions'
import type { ClockTime, Expectation } from './clock-times'
import { inPartOfDay, PARTS } from './parts-of-day'
import { questionIn, type Question } from './question'
import {
  asksForHours,
  asksToConfirm,
  choiceIn,
  proposesAnother,
  replyIn,
  shiftIn,
  withdrawalIn,
  type Reply,
} from './replies'
import type { Span } from './spans'
import { dateText, instantOf, wallClockAt } from './wall-clock'
import { weekdayFrom, type When } from './whens'

/** A day and time as far as they are known. */
export type Slot = Pick<When, 'day' | 'form' | 'time' | 'part'>

export interface Turn {
  id: string
  text: string
  instant: number
  whens: When[]
}

/** Lays newer words over a slot: what they leave out stays. */
function amend(slot: Slot, { day, form, time, part }: Slot): Slot {
  const next = { ...slot }
  // "This week" takes nothing from a day already named.
  if (day !== undefined && !(form === 'stretch' && slot.day !== undefined && slot.day >= day && slot.day < day + 7)) {
    next.day = form === 'weekday' && slot.form === 'stretch' ? weekdayFrom(day, slot.day ?? day) : day
    next.form = form
  }
  if (time) return { ...next, time: inPartOfDay(time, slot.time ? undefined : slot.part), part: undefined }
  if (!part) return next
  const kept = slot.time && inPartOfDay(slot.time, part)
  return { ...next, part, time: kept && isWithin(kept, part) ? kept : undefined }
}

function isWithin({ minutes }: ClockTime, part: PartOfDay): boolean {
  return minutes >= PARTS[part].from && minutes < PARTS[part].until
}

function isSameTime(said: ClockTime, other: ClockTime | undefined): boolean {
  return other !== undefined && (said.minutes - other.minutes) % (said.loose ? 720 : 1440) === 0
}

/** Whether everything that the words name is true of the slot. */
function describes(said: Slot, slot: Slot): boolean {
  if (
    said.day !== undefined &&
    (said.form === 'weekday' ? (said.day - (slot.day ?? NaN)) % 7 : said.day - (slot.day ?? NaN)) !== 0
  )
    return false
  if (said.time) return isSameTime(said.time, slot.time)
  return !said.part || (slot.time ? isWithin(slot.time, said.part) : slot.part === said.part)
}

function clashes(a: Slot, b: Slot): boolean {
  return (a.day !== undefined && b.day !== undefined) || Boolean((a.time ?? a.part) && (b.time ?? b.part))
}

/** In passing, a day or an hour alone ("I dropped it at 10") arranges nothing. It takes both, or a request to add to. */
function arranges(whens: When[], known: Slot): boolean {
  const said = whens.filter(({ stance }: When) => stance === 'wanted' || stance === 'incidental')
  const dated = [known, ...said].some(({ day }: Slot) => day !== undefined)
  return said.some(({ stance, time, part }: When) => stance === 'wanted' || (dated && (time ?? part)))
}

const MOST_CHOICES = 8

/** What one message asks for, first choice first. Choices share what only one of them says: "Monday or Tuesday at 3". */
export function choicesIn(whens: When[], known: Slot = {}): Slot[] {
  if (!arranges(whens, known)) return []
  const choices: Slot[] = []
  for (const said of whens) {
    const when = said.deadline ? { ...said, time: undefined } : said
    if (when.day === undefined && !when.time && !when.part) continue
    const fillsAGap = when.fallback ? choices.length > 0 : !clashes(when, known) && !clashes(when, choices[0] ?? {})
    if (when.stance !== 'wanted' && !(when.stance === 'incidental' && fillsAGap)) continue
    if (when.fallback || choices.length === 0) {
      if (choices.length < MOST_CHOICES) choices.push(amend({}, when))
    } else choices.splice(0, choices.length, ...choices.map((choice: Slot) => amend(choice, when)))
  }
  const dated = choices.find((choice: Slot) => choice.day !== undefined)
  const timed = choices.find((choice: Slot) => choice.time ?? choice.part)
  return choices.map((choice: Slot) => ({
    ...(choice.day === undefined ? dated : choice),
    time: choice.time ?? (choice.part ? undefined : timed?.time),
    part: choice.part ?? (choice.time ? undefined : timed?.part),
  }))
}

/** The instant that a slot with a time or a part of the day stands for. With no day, it is the next such time. */
export function slotInstant({ day, time, part }: Slot, said: number, timezone: string): number {
  const now = wallClockAt(said, timezone)
  let minutes = time?.minutes ?? PARTS[part ?? 'morning'].usual
  // "This afternoon", said at ten past three, is half past.
  const nextHalfHour = (Math.floor(now.minutes / 30) + 1) * 30
  if (
    !time &&
    (day ?? now.day) === now.day &&
    nextHalfHour < (part ? PARTS[part].until : day === undefined ? 0 : 1440)
  ) {
    minutes = Math.max(minutes, nextHalfHour)
  }
  return instantOf({ day: day ?? now.day + (minutes < now.minutes ? 1 : 0), minutes }, timezone)
}

/** An operator seldom names a time in passing, and an offer counts only once the visitor takes it. */
function asOffered(when: When): When {
  return when.stance === 'incidental' ? { ...when, stance: 'wanted' } : when
}

/** Follows a chat turn by turn, keeping what the visitor has asked for or agreed to. Fields are replaced, never changed, so a shallow copy can read on. */
export class Arrangement {
  question: Question | null = null
  private slot: Slot = {}
  /** The visitor's message that last settled the slot. Null once they take it back. */
  private settledBy: (Pick<Turn, 'id' | 'instant'> & { words: Span | null }) | null = null
  private offers: Slot[] = []
  private operatorSpokeLast = false
  private undecided = false
  private askedForHours = false

  get expectation(): Expectation {
    if (this.question === 'time' || (this.operatorSpokeLast && this.offers.some(({ time }: Slot) => time)))
      return 'asked'
    if (this.offers.length > 0 || this.question === 'day') return 'likely'
    return this.settledBy && this.question === null ? 'likely' : 'none'
  }

  hearOperator({ text, whens }: Turn): void {
    const question = questionIn(text)
    const informs =
      (this.askedForHours && question === null) || (this.settledBy && this.slot.time && !proposesAnother(text))
    const offers = informs ? [] : choicesIn(whens.map(asOffered))
    if (offers.length > 0) {
      // "We can come on Thursday." "Would 3pm suit?" is one offer.
      const earlier = this.operatorSpokeLast ? (this.offers[0] ?? {}) : {}
      this.offers = offers.map((offer: Slot) => amend(earlier, offer))
    } else if (question === 'time' || question === 'day' || asksToConfirm(text)) {
      this.offers = this.offers.filter(() => this.operatorSpokeLast || question === 'other')
    } else if (question !== null || !(this.operatorSpokeLast || this.undecided)) this.offers = []
    if (question !== null || !this.operatorSpokeLast) this.question = question
    this.operatorSpokeLast = true
  }

  hearVisitor(turn: Turn): void {
    this.operatorSpokeLast = false
    this.askedForHours = asksForHours(turn.text)
    if (turn.whens.length === 0 && this.offers.length === 0 && !this.settledBy) return
    const reply = replyIn(turn.text)
    this.undecided = reply === 'undecided'
    const refusals = turn.whens.filter(({ stance }: When) => stance === 'refused')
    for (const refusal of refusals) this.ruleOut(refusal)

    const [wish] = choicesIn(turn.whens, this.settledBy && this.offers.length === 0 ? this.slot : {})
    const choice = this.offers.length > 1 && reply !== 'no' ? choiceIn(turn.text) : null
    const accepted =
      choice !== null || (reply === 'yes' && refusals.length === 0) ? this.offers.at(choice ?? 0) : undefined
    const shifted = this.shifted(shiftIn(turn.text))
    // "It's on Thursday at 3, and I need to reschedule" names only the old time.
    const withdrawn = this.offers.length === 0 && withdrawalIn(turn.text) >= (turn.whens.at(-1)?.end ?? 0)
    if (wish) this.settle(this.inAnswerToOffers(wish, reply), turn)
    else if (shifted) this.settle(shifted, turn)
    else if (accepted) this.settle(accepted, turn)
    else if (reply === 'cancel') [this.slot, this.settledBy] = [{}, null]
    else if (reply === 'no') this.offers = []
    if (withdrawn && !shifted) this.settledBy = null
  }

  /** The time on offer, or else the settled one, moved within its day. */
  private shifted(by: number | null): Slot | null {
    const from = this.offers[0] ?? this.slot
    if (by === null || !from.time) return null
    const minutes = from.time.minutes + by
    return minutes >= 0 && minutes < 1440 ? { ...from, time: { minutes, loose: false } } : null
  }

  private ruleOut(refusal: Slot): void {
    const wholeDay = !refusal.time && !refusal.part
    // Turning down the hour of an offer leaves its day on the table.
    this.offers = this.offers.flatMap((offer: Slot) => {
      if (!describes(refusal, offer)) return [offer]
      return wholeDay || offer.day === undefined ? [] : [{ day: offer.day, form: offer.form }]
    })
    if (!describes(refusal, this.slot)) return
    // What was not refused waits for a replacement: "not Monday" … "Tuesday" keeps the hour.
    if (wholeDay) this.slot = { ...this.slot, day: 0, form: 'stretch' }
    else if (refusal.day === undefined) this.slot = { day: this.slot.day, form: this.slot.form }
    this.settledBy = null
  }

  /** A visitor's "4pm" after "Thursday at 3 or 4?" leans on the offer for the rest. */
  private inAnswerToOffers(wish: Slot, reply: Reply): Slot {
    const picked = this.offers.find((offer: Slot) => describes(wish, offer))
    if (picked && (reply !== 'no' || wish.time)) return picked
    const [offer] = this.offers
    if (!offer || (reply !== 'yes' && describes(wish, this.slot))) return wish
    const takesItsTime = reply === 'yes' || (reply === null && !this.slot.time && !this.slot.part)
    return amend(takesItsTime ? offer : { day: offer.day, form: offer.form }, wish)
  }

  private settle(slot: Slot, { id, instant, whens }: Turn): void {
    const next = amend(this.slot, slot)
    // Saying it again ("see you Monday") leaves the message that settled it.
    const unchanged =
      next.day === this.slot.day &&
      next.time?.minutes === this.slot.time?.minutes &&
      (next.time || next.part === this.slot.part)
    const named = whens.findLast((when: When) => when.stance !== 'refused' && describes(when, next))
    if (!unchanged || !this.settledBy)
      this.settledBy = { id, instant, words: named ? { start: named.start, end: named.end } : null }
    this.slot = next
    // It has had its answer, so a later "make it 4" is about the time.
    if (this.question === 'other') this.question = null
    this.offers = []
  }

  outcome(timezone: string): Omit<ChatMentions, 'items'> {
    const { slot, settledBy } = this
    const none = { follow_up: null, follow_up_day: null, follow_up_words: null }
    if (!settledBy || slot.form === 'stretch') return none
    const message_id = settledBy.id
    const named = { ...none, follow_up_words: settledBy.words }
    if (!slot.time && !slot.part) {
      return slot.day === undefined ? none : { ...named, follow_up_day: { date: dateText(slot.day), message_id } }
    }
    // "Mornings are best" is a habit until a day is named.
    if (!slot.time && slot.day === undefined) return none
    const at = new Date(slotInstant(slot, settledBy.instant, timezone)).toISOString()
    return { ...named, follow_up: slot.time ? { at, message_id } : { at, message_id, part_of_day: slot.part } }
  }
}
