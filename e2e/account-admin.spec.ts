import { expect, test } from './support/fixtures'

test('an owner manages websites, the time zone and members; a removed member is out at once', async ({
  crm,
  secondCrm: nina,
  page,
  account,
}) => {
  const row = (name: string) => page.getByRole('group', { name, exact: true })
  const press = (name: string, inRow: string) => row(inRow).getByRole('button', { name }).click()
  await crm.open(account.owner, '/settings')
  await page.getByRole('link', { name: 'Manage' }).click()
  await expect(row('Alex Morgan')).toContainText('Owner · You')
  await expect(row('Alex Morgan').getByRole('button')).toHaveCount(0)

  await test.step('websites', async () => {
    await crm.button('Add website').click()
    await crm.field('Domain').fill('https://solar.example.test/quote')
    await crm.button('Add').click()
    await press('Edit', 'solar.example.test')
    await crm.field('Label').fill('Summit Solar')
    await page.getByRole('switch', { name: 'Active' }).click()
    await crm.button('Save').click()
    await expect(row('Summit Solar')).toContainText('solar.example.test · Deactivated')
  })

  await test.step('time zone', async () => {
    await press('Change', 'America/Chicago')
    await crm.field('City or zone').fill('los ang')
    await page.getByRole('radio', { name: 'America/Los Angeles · Pacific Time' }).click()
    await expect(row('America/Los Angeles')).toBeVisible()
    await expect(page.getByRole('dialog')).toHaveCount(0)
    await crm.expectAccessible()
  })

  await test.step('an invite', async () => {
    await crm.button('Invite member').click()
    await crm.field('Name').fill('Nina Okafor')
    await crm.field('Email').fill(account.outsider.email)
    await crm.button('Create link').click()
    await expect(crm.text('This email already has a login')).toBeVisible()
    await crm.field('Email').fill(`nina.${account.account_id}@example.test`)
    await crm.button('Create link').click()
    await crm.button('Done').click()
    await press('New link', 'Nina Okafor')
    await nina.page.goto(await crm.field('Invite link').inputValue())
    await crm.button('Done').click()
    for (const label of ['New password', 'Repeat password']) await nina.field(label).fill('a long enough password')
    await nina.button('Set password').click()
    await nina.goTo('Settings')
    await expect(nina.text('You are a member')).toBeVisible()
    await expect(nina.page.getByRole('link', { name: /Account|Manage/ })).toHaveCount(0)
    await expect(row('Nina Okafor')).not.toContainText('Not joined yet')
  })

  await press('Remove', 'Nina Okafor')
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click()
  await expect(nina.text('No client account linked to this login')).toBeVisible()
  await expect(row('Nina Okafor')).toHaveCount(0)
})
