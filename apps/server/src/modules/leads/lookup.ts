import { digitsOf, isEmail, phoneKey } from '@leadcrm/contract/contact'
import type { Lead } from '@leadcrm/contract/leads'
import { fold } from '@leadcrm/contract/text'
import type { SearchTerms } from '@leadcrm/db'

const SEARCHED_LENGTH = 500
const MOST_TERMS = 8

interface LookupColumns {
  search_text: string
  email_key: string | null
  phone_key: string | null
}

/** The forms by which a lead is found. Search terms hold no line break, so none can match across two fields. */
export function lookupColumns({
  name,
  email,
  phone,
  company,
}: Pick<Lead, 'name' | 'email' | 'phone' | 'company'>): LookupColumns {
  const digits = phone && digitsOf(phone)
  const searched = [name, email, company, phone, digits === phone ? null : digits]
  return {
    search_text: fold(searched.map((field) => field?.slice(0, SEARCHED_LENGTH) ?? '').join('\n')),
    email_key: email && isEmail(email) ? email.toLowerCase() : null,
    phone_key: phone && phoneKey(phone),
  }
}

/** Words match in any order. What looks like a phone also matches by its digits, with or without a country code. */
export function searchTerms(query: string): SearchTerms {
  const folded = fold(query).trim()
  if (!folded) return []
  const words = [...new Set(folded.split(/\s+/))]
  if (/^[\d\s().+\u2010-\u2015-]+$/.test(folded) && /\d/.test(folded)) {
    return [...new Set([folded.replace(/\s+/g, ' '), digitsOf(folded).slice(-10)])].map((term) => [term])
  }
  // Past a handful of words, the rest must appear as one phrase.
  return [
    words.length <= MOST_TERMS ? words : [...words.slice(0, MOST_TERMS - 1), words.slice(MOST_TERMS - 1).join(' ')],
  ]
}
