import { smallNumber, SMALL_NUMBER } from './phrases'
import { words } from './spans'

export type Reply = 'yes' | 'no' | 'cancel' | 'undecided' | null

const OPENING = '^\\W*(?:(?:oh|ah|um+|hmm+|well|actually|sorry|thanks|thank you|i think|i guess)\\W+){0,3}'

const CANCEL = words`\b(?:(?<!(?:can i|could i|if i|need to|don't|not) )cancel (?:that|it|(?:the|my) (?:appointment|visit|booking|call))|
  (?:no need|don't need you) to (?:call|come)|(?:don't|do not) (?:call|come)(?: me)?(?: after all)?\W*$|no longer (?:need|interested)|
  (?:scrap|scratch|forget(?: about)?) (?:that|it)(?=\s*(?:$|[,.!]|then|i\b))|^\W*(?:\w+,? )?(?:never ?mind|nvm)(?: then)?(?:,? thanks?(?: you| anyways?)?)?\W*$|
  (?:i'll|i will) (?:just )?(?:call|ring|phone) (?:you )?(?:back )?(?:when|once) i know|(?:found|went with|hired) (?:someone|somebody) else)`
const NO = words`${OPENING}(?:no(?! (?:problem|prob|worries))|(?:ya|yeah?),? (?:no(?! (?:problem|prob|worries))|nah)|nope|nah|negative|not really|unfortunately|afraid not)\b|
  \b(?:(?:doesn'?t|does not|won'?t|will not|wouldn't|would not|(?:isn'?t|not) (?:going to|gonna)) (?:really )?(?:work|suit|do)|(?:can'?t|cannot) (?:do|make)|
  too (?:early|late|soon|far)|no good|not (?:good|great|ok|okay|possible|available|free|ideal)|rather not|(?:i'm|i am|i'll be) (?:busy|away|at work|working)|
  (?:anything|something|need it|need someone) (?:earlier|later|sooner)|(?:another|different|other) (?:time|day|date))\b`
const UNDECIDED = words`\b(?:let me (?:check|see|think|ask|look)|(?:i'll|i will|have to|need to) (?:check|think|ask|get back|let you know)|not sure|maybe|one (?:sec|second|moment))\b`
const YES = words`${OPENING}(?:y|ya|yah|ye|yes+|yea|yeah|yep|yup|sure|ok|okay|k|alright|all right|fine|great|good(?! (?:to know|morning|afternoon|evening|question))|perfect|
  excellent|awesome|wonderful|cool|absolutely|definitely|certainly|of course|correct|exactly|confirmed|deal|agreed|so(?=\W*$)|please do|do it|go on|go for it|spot on|lovely|brilliant|grand|kk|okey|yess?ir|no (?:problem|prob|worries))\b|^\s*(?:👍|👌|✅)|
  \b(?:(?:that|this|it|either|both)(?: one| time)?(?:'ll| will| would| should| could)? (?:works?|do|suits?)|works for (?:me|us)|sounds? (?:good|great|fine|perfect|like a plan)|
  (?:that|it|either)(?:'s|s| is| would be| will be| should be|'d be|'ll be| seems) (?:fine|good|great|ok|okay|perfect|right|correct|better)|
  see you then|(?:let's do|book|i'?ll take|(?:i|we) can (?:do|make)) (?:it|that)|go ahead|but (?:ok|okay|sure|yes|fine)\W*$|see (?:you|u|ya) then|^works)\b`
const OPENING_LENGTH = 300

/** How a visitor's message answers an offer. */
export function replyIn(text: string): Reply {
  const opening = text.slice(0, OPENING_LENGTH)
  if (CANCEL.test(opening)) return 'cancel'
  if (NO.test(opening)) return 'no'
  if (UNDECIDED.test(opening)) return 'undecided'
  // "Ok, and what does it cost?" is not yet a yes.
  const moreToAsk = /^\W*(?:ok|okay|alright|k)\b(?:(?!works|fine|good|great|perfect).)*\?\s*$/is.test(opening)
  return YES.test(opening) && !moreToAsk ? 'yes' : null
}

/** Which of several offers the visitor points at without repeating it, as an index for `Array.at`. */
export function choiceIn(text: string): number | null {
  const choice =
    /(?:\bthe |^\W*)(?:(?<first>first|1st(?= one)|former|earlier)|(?<second>second|2nd(?= one))|latter|later|last)(?: (?:one|option|slot)\b|(?<=the \w+)(?: time\b|\W*$| (?:works|is|please)\b))/i.exec(
      text.slice(0, OPENING_LENGTH),
    )
  if (!choice) return null
  return choice.groups?.first ? 0 : choice.groups?.second ? 1 : -1
}

const MOVING = words`(?<!\bif )\b(?:i |we )?(?<!\bif (?:i|we) )(?:(?:can'?t|cannot|won'?t be able to) (?:make|do) (?:it|that)(?! (?:to|at|on|by|before|until|till?)\b)|
  (?:need|have|want|like) to (?:reschedule|postpone)|(?:need|want|do|try|pick) (?:a different|another) (?:day|time|date))\b`

/** Where the visitor says that the time they had will not do, or -1. */
export function withdrawalIn(text: string): number {
  return text.slice(0, OPENING_LENGTH).search(MOVING)
}

const AMOUNT = `(?:(?<half>half an? hour)|(?<count>an|${SMALL_NUMBER}) ?(?:(?<hours>h(?:ou)?rs?)|min(?:ute)?s?))`
const SHIFT = words`(?<back>\b(?:push|move|bump) (?:it|that) back (?:by )?)?\b${AMOUNT}(?: (?<way>later|earlier|sooner))?\b`
const ASKS_FOR_SHIFT = words`^\W*(?:(?:maybe|or) )?$|\b(?:it|that|do|come|about|be) $`

/** The minutes by which "can we do an hour later?" moves a time. */
export function shiftIn(text: string): number | null {
  const shift = SHIFT.exec(text.slice(0, OPENING_LENGTH))
  const { back, half, count = '', hours, way } = shift?.groups ?? {}
  if (
    !shift ||
    !(
      back ??
      (way &&
        ASKS_FOR_SHIFT.test(text.slice(0, shift.index)) &&
        !/^ (?:it|the|i|he|she)\b/i.test(text.slice(shift.index + shift[0].length)))
    )
  )
    return null
  const minutes = half ? 30 : (smallNumber(count) || 1) * (hours ? 60 : 1)
  return /earlier|sooner/i.test(way ?? '') ? -minutes : minutes
}

/** Tells "We could do 3 instead" from "You'll get a reminder on Thursday", once a time has been settled. */
export function proposesAnother(text: string): boolean {
  return (
    text.length < 30 ||
    words`\?|\b(?:let (?:me|us) know|ha(?:ve|s)|got|can|could|available|availability|opening|slot|free|instead|earliest|soonest|only|moved?|changed?|
    booked (?:you )?(?:in )?(?:for|on)|set for|scheduled|down for|(?:call|ring|phone|see) you|come|be there)\b`.test(
      text.slice(0, OPENING_LENGTH),
    )
  )
}

/** "Does that work?" keeps an offer open, where any other question takes the visitor's next yes for itself. */
export function asksToConfirm(text: string): boolean {
  return /\b(?:(?:that|this|it|those|these|either|which)\b[^.?!]{0,20}\b(?:works?|suits?|ok|okay|alright|good|fine|correct|right|prefer)|(?:book|confirm|schedule|reserve) (?:it|that|this|you|both|the)|how does that sound|sounds? good)\b/i.test(
    text.slice(-OPENING_LENGTH),
  )
}

/** The times in the answer to this are opening hours, and no offer. */
export function asksForHours(text: string): boolean {
  return /\b(?:(?:time|when|late|early) (?:do|does|are|is) (?:\w+ ){1,2}(?:open|close)|(?:your|opening|business) hours)\b/i.test(
    text.slice(0, OPENING_LENGTH),
  )
}
