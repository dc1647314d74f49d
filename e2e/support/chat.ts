import { expect, type Locator, type Page } from '@playwright/test'
import { textsFromTop } from './crm'

export const said = (sender: string, text: string, sent_at: string, more: object = {}) => ({
  sender,
  ...(sender === 'operator' && { sender_name: 'Sam' }),
  text,
  sent_at,
  ...more,
})

/** "Line 1" to "Line <count>" with ids m1 and so on, ten seconds apart, the two sides taking turns. */
export function lines(count: number, from = 1) {
  return Array.from({ length: count }, (_, index) => {
    const n = from + index
    const sent_at = new Date(Date.parse('2026-03-12T15:00:00Z') + n * 10_000).toISOString()
    return said(n % 2 ? 'visitor' : 'operator', `Line ${n}`, sent_at, { id: `m${n}` })
  })
}

/** The transcript of the lead that is open. */
export class ChatPane {
  readonly list: Locator
  readonly messages: Locator
  /** The message that was jumped to, or the match that the reader is at. */
  readonly pointed: Locator
  readonly newDivider: Locator

  constructor(readonly page: Page) {
    this.list = page.getByRole('region', { name: 'Messages' })
    this.messages = this.list.getByTestId('message')
    this.pointed = this.list.locator('[aria-current]')
    this.newDivider = this.list.getByRole('heading', { name: 'New messages' })
  }

  line(text: string) {
    return this.list.getByText(text, { exact: true })
  }

  detail(text: string) {
    return this.page.getByTestId('key-detail').filter({ hasText: text })
  }

  texts() {
    return textsFromTop(this.messages.getByTestId('message-text'))
  }

  /** Scrolls as far as it can, page after page, until `text` is on screen. */
  async scrollUntil(end: 'top' | 'bottom', text: string) {
    await expect(async () => {
      await this.list.evaluate((list, top) => void (list.scrollTop = top), end === 'top' ? 0 : 1e7)
      await expect(this.line(text)).toBeInViewport({ timeout: 400 })
    }).toPass({ intervals: [0] })
  }

  /** Holds a finger on the text until its sheet opens. */
  async longPress(text: Locator) {
    const { x, y } = (await text.boundingBox())!
    const touch = await this.page.context().newCDPSession(this.page)
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 4, y: y + 4 }] })
    await expect(this.page.getByRole('dialog')).toBeVisible()
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  }

  /** Whether the device has stored something whose name and value hold these texts. */
  hasStored(name: string, value: string) {
    return this.page.evaluate(
      ([name, value]) =>
        Object.entries(localStorage).some(([key, held]) => key.includes(name!) && held.includes(value)),
      [name, value],
    )
  }
}
