import type { BrowserContext, Page } from '@playwright/test'
import { Crm } from './support/crm'
import { expect, test } from './support/fixtures'

/** A headless browser has no notification centre and always has the focus, so both are stood in for. */
function withNotificationCentre(context: BrowserContext) {
  return context.addInitScript(() => {
    const page = window as any
    page.shown = []
    page.Notification = class {
      static permission = 'granted'
      constructor(title: string, options: object) {
        page.shown.push(Object.assign(this, { title, ...options }))
      }
      close() {}
    }
    document.hasFocus = () => !page.away
  })
}

function setAway(page: Page, away: boolean) {
  return page.evaluate((away) => {
    Object.assign(window, { away })
    window.dispatchEvent(new Event(away ? 'blur' : 'focus'))
  }, away)
}

const shownBy = (page: Page) => page.evaluate(() => (window as any).shown.map(({ title }: any) => title))
const connected = (page: Page) => page.waitForResponse('**/api/pushes/missed')

test('check 3: a new lead rings once across tabs, and its notification opens it', async ({
  crm,
  page,
  context,
  account,
}) => {
  await withNotificationCentre(context)
  await Promise.all([connected(page), crm.open(account.owner, '/settings')])
  await expect(crm.text('Alerts arrive only while the app is open')).toBeVisible()
  const other = await context.newPage()
  await Promise.all([connected(other), other.goto('/leads')])
  const allShown = async () => [...(await shownBy(page)), ...(await shownBy(other))]
  await Promise.all([setAway(page, true), setAway(other, true)])

  const lead = await account.sendChat({ details: 'Leak over the kitchen' })
  await expect.poll(allShown).toEqual([expect.stringContaining('Dana Ruiz')])
  await expect(page).toHaveTitle(/^\(1\) /)
  await account.sendChat({ name: 'Omar Haddad' })
  await expect.poll(async () => (await allShown()).filter((title) => title.includes('Omar'))).toHaveLength(1)
  expect(await allShown()).toHaveLength(2)

  const ringing = (await shownBy(page))[0]?.includes('Dana') ? page : other
  await setAway(ringing, false)
  await ringing.evaluate(() => (window as any).shown[0].onclick())
  await expect(ringing).toHaveURL(`/leads/${lead.id}`)
  await expect(ringing.getByRole('heading', { name: 'Dana Ruiz' })).toBeVisible()
  await expect(ringing).toHaveTitle(/^\(1\) /)

  // Signing out in one tab signs out the other.
  const leaving = new Crm(ringing === page ? other : page)
  await leaving.goTo('Settings')
  await leaving.button('Sign out').click()
  await leaving.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(new Crm(ringing).button('Sign in')).toBeVisible()
})

test('a banner opens its lead, and what was missed offline comes as one banner, once', async ({
  crm,
  page,
  context,
  account,
}) => {
  const banner = page.getByTestId('alert-banner')
  await Promise.all([connected(page), crm.open(account.owner, '/settings')])
  const lead = await account.sendChat({ details: 'Leak over the kitchen' })
  await banner.getByRole('button', { name: /Dana Ruiz.*Leak over the kitchen/ }).click()
  await expect(page).toHaveURL(`/leads/${lead.id}`)
  await crm.backToList()

  await context.setOffline(true)
  await expect(crm.text('Offline').first()).toBeVisible()
  for (const name of ['Omar Haddad', 'Priya Nair', 'Tom Becker']) await account.sendChat({ name })
  await context.setOffline(false)
  await expect(banner).toContainText('3 new leads')

  // They are still unread, so the server offers them again. Only the fourth is news.
  await page.goto('/api/health')
  await account.sendChat({ name: 'Lena Fischer' })
  await page.goto('/leads')
  await expect(banner).toContainText('Lena Fischer')
  await expect(banner).not.toContainText('new leads')
})
