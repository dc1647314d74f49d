import { expect, test } from './support/fixtures'

test("check 12: a website's chip narrows Leads and Reports alike, together with status and search", async ({
  crm,
  page,
  account,
}) => {
  const [roofing, gutters] = account.websites
  await account.sendChat({ name: 'José Vega', phone: '+13125550142', website_id: roofing.id })
  await account.sendChat({ name: 'Omar Haddad', website_id: gutters.id })
  await account.addLead({ name: 'Tom Becker', website_id: gutters.id, status: 'qualified' })
  const expectListed = (names: string[]) => expect.poll(() => crm.listed()).toEqual(names)
  await crm.open(account.owner)
  await expectListed(['Tom Becker', 'Omar Haddad', 'José Vega'])

  await page.getByRole('radio', { name: gutters.label }).click()
  await expectListed(['Tom Becker', 'Omar Haddad'])
  await page.getByRole('tab', { name: 'Qualified' }).click()
  await expectListed(['Tom Becker'])

  await test.step('the filter is kept through a lead, and Reports match it', async () => {
    await crm.openLead('Tom Becker')
    await crm.backToList()
    await crm.goTo('Reports')
    for (const tile of ['New leads: 2', 'Chat leads: 1', 'Manual leads: 1']) await expect(crm.tile(tile)).toBeVisible()
    await crm.goTo('Leads')
    await expect(page.getByRole('radio', { name: gutters.label })).toBeChecked()
    await expectListed(['Tom Becker'])
  })

  const search = page.getByRole('textbox', { name: 'Search' })
  await test.step('the filter is in the address, and survives a reload', async () => {
    await search.fill('jose')
    await expect(page).toHaveURL(`/leads?website=${gutters.id}&status=qualified&q=jose`)
    await page.reload()
    await expect(search).toHaveValue('jose')
    await expect(page.getByRole('radio', { name: gutters.label })).toBeChecked()
    await expect(page.getByRole('tab', { name: 'Qualified', selected: true })).toBeVisible()
  })

  await crm.button('Clear filters').click()
  await expect(page).toHaveURL('/leads')
  await expectListed(['Tom Becker', 'Omar Haddad', 'José Vega'])
  await search.fill('jose')
  await expectListed(['José Vega'])
  await search.fill('omar')
  await expectListed(['Omar Haddad'])
  await search.fill('555-0142')
  await expectListed(['José Vega'])
})

test('every place has a URL, and Back retraces the steps', async ({ crm, page, account }) => {
  const lead = await account.sendChat({ name: 'Dana Ruiz' })
  const other = await account.addLead({ name: 'Tom Becker' })
  const heading = (name: string) => page.getByRole('heading', { name, exact: true })
  await crm.open(account.owner, '/')
  await expect(page).toHaveURL('/leads')

  await crm.goTo('Settings')
  await expect(page).toHaveURL('/settings')
  await crm.goTo('Leads')
  await crm.openLead('Dana Ruiz')
  await crm.tab('Activity')
  await expect(page).toHaveURL(`/leads/${lead.id}?tab=activity`)
  await page.goBack()
  await expect(page).toHaveURL('/leads')
  await expect(heading('Dana Ruiz')).toBeHidden()
  await page.goBack()
  await expect(heading('Settings')).toBeVisible()
  await page.goForward()
  await page.goForward()
  await expect(page.getByRole('tab', { name: 'Activity', selected: true })).toBeVisible()

  await page.reload()
  await expect(page.getByRole('tab', { name: 'Activity', selected: true })).toBeVisible()
  await crm.backToList()
  await expect(crm.row('Dana Ruiz')).toBeVisible()

  if (crm.wide) {
    await crm.openLead('Tom Becker')
    await page.goBack()
    await expect(heading('Dana Ruiz')).toBeVisible()
  }

  await crm.openLead('Tom Becker')
  await crm.button('Edit').click()
  await crm.field('Details').fill('Gate code 4471')
  await account.api(account.owner, 'DELETE', `/leads/${other.id}`)
  await expect(crm.text('This lead was deleted, or is not in your account.')).toBeVisible()
  await expect(crm.text('Details: Gate code 4471')).toBeVisible()
  await crm.button('Go to Leads').click()
  await expect(page).toHaveURL('/leads')
})

test('the keyboard searches, moves, opens and closes', async ({ crm, page, account }) => {
  for (const name of ['Carlos Vega', 'Lena Fischer', 'Jack Kerr']) await account.sendChat({ name })
  await crm.open(account.owner)
  await expect(crm.rows).toHaveCount(3)

  for (const [key, name] of [
    ['j', 'Jack Kerr'],
    ['j', 'Lena Fischer'],
    ['j', 'Carlos Vega'],
    ['k', 'Lena Fischer'],
  ]) {
    await page.keyboard.press(key)
    await expect(crm.row(name)).toBeFocused()
  }
  await page.keyboard.press('Enter')
  const opened = page.getByRole('heading', { name: 'Lena Fischer' })
  await expect(opened).toBeVisible()
  await page.keyboard.press('Tab')
  await expect(crm.button(crm.wide ? 'Email' : 'Back')).toBeFocused()

  await test.step('a sheet holds the focus, and Esc closes it alone', async () => {
    await crm.button('Status: New').press('Enter')
    const sheet = page.getByRole('dialog', { name: 'Change status' })
    for (let presses = 0; presses < 8; presses++) {
      await expect(sheet.locator(':focus')).toHaveCount(1)
      await page.keyboard.press('Tab')
    }
    await page.keyboard.press('Escape')
    await expect(sheet).toBeHidden()
    await expect(crm.button('Status: New')).toBeFocused()
  })
  await page.keyboard.press('Escape')
  await expect(opened).toBeHidden()

  const search = page.getByRole('textbox', { name: 'Search' })
  await page.keyboard.press('/')
  await expect(search).toBeFocused()
  await page.keyboard.type('jack')
  await expect(search).toHaveValue('jack')
  await expect.poll(() => crm.listed()).toEqual(['Jack Kerr'])
  await page.keyboard.press('Escape')
  await page.keyboard.press('j')
  await expect(crm.row('Jack Kerr')).toBeFocused()
})
