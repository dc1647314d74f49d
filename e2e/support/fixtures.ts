import { test as base, type BrowserContext, expect } from '@playwright/test'
import { type Account, openAccount } from './account'
import { Crm } from './crm'
import { type Stage, startStage } from './stage'

interface Fixtures {
  /** How many websites the account has: `test.use({ websiteCount: 1 })`. */
  websiteCount: number
  /** This journey's own account: `owner`, `member`, `third`, and an `outsider` with no membership. */
  account: Account
  /** The app in `page`, not yet opened. */
  crm: Crm
  /** The app in another browser, for a colleague. */
  secondCrm: Crm
}

/** Runs a journey in this browser, and fails it if a page throws. */
async function watchingErrors(context: BrowserContext, journey: () => Promise<void>) {
  const errors: string[] = []
  context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)))
  await journey()
  expect(errors).toEqual([])
}

export const test = base.extend<Fixtures, { stage: Stage }>({
  stage: [
    async ({}, use) => {
      const stage = await startStage()
      await use(stage)
      await stage.stop()
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ stage }, use) => use(stage.url),
  websiteCount: [2, { option: true }],
  account: async ({ stage, websiteCount }, use) => use(await openAccount(stage, websiteCount)),
  crm: ({ context, page }, use) => watchingErrors(context, () => use(new Crm(page))),
  secondCrm: async ({ browser }, use) => {
    const context = await browser.newContext()
    await watchingErrors(context, async () => use(new Crm(await context.newPage())))
    await context.close()
  },
})

export { expect }
