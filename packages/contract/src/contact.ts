import { z } from 'zod'
import { LIMITS } from './limits'

const EXTENSION = /(?:ext(?:ension)?\.?|x|#) ?(\d{1,8})$/i
// Contacts apps wrap a copied number in direction marks, and word processors swap its hyphens.
const SEPARATORS = /[\s.,()[\]\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g

export interface PhoneNumber {
  /** Digits, with the leading + if one was typed. */
  number: string
  extension: string | null
}

/** Null unless the text is 7 to 20 digits, apart from separators, a leading + and an extension. */
export function readPhone(typed: string): PhoneNumber | null {
  const compact = typed.replace(SEPARATORS, '')
  const number = compact.replace(EXTENSION, '')
  return /^\+?\d{7,20}$/.test(number) ? { number, extension: EXTENSION.exec(compact)?.[1] ?? null } : null
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '')
}

/** The last ten digits, so that a number matches with and without its country code. */
export function phoneKey(typed: string): string | null {
  const phone = readPhone(typed)
  return phone && digitsOf(phone.number).slice(-10)
}

const emailFormat = z.email({ pattern: /^[^\s@,;:<>()"]+@(?:[\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u })

export function isEmail(text: string): boolean {
  return text.length <= LIMITS.emailLength && emailFormat.safeParse(text).success
}

export const CONTACT_MESSAGES = {
  email: 'Enter a valid email address',
  phone: 'Enter a phone of 7 to 20 digits, with an optional +',
} as const
