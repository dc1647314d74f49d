import type { Crm } from './support/crm'
import { expect, test } from './support/fixtures'

async function signIn(crm: Crm, { email, password }: { email: string; password: string }) {
  // The password first: the page that is being left may have an Email field too.
  await crm.page.getByLabel('Password', { exact: true }).fill(password)
  await crm.field('Email').fill(email)
  await crm.button('Sign in').click()
}

test('check 1: a login with no membership is told so, and reaches no lead', async ({ crm, page, account }) => {
  const lead = await account.sendChat()
  await page.goto('/')
  await expect(crm.text('Only existing client accounts can enter')).toBeVisible()
  await crm.expectAccessible()
  await signIn(crm, account.outsider)
  await expect(crm.text('No client account linked to this login')).toBeVisible()

  await page.goto(`/leads/${lead.id}`)
  await expect(crm.text('No client account linked to this login')).toBeVisible()
  await expect(page.getByText('Dana Ruiz')).toHaveCount(0)
  await crm.button('Sign out').click()
  await expect(crm.button('Sign in')).toBeVisible()
})

test('sign-in gives up after 15 seconds, and Retry leads to the page that was asked for', async ({
  crm,
  page,
  account,
}) => {
  const lead = await account.sendChat()
  await page.clock.install()
  await page.goto(`/leads/${lead.id}?status=new`)
  await signIn(crm, { ...account.owner, password: 'not the password' })
  await expect(page.getByRole('alert')).toContainText(/password/i)

  const unanswered = new Promise((resolve) => void page.route('**/api/auth/sign-in', resolve, { times: 1 }))
  await page.clock.pauseAt(Date.now() + 600_000)
  await signIn(crm, account.owner)
  await unanswered
  await page.clock.runFor(14_900)
  await expect(crm.button('Sign in')).toHaveAttribute('aria-busy', 'true')
  await page.clock.runFor(100)
  await page.clock.resume()
  await expect(crm.text('The server took too long to answer')).toBeVisible()
  await crm.button('Retry').click()
  await expect(page.getByRole('heading', { name: 'Dana Ruiz' })).toBeVisible()
  await crm.backToList()
  await expect(page.getByRole('tab', { name: 'New', selected: true })).toBeVisible()
})

test('an expired token goes unnoticed; an ended session keeps the route and the draft for its user', async ({
  crm,
  page,
  account,
  stage,
}) => {
  const lead = await account.sendChat()
  const user_id = account.owner.id
  await crm.open(account.owner)
  await expect(crm.row('Dana Ruiz')).toBeVisible()
  await stage.control('expire-tokens', { user_id })
  await account.updateChat(lead.id, { name: 'Dana Ruiz-Ortega' })
  await expect(crm.row('Dana Ruiz-Ortega')).toBeVisible()

  await crm.button('Add lead').click()
  await crm.field('Name').fill('Half-typed name')
  await stage.control('end-sessions', { user_id })
  await expect(crm.text('Your session has ended')).toBeVisible()
  await signIn(crm, account.owner)
  await expect(crm.field('Name')).toHaveValue('Half-typed name')

  await stage.control('end-sessions', { user_id })
  await signIn(crm, account.member)
  await expect(page).toHaveURL('/leads')
  await crm.button('Add lead').click()
  await expect(crm.field('Name')).toHaveValue('')
})

test('an invite link sets a password and signs in, once', async ({ crm, page, account, stage }) => {
  const { invite_url, email } = await stage.control('invite', { account_id: account.account_id })
  async function choose(password: string, repeated = password) {
    await page.getByLabel('New password').fill(password)
    await page.getByLabel('Repeat password').fill(repeated)
    await crm.button('Set password').click()
  }
  await page.goto(invite_url)
  await choose('a long enough one', 'another one')
  await expect(crm.text('The passwords differ')).toBeVisible()
  await choose('a long enough one')
  await expect(page).toHaveURL('/leads')
  await crm.goTo('Settings')
  await expect(page.getByRole('main').getByText(email)).toBeVisible()

  await page.goto(invite_url)
  await choose('a second password')
  await expect(page.getByRole('alert')).toContainText(/link/i)
})

test('settings shows who is signed in, saves the switches, and signs out offline too', async ({
  crm,
  page,
  context,
  account,
}) => {
  const switches = async () => (await account.api(account.owner, 'GET', '/me')).membership
  await crm.open(account.owner, '/settings')
  await expect(page.getByRole('main').getByText(account.owner.email)).toBeVisible()
  await expect(page.getByRole('main').getByText('Summit Home Services')).toBeVisible()
  await crm.expectAccessible()
  await page.getByRole('switch', { name: 'Lead updates' }).click()
  await expect.poll(switches).toMatchObject({ push_new: true, push_updated: false })

  await page.route('**/api/me', (route) => (route.request().method() === 'PATCH' ? route.abort() : route.continue()))
  await page.getByRole('switch', { name: 'New leads' }).click()
  await expect(crm.text('Not saved')).toBeVisible()
  await expect(page.getByRole('switch', { name: 'New leads' })).toBeChecked()
  await expect(page.getByRole('switch', { name: 'Lead updates' })).not.toBeChecked()

  await context.setOffline(true)
  await expect(page.getByRole('switch', { name: 'New leads' })).toBeDisabled()
  await crm.button('Sign out').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await expect(crm.button('Sign in')).toBeVisible()
  expect(await context.cookies()).toHaveLength(1)
  await context.setOffline(false)
  await expect.poll(() => context.cookies()).toEqual([])
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([])
})
