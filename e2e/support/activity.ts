import { expect, type Locator } from '@playwright/test'
import { type Crm, textsFromTop } from './crm'

/** The Activity tab of the lead that is open, and the sheets that it leads to. */
export class ActivityPane {
  readonly panel: Locator
  readonly sheet: Locator
  /** What a link led to. */
  readonly highlighted: Locator

  constructor(readonly crm: Crm) {
    this.panel = crm.page.getByRole('tabpanel', { name: 'Activity' }).filter({ visible: true })
    this.sheet = crm.page.getByRole('dialog')
    this.highlighted = this.panel.locator('[aria-current]')
  }

  entry(text: string) {
    return this.panel.getByTestId('history-entry').filter({ hasText: text })
  }

  task(title: string) {
    return this.panel.getByTestId('task-row').filter({ hasText: title })
  }

  get drafts() {
    return this.panel.getByRole('button', { name: /^Draft/ })
  }

  async taskTitles() {
    return (await textsFromTop(this.panel.getByTestId('task-row'))).map((text) => text.split('\n')[0])
  }

  async start(name: 'Add note' | 'Add task' | 'Log call') {
    await this.panel.getByRole('button', { name }).click()
    await expect(this.sheet).toBeVisible()
  }

  async choose(name: string) {
    await this.crm.page.getByRole('radio', { name, exact: true }).filter({ visible: true }).last().click()
  }

  async save() {
    await this.crm.button('Save').click()
    await expect(this.sheet).toBeHidden()
  }

  /** Picks from the menu of a note or task. */
  async act(on: Locator, action: string) {
    await on.getByRole('button', { name: /^Actions for/ }).click()
    await this.sheet.getByRole('button', { name: action }).click()
  }

  /** Axe, and 44 points for every control. Links within a sentence are exempt, as in WCAG. */
  async expectUsable(within: Locator) {
    await this.crm.expectAccessible()
    const controls = within.locator('button, input, textarea, [role=radio], [role=checkbox], [role=switch]')
    const sizes = await controls.evaluateAll((all: HTMLElement[]) =>
      all.map(({ offsetWidth, offsetHeight, outerHTML }) => ({ side: Math.min(offsetWidth, offsetHeight), outerHTML })),
    )
    expect(sizes.length).toBeGreaterThan(2)
    expect(sizes.filter(({ side }) => side < 44)).toEqual([])
  }
}
