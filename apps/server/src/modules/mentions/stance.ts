import { NOT_A_NOUN } from './phrases'
import { textAfter, textBefore, words, type Span } from './spans'

/**
 * Why a day or time was said: to ask for it, to rule it out, to tell what happened, or for some other reason, as with
 * opening hours. An `incidental` one ("I'm leaving town on Wednesday") may fill a gap, but corrects nothing.
 */
export type Stance = 'wanted' | 'incidental' | 'refused' | 'past' | 'aside'

const ARRANGING =
  '(?:do|make|come|call|ring|phone|meet|talk|book|schedule|want|need|like|have|be|get|able|to|it|me|us|you|home|around|there|here|in|free|available|any|anything|openings?|slots?|availability)'

/** What a visitor has on elsewhere. A bare "appointment" may well be the one that the chat is about. */
const ENGAGEMENT =
  words`(?:meeting|surgery|class|work|plans|conflict|date|wedding|funeral|interview|flight|shift|exam|game|practice|school|pick-?up|
  (?:another|other|dentist|dental|doctors?|doctor's|dr|drs|gp|hospital|vet|medical) (?:appointment|appt))`.source
const BOOKING = '(?:appointment|appt|booking|reservation|visit|call)'

/** The cue nearest before the phrase decides, so "it broke, can you come Friday" is a request. */
const CUE = new RegExp(
  words`\b(?:
    (?<polite>(?:was|were) (?:hoping|wondering|thinking|looking)|why not|if not|not sure|(?:can't|couldn't|won't|don't) (?:you|we|mind|wait)|had better)
    |(?<refused>(?:cancel\w*|(?:can'?t|cannot|won'?t) (?:make|keep|attend)(?: it to)?) (?:\w+ ){0,2}${BOOKING}
      |(?:can'?t|cannot|can not|couldn't|won'?t|will not|don'?t|do not|unable|no longer|not|never|no(?= (?:open|slot|avail)))(?: ${ARRANGING})+
      |(?:can'?t|cannot|not)(?= (?:on |at |this |the )?$)|instead of|rather than|other than|except|(?:any ?\w+) but|cancel|forget|scratch|skip|nothing
      |(?:i'll be|i'?m|i am) (?:in|at) (?:an? )?${ENGAGEMENT}|busy|unavailable|away|out of town|on (?:vacation|holiday)|(?:fully |all )booked|booked up|at work|(?:i|we)(?:'m|'re| am| are)? work(?:ing)?
      |(?:i|we)(?: \w+ly| also)?(?: have|'ve got|ve got| got)(?: to (?:attend|go to))? (?:an? )?(?:[\w']+ ){0,2}?${ENGAGEMENT}
      |(?:mov|chang|push|switch|reschedul)\w+ (?:\w+ ){0,3}from(?= $))
    |(?<past>(?:was|were) (?:supposed|meant|due|going) to(?: ${ARRANGING})*|(?:had|missed) (?:an?|my|our|the) (?:\w+ )?${BOOKING}(?! in mind)
      |(?:said|told (?:me|us)|promised) (?:\w+ ){0,2}\w*(?:would|'d)(?: ${ARRANGING})*|(?:didn'?t|did not)(?: ${ARRANGING})+|since|started|began|happened|noticed|broke|stopped|died|failed|leaked|flooded|fell|hit|went|came|bought|purchased|ordered|placed|paid|
      received|arrived|sent|emailed|spoke|saw|found|left|was|were|did|had|born|(?:i|we|they|he|she|you|someone) (?:already |just |\w+ly )?(?!need|want|prefer|book|schedul|hop|reserv|confirm|ask|request|mov|chang|reschedul|agree)\w+ed)
    |(?<aside>open(?!\s(?:slot|spot|space|time|app))|opens|close[sd]?|hours|every|each(?= $)|usually|always|pay|(?:e-?mail|send) (?:me|us|it|you)(?= (?:(?!some|tech|guy|out)\w+ ){0,3}$)|expires?|ends|(?:sale|offer|deal|promo\w*) end|(?:it's|it is) (?:already|now|only)|
      (?:my|our|the|his|her|\w+'s) (?:wedding|party|flight|train|birthday|event|lease|closing|move|trip|sale|offer|surgery|hearing|court date|inspection|deadline|shift) (?:is|starts)|
      (?<!can |could |to )(?:leaves?|leaving|fly|flying|flies|lands|moving (?:in|out|house)|getting married|runs out|is due)(?= (?:\w+ ){0,3}$))
    |(?<wanted>can|could|would|will|shall|should|let's|please|want|wanted|need|needs|prefer|like|hoping|how about|what about|
      book|schedule|appointment|appt|come|call|ring|phone me|text me|reach|contact me|(?:pop|drop|stop|swing) (?:in|round|over|by)|visit|meet|free|available|best|ideally|any ?time|(?:i'm|im|i am|we're|be) (?:home|in|around|off)|make (?:it|that)|try|see you|actually|meant?|(?:change|move|switch|push|reschedule|set|put|do)|go with|rather|sorry|(?:have|got) (?:an? )?(?:\w+ )?open\w*)
    )\b`.source,
  'gi',
)

const REFUSED_AFTER = words`^\W?(?:\s?\w+ ){0,1}?\s?(?:(?:does|do|wo|would|is|are|ai|will|wo)(?:n'?t| not) (?:really |going to |gonna |be |a )*(?:work|suit|good|great|ok|okay|possible|available|open|free|ideal|convenient|an option|do)
  |(?:is |are |'s )(?:no good|bad|out|impossible|difficult|hard|full|(?:fully |all |already )booked|booked up|(?:already )?taken|unavailable|(?:a (?:bit|little) |way )?too \w+)
  |no longer works|no good|i(?: can'?t| cannot)(?: (?:do|make|come)\b| ?$)|(?:i'm|im|i am|we're|we are) (?:busy|away|working|at work|out|closed|full|not \w+))\b`
const PAST_AFTER = words`^,? ?(?:(?:it|i|we|the \w+|my \w+|our \w+) (?:started|began|noticed|broke|stopped|had|found|saw|came|went|got|called)|was)\b`
const A_BOOKING = words`^ (?:${BOOKING}|slot|spot|opening|time|one)\b`
const JUST_IN_CASE = words`^\W*(?:and )?(?:in case|if it (?:rains|snows)|if (?:that|something) (?:falls through|comes up|changes))\b`
const HABIT_AFTER = words`^ (?:every|each|most|daily|nightly)\b`
const WANTED_AFTER = words`^(?: ?\?| (?:instead|please|then|works|suits|would|will|(?:is|sounds|seems) (?:\w+ )?(?:better|best|good|fine|great|ok|okay|perfect))\b)`
/** "Not before 3" and "away until Monday" say from when they can. */
const FROM_THEN = words`\b(?:until|till?|before) (?:after |about |around |the )?$`
const CLAUSE_BREAK = /[!?;\n]|\.(?!\w)|,(?! ?$)|\b(?:but(?! $)|so|however)\b/gi

export interface Verdict {
  /** Null when the phrase stands nearly alone, as an answer does. */
  stance: Stance | null
  /** It was ruled out up to then, as in "I work until 5". */
  fromThen?: boolean
  /** How far into the text the verdict reached. The next phrase must not read those words as its own. */
  readUpTo: number
}

/** Judges one phrase, or a list of them, by its clause. `room` is the text between its neighbours. */
export function judge(text: string, phrase: Span, room: Span): Verdict {
  const sentence = textBefore(text.slice(room.start, phrase.start), phrase.start - room.start)
  const lastBreak = Array.from(sentence.matchAll(CLAUSE_BREAK)).at(-1)
  const before = lastBreak ? sentence.slice(lastBreak.index + lastBreak[0].length) : sentence
  const after = textAfter(text.slice(0, room.end), phrase.end)

  const refusal = REFUSED_AFTER.exec(after)
  const nearest = Array.from(before.matchAll(CUE)).at(-1)?.groups
  // Only a request reaches over a comma: "I need a table for 12, 1pm".
  const cue = /, ?$/.test(before) && !nearest?.wanted ? undefined : nearest
  // In "Tuesday, I can't do Monday" the refusal is about what follows it.
  const aboutNext =
    refusal &&
    room.end < text.length &&
    /^,|\bi\b/i.test(refusal[0]) &&
    /^\s*(?:it )?(?:on |at )?$/i.test(after.slice(refusal[0].length))
  if (refusal && !aboutNext) return { stance: 'refused', readUpTo: phrase.end + refusal[0].length }

  // A question mark alone does not make "Isn't it lovely today?" a request.
  const today = /^today$/i.test(text.slice(phrase.start, phrase.end))
  const stance = stanceOf(cue, before, today ? after.replace('?', '.') : after)
  // In "the 2pm class" and "John 3:16 tattoo" the figure only names something.
  const names =
    stance === null &&
    /\d ?(?:[ap]m)?$/i.test(text.slice(phrase.start, phrase.end)) &&
    /^ [a-z]{4}/i.test(after) &&
    !NOT_A_NOUN.test(after) &&
    !A_BOOKING.test(after)
  return { stance: names ? 'incidental' : stance, fromThen: Boolean(cue?.refused), readUpTo: phrase.end }
}

function stanceOf(cue: Record<string, string | undefined> | undefined, before: string, after: string): Stance | null {
  if (/^ (?:right )?now\b/i.test(after) && /\bit(?:'s| is) $/i.test(before)) return 'aside'
  if (!cue && PAST_AFTER.test(after)) return 'past'
  if (!cue && HABIT_AFTER.test(after)) return 'aside'
  if (!cue) return /(?:\S+ +){3}$/.test(before) && !WANTED_AFTER.test(after) ? 'incidental' : null
  if (cue.refused) return FROM_THEN.test(before) ? 'wanted' : 'refused'
  if (cue.past) return 'past'
  if (cue.wanted && JUST_IN_CASE.test(before)) return 'incidental'
  return cue.aside ? 'aside' : 'wanted'
}
