import { isEmail } from '@leadcrm/contract/contact'
import { find } from 'linkifyjs'
import type { Pause } from '../../core/pause'
import type { Span } from './spans'

export interface Address extends Span {
  kind: 'email' | 'link'
  value: string
}

const LONGEST_LINK = 4096
// Linkify knows emails only under public top-level domains, and would take "ok.so" for a site. So it is asked only
// where a link that is plainly one ends.
const CANDIDATE =
  /(?<link>(?<![\p{L}\d@./-])(?:https?:\/\/|www\.)[^\s<>"]+)|[a-z]{2,12}:\/\/\S*|(?<![\p{L}\d_%+-])(?<email>[\p{L}\d_](?:[\p{L}\d_%+'-]|\.(?!\.)){0,63}@(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24})/giu

/** Emails and http(s) links, in order. */
export async function findAddresses(text: string, pause: Pause): Promise<Address[]> {
  if (!/@|:\/\/|www\./i.test(text)) return []
  const found: Address[] = []
  for (const { index: start, groups } of text.matchAll(CANDIDATE)) {
    const { email, link } = groups ?? {}
    if (email && isEmail(email)) found.push({ kind: 'email', start, end: start + email.length, value: email })
    if (link && link.length <= LONGEST_LINK) found.push(...linkAt(link, start))
    await pause()
  }
  return found
}

function linkAt(candidate: string, start: number): Address[] {
  const scheme = /^www/i.test(candidate) ? 'https://' : ''
  const [link] = find(scheme + candidate, 'url')
  if (link?.start !== 0 || link.end <= scheme.length + 'www.'.length || !URL.canParse(link.value)) return []
  const value = link.value.replace(/^https?/i, (typed: string) => typed.toLowerCase())
  return [{ kind: 'link', start, end: start + link.end - scheme.length, value }]
}
