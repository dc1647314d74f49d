import { words } from './spans'

/** What the operator last asked for. It decides what a bare "3" or "3125550142" means. */
export type Question = 'time' | 'day' | 'past' | 'ending' | 'phone' | 'reference' | 'other'

export const PHONE_WORDS = words`\b(?:(?:tele|cell)?phone|mobile|cell|tel|ph|landline|whatsapp|fax|contact|call(?:back)?|
  ring|text|reach|dial|(?:my|our|best|work|home|office|good) (?:number|no))\b`

export const REFERENCE_WORDS = words`\b(?:order|policy|claim|booking|reservation|confirmation|invoice|account|acct|tracking|
  ref|reference|serial|model|ticket|case|member(?:ship)?|customer|licen[cs]e|permit|card|routing|ssn|id|vin|sku|pin|zip|code)\b`

const TOPICS: [Question, RegExp][] = [
  [
    'past',
    words`\b(?:(?:when|what (?:day|date|time)) (?:did|was|were)(?! you (?:have in mind|want|need|think|look|hop|plan))|since when|how long ha(?:s|ve)|birth(?:day)?|dob)\b`,
  ],
  ['ending', words`\b(?:when|what (?:day|date|time))\b[^.?!]{0,40}\b(?:end|finish|expire|wrap up|run out)\b`],
  [
    'time',
    words`\b(?:(?:what|which|best|good|preferred|particular|specific|convenient|another|a|and) times?|what hour|how (?:early|late))\b`,
  ],
  [
    'day',
    words`\b(?:(?:what|which|best|good|preferred|particular|specific|another) (?:day|date)s?|when(?:'s| (?:is|are|would|can|could|do|should|shall|will|works|suits)))\b`,
  ],
  ['phone', words`\b(?:(?:tele|cell)?phone|mobile|(?:contact|best|good|callback|your|what|which|a) number)\b`],
  ['reference', REFERENCE_WORDS],
]

const ASKING = words`\?|^\W*(?:what|which|when|how|may i|can (?:i|you)|could (?:i|you))\b|\b(?:please|let (?:me|us) know|i(?:'ll| will)? need)\b`
const LAST_WORDS = 400

/** Null if the message asks nothing. The last thing asked is the one that gets answered. */
export function questionIn(text: string): Question | null {
  const asked = text
    .slice(-LAST_WORDS)
    .split(/(?<=[.!?\n])\s+/)
    .filter((sentence: string) => ASKING.test(sentence))
  for (const sentence of asked.toReversed()) {
    const topic = TOPICS.find(([, pattern]) => pattern.test(sentence))
    if (topic) return topic[0]
  }
  return asked.length > 0 ? 'other' : null
}
