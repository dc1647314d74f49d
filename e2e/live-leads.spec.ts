import { textsFromTop } from './support/crm'
import { expect, test } from './support/fixtures'

test('check 2: a chat lead arrives live at the top, unread, and opens with its messages in order', async ({
  crm,
  page,
  account,
}) => {
  for (let n = 1; n <= 12; n++) await account.sendChat({ name: `Earlier ${n}` })
  await crm.open(account.owner)
  await expect(crm.row('Earlier 12')).toBeInViewport()

  const ago = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString()
  await account.sendChat({
    name: 'Dana Ruiz',
    email: 'dana@example.test',
    phone: 'call after 5',
    details: 'Wants a quote for roof repair',
    created_at: ago(41),
    messages: [
      { sender: 'visitor', text: 'Tomorrow works.', sent_at: ago(42) },
      { sender: 'visitor', text: 'Our roof <b>leaks</b>.', sent_at: ago(44) },
      { sender: 'operator', sender_name: 'Sam', text: 'When can we call?', sent_at: ago(43) },
    ],
  })
  const row = crm.row('Dana Ruiz')
  await expect(row).toBeInViewport({ ratio: 1 })
  expect((await crm.listed())[0]).toBe('Dana Ruiz')
  await expect(row.getByRole('img', { name: 'Unread' })).toBeVisible()
  await expect(row.getByRole('img', { name: 'Chat lead' })).toBeVisible()
  await expect(row).toContainText(account.websites[0].label)
  await expect(row).toContainText(/Waiting 4\d min/)
  await expect(crm.place('Leads, 13 unread')).toBeVisible()
  await crm.button('Dismiss alert').click()
  await crm.expectAccessible()

  await crm.openLead('Dana Ruiz')
  const messages = (await crm.tab('Transcript')).getByTestId('message')
  await expect(messages).toHaveCount(3)
  expect(await textsFromTop(messages)).toEqual([
    expect.stringContaining('Our roof <b>leaks</b>.'),
    expect.stringContaining('When can we call?'),
    expect.stringContaining('Tomorrow works.'),
  ])
  await crm.expectAccessible()

  await test.step('what is no phone number is kept and flagged, and cannot be dialled', async () => {
    const info = await crm.tab('Info')
    await expect(info).toContainText('call after 5')
    await expect(info).toContainText('Not a valid phone number')
    await expect(crm.button('Call')).toBeDisabled()
    await expect(crm.button('Email')).toBeEnabled()
    await expect(crm.button('Delete lead')).toBeHidden()
  })

  await crm.backToList()
  await expect(row).toBeVisible()
  await expect(row.getByRole('img', { name: 'Unread' })).toBeHidden()
  await expect(crm.place('Leads, 12 unread')).toBeVisible()
  await expect(page).toHaveURL(/\/leads/)
})

test('the list pages, and a reader who has scrolled down keeps their place', async ({ crm, page, account }) => {
  const oldest = await account.sendChat({ name: 'Oldest' })
  await Promise.all(Array.from({ length: 60 }, (_, n) => account.sendChat({ name: `Lead ${n}` })))
  await crm.open(account.owner)
  const list = page.getByTestId('lead-list')
  await expect(crm.rows.first()).toBeVisible()

  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight))
    await expect(crm.row('Oldest')).toBeInViewport({ timeout: 500 })
  }).toPass()
  expect(await crm.rows.count()).toBeLessThan(40)
  const place = await crm.row('Oldest').boundingBox()

  await account.sendChat({ name: 'Omar Haddad' })
  await account.sendChat({ name: 'Priya Nair' })
  await expect(crm.button('2 new leads')).toBeVisible()
  await account.updateChat(oldest.id, { details: 'Called again' })
  await expect(crm.row('Oldest')).toContainText('Called again')
  expect(await crm.row('Oldest').boundingBox()).toEqual(place)

  await crm.button('Dismiss alert').click()
  await crm.openLead('Oldest')
  await crm.backToList()
  await expect.poll(() => crm.row('Oldest').boundingBox()).toEqual(place)

  await crm.button('2 new leads').click()
  await expect(crm.row('Priya Nair')).toBeInViewport()
  expect((await crm.listed()).slice(0, 3)).toEqual(['Oldest', 'Priya Nair', 'Omar Haddad'])
  await expect(crm.button(/new leads?$/)).toBeHidden()

  await test.step('Tab follows the rows as they are drawn, although their elements were reused', async () => {
    await crm.row('Oldest').focus()
    for (const name of (await crm.listed()).slice(1, 5)) {
      await page.keyboard.press('Tab')
      await expect(crm.row(name)).toBeFocused()
    }
  })
})

test('a lead is marked read only while it is really in view', async ({ crm, page, account }) => {
  const lead = await account.sendChat({ name: 'Dana Ruiz' })
  const unread = async () => (await account.api(account.owner, 'GET', `/leads/${lead.id}`)).unread
  const showTab = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, state)
  await crm.open(account.owner, `/leads/${lead.id}?tab=info`)
  await expect.poll(unread).toBe(false)

  await showTab('hidden')
  await account.updateChat(lead.id, { company: 'Ruiz Bakery' })
  await expect(await crm.tab('Info')).toContainText('Ruiz Bakery')
  // A second change, seen to arrive, gives a wrong read mark for the first the time to land.
  await account.updateChat(lead.id, { company: 'Ruiz and Sons' })
  await expect(await crm.tab('Info')).toContainText('Ruiz and Sons')
  expect(await unread()).toBe(true)

  await showTab('visible')
  await expect.poll(unread).toBe(false)
})
