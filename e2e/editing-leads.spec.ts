import { expect, test } from './support/fixtures'

test('check 4: a status change shows on the badge, in the history and in Reports, for a lead with no name too', async ({
  crm,
  page,
  account,
}) => {
  await account.sendChat({ name: undefined, email: undefined, phone: 'call after 5' })
  await crm.open(account.owner, '/reports')
  await expect(crm.tile('Qualified: 0')).toBeVisible()
  await crm.goTo('Leads')
  await crm.openLead('Website visitor')

  // The second click lands outside the sheet that the first one opened.
  await crm.button('Status: New').dblclick()
  await crm.expectAccessible()
  await page.getByRole('radio', { name: 'Qualified' }).click()
  await expect(crm.button('Status: Qualified')).toBeVisible()
  await expect(await crm.tab('Activity')).toContainText(/New.+Qualified/)

  await crm.backToList()
  await expect(crm.row('Website visitor')).toContainText('Qualified')
  await expect(crm.row('Website visitor')).not.toContainText('Waiting')
  await crm.goTo('Reports')
  await expect(crm.tile('Qualified: 1')).toBeVisible()
})

test('check 5: a name alone is refused, and what was typed is never lost without a question', async ({
  crm,
  page,
  account,
}) => {
  await crm.open(account.owner)
  await crm.button('Add lead').click()
  await crm.field('Name').fill('Tom Becker')
  await crm.field('Estimated value').fill('-5')
  await crm.button('Save').click()
  await expect(crm.text('Add an email or phone')).toBeVisible()
  await expect(crm.text('Website is required')).toBeVisible()
  await expect(crm.text('Value must be 0 or more')).toBeVisible()
  await crm.expectAccessible()

  await crm.field('Phone').fill('555')
  await expect(crm.text('Add an email or phone')).toBeHidden()
  await expect(crm.text('Enter a phone of 7 to 20 digits')).toBeVisible()

  await page.reload()
  await expect(crm.field('Name')).toHaveValue('Tom Becker')
  await crm.button('Cancel').click()
  await crm.button('Keep editing').click()
  await expect(crm.field('Phone')).toHaveValue('555')
  await crm.button('Cancel').click()
  await crm.button('Discard').click()
  await expect(page).toHaveURL('/leads')
  await crm.button('Add lead').click()
  await expect(crm.field('Name')).toHaveValue('')
  // On a phone, the tab bar takes the button's place between the two clicks.
  await crm.button('Cancel').dblclick({ delay: 100 })
  await expect(page).toHaveURL('/leads')
  expect((await account.api(account.owner, 'GET', '/leads')).items).toEqual([])
})

test.describe(() => {
  test.use({ websiteCount: 1 })

  test('check 6: an own lead is listed as manual and New, and can be deleted', async ({ crm, page, account }) => {
    const empty = crm.text('No leads yet. Chat leads will appear here, or add your own.')
    await crm.open(account.owner)
    await expect(empty).toBeVisible()
    await crm.button('Add lead').click()
    await crm.field('Name').fill('Tom Becker')
    await crm.field('Phone').fill('(312) 555-0142')
    await crm.field('Estimated value').fill('$8,500.50')
    await crm.button('Save').click()

    await expect(page.getByRole('heading', { name: 'Tom Becker' })).toBeVisible()
    await expect(await crm.tab('Transcript')).toContainText('No chat for this lead')
    await expect(await crm.tab('Info')).toContainText('$8,500.50')
    await crm.expectAccessible()
    await crm.backToList()
    const row = crm.row('Tom Becker')
    await expect(row.getByRole('img', { name: 'Manual lead' })).toBeVisible()
    await expect(row.getByText('New', { exact: true })).toBeVisible()

    await crm.openLead('Tom Becker')
    await crm.button('Delete lead').click()
    await crm.button('Delete').click()
    await expect(empty).toBeVisible()
    await expect(page).toHaveURL('/leads')
    expect((await account.api(account.owner, 'GET', '/leads')).items).toEqual([])
  })

  test('saving again after a lost reply makes one lead, with the latest text', async ({ crm, page, account }) => {
    await crm.open(account.owner, '/leads/new')
    await crm.field('Name').fill('Tom')
    await crm.field('Email').fill('tom@example.test')
    await page.route('**/api/leads', (route) => route.fetch().then(() => route.abort()))
    await crm.button('Save').click()
    await expect(crm.text('Not saved')).toBeVisible()

    await page.unrouteAll({ behavior: 'wait' })
    await crm.field('Name').fill('Tom Becker')
    await crm.button('Save').click()
    await expect(page.getByRole('heading', { name: 'Tom Becker' })).toBeVisible()
    expect((await account.api(account.owner, 'GET', '/leads')).items).toMatchObject([{ name: 'Tom Becker' }])
  })
})

test('check 10: a conflict reloads the lead, and re-applies only what the user changed', async ({
  crm,
  page,
  account,
}) => {
  const lead = await account.sendChat({ name: 'Dana Ruiz', phone: 'call after 5', details: 'Roof repair' })
  await crm.open(account.owner)
  await crm.openLead('Dana Ruiz')
  await crm.tab('Info')
  await crm.button('Edit').click()
  await crm.field('Details').fill('Roof repair, and two skylights')

  await account.api(account.member, 'PATCH', `/leads/${lead.id}`, { version: lead.version, company: 'Ruiz Bakery' })
  await crm.button('Save').click()
  const notice = page.getByRole('alert').filter({ hasText: 'This lead was changed elsewhere' })
  await expect(notice).toBeInViewport()
  await expect(notice).toContainText('Details: Roof repair, and two skylights')
  await expect(crm.field('Company')).toHaveValue('Ruiz Bakery')
  await expect(crm.field('Details')).toHaveValue('Roof repair')

  await crm.button('Re-apply my changes').click()
  await crm.button('Save').click()
  await expect(page).toHaveURL(`/leads/${lead.id}?tab=info`)
  await expect(await crm.tab('Info')).toContainText('Roof repair, and two skylights')
  expect(await account.api(account.owner, 'GET', `/leads/${lead.id}`)).toMatchObject({
    company: 'Ruiz Bakery',
    phone: 'call after 5',
    details: 'Roof repair, and two skylights',
  })

  await crm.button('Edit').click()
  await expect(crm.field('Company')).toHaveValue('Ruiz Bakery')
  await expect(crm.text('Your unsaved draft is back')).toBeHidden()
})

test('check 11: offline, a lead can be read and not edited, and the app catches up afterwards', async ({
  crm,
  context,
  account,
}) => {
  const banner = crm.page.getByRole('status').filter({ hasText: 'Offline' })
  const lead = await account.sendChat({ name: 'Dana Ruiz', email: 'dana@example.test', details: 'Roof repair' })
  // An unread lead's chat would be fetched ahead.
  await account.api(account.owner, 'PUT', `/leads/${lead.id}/read`, {})
  await crm.open(account.owner)
  await expect(crm.row('Dana Ruiz')).toContainText(account.websites[0].label)

  await context.setOffline(true)
  await expect(banner).toBeVisible()
  await crm.openLead('Dana Ruiz')
  await expect(crm.text('dana@example.test')).toBeVisible()
  await expect(banner).toBeVisible()
  await expect(crm.button('Edit')).toBeDisabled()
  await expect(await crm.tab('Transcript')).toContainText('Not available offline')

  await account.addLead({ name: 'Tom Becker' })
  await context.setOffline(false)
  await expect(banner).toBeHidden()
  await crm.tab('Info')
  await crm.button('Edit').click()
  await crm.field('Company').fill('Ruiz Bakery')

  await context.setOffline(true)
  await expect(crm.text("You can't save while offline")).toBeVisible()
  await expect(crm.button('Save')).toBeDisabled()
  await context.setOffline(false)
  await crm.button('Save').click()
  await expect(crm.button('Edit')).toBeEnabled()
  await expect(await crm.tab('Info')).toContainText('Ruiz Bakery')
  await crm.backToList()
  await expect(crm.row('Tom Becker')).toHaveCount(1)
})
