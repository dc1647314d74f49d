import AxeBuilder from '@axe-core/playwright'
import { expect, type Locator, type Page } from '@playwright/test'

type Tab = 'Info' | 'Transcript' | 'Activity' | 'Files'

/** The app in one browser page. It hides the few differences between the phone and the desktop layout. */
export class Crm {
  constructor(readonly page: Page) {}

  get wide() {
    return this.page.viewportSize()!.width >= 900
  }

  /** Signs in without the form, and opens `path`. */
  async open({ email, password }: { email: string; password: string }, path = '/leads') {
    const { page } = this
    await page.goto('/api/health')
    const status = await page.evaluate(
      async (body) => {
        const headers = { 'content-type': 'application/json' }
        return (await fetch('/api/auth/sign-in', { method: 'POST', headers, body })).status
      },
      JSON.stringify({ email, password, cookie: true }),
    )
    expect(status).toBe(200)
    await page.goto(path)
    await expect(page.getByRole('main')).toBeVisible()
  }

  /** Follows a link in the tab bar or the sidebar. */
  async goTo(place: 'Leads' | 'Reminders' | 'Reports' | 'Inbox' | 'Account' | 'Settings') {
    await this.place(place).click()
  }

  place(name: string) {
    return this.page.getByRole('navigation').getByRole('link', { name })
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true })
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  /** Visible text only: screens behind the present one stay in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true })
  }

  get rows() {
    return this.page.getByTestId('lead-row').filter({ visible: true })
  }

  row(name: string) {
    return this.rows.filter({ has: this.page.getByText(name, { exact: true }) })
  }

  /** The names in the list from top to bottom. */
  async listed() {
    return (await textsFromTop(this.rows)).map((text) => text.split('\n')[0])
  }

  async openLead(name: string) {
    await this.row(name).click()
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible()
  }

  /** Shows a tab of the open lead, and returns its content. On the desktop, Info is always in its own column. */
  async tab(name: Tab) {
    if (name === 'Info' && this.wide) return this.page.getByRole('region', { name })
    await this.page.getByRole('tab', { name }).click()
    return this.page.getByRole('tabpanel', { name })
  }

  /** Brings the list into view from an open lead. On the desktop it never left. */
  async backToList() {
    if (!this.wide) await this.button('Back').click()
  }

  /** A tile in Reports, by its name and figure: `tile('Qualified: 1')`. */
  tile(name: string) {
    return this.page.getByRole('group', { name, exact: true })
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).options({ resultTypes: ['violations'] }).analyze()
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join('\n')}`)).toEqual([])
  }
}

/** The text of each match, in the order in which they are drawn. */
export function textsFromTop(locator: Locator) {
  return locator.evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.innerText),
  )
}
