import { expect, test } from 'vitest'
import { contactLink } from './contact-links'

test('a phone is dialled without its separators, and its extension after a pause', () => {
  const lead = { phone: '+1 (312) 555-0142 ext. 12', email: null }
  expect(contactLink(lead, 'call')).toBe('tel:+13125550142,12')
  expect(contactLink(lead, 'text')).toBe('sms:+13125550142')
  expect(contactLink(lead, 'email')).toBeNull()
})

test("a visitor's text cannot add to the link", () => {
  expect(contactLink({ phone: '*21*3125550142#', email: null }, 'call')).toBeNull()
  expect(contactLink({ phone: null, email: 'a?subject=x&b@example.test' }, 'email')).toBe(
    'mailto:a%3Fsubject%3Dx%26b@example.test',
  )
})
