import { readFile } from 'node:fs/promises'
import { textsFromTop } from './support/crm'
import { expect, test } from './support/fixtures'

const DAY_MS = 24 * 60 * 60 * 1000

test('Reports start with no conversion and follow leads live; an export holds the same website', async ({
  crm,
  page,
  account,
}) => {
  const [, gutters] = account.websites
  await crm.open(account.member, '/reports')
  await expect(crm.tile('Conversion: –, 0 of 0')).toBeVisible()

  await account.sendChat({ name: 'José Vega', website_id: gutters.id })
  await account.sendChat({ created_at: new Date(Date.now() - 20 * DAY_MS).toISOString() })
  await account.addLead({ name: '=1+1', phone: '+13125550142', status: 'closed', website_id: gutters.id })
  await expect(crm.tile('Conversion: 33.3%, 1 of 3')).toBeVisible()
  await expect(page.getByRole('img', { name: 'New: 2' })).toBeVisible()
  await crm.expectAccessible()
  await page.getByRole('radio', { name: '7 days' }).click()
  await expect(crm.tile('Conversion: 50.0%, 1 of 2')).toBeVisible()
  await expect(page.getByRole('img', { name: 'New leads per day' }).locator('circle')).toHaveCount(7)

  await page.getByRole('radio', { name: gutters.label }).click()
  await crm.goTo('Leads')
  const saving = page.waitForEvent('download')
  await crm.button('Export').click()
  const lines = (await readFile(await (await saving).path(), 'utf8')).split('\r\n')
  expect(lines.map((line) => line.split(',', 3).join())).toEqual([
    '\ufeffName,Email,Phone',
    "'=1+1,,'+13125550142",
    'José Vega,visitor@example.test,',
    '',
  ])
})

test("the inbox lists other people's events, opens their leads and can be marked read", async ({
  crm,
  page,
  account,
}) => {
  const rows = page.getByTestId('inbox-row').filter({ visible: true })
  const unread = rows.getByRole('img', { name: 'Unread' })
  await crm.open(account.owner, '/inbox')
  await expect(crm.text('Nothing yet')).toBeVisible()

  await account.sendChat({ name: 'Omar Haddad' })
  const { id } = await account.addLead()
  await account.api(account.member, 'PATCH', `/leads/${id}`, { version: 1, status: 'qualified' })
  await expect
    .poll(() => textsFromTop(rows))
    .toEqual([expect.stringMatching(/^Tom Becker.*Maria Lopez.*Qualified/s), expect.stringMatching(/^Omar Haddad/)])
  await expect(crm.place('Inbox')).toHaveAccessibleName('Inbox, 2 unread')
  await crm.expectAccessible()

  await rows.filter({ hasText: 'Tom Becker' }).click()
  await expect(page.getByRole('tabpanel', { name: 'Activity' })).toContainText('Qualified')
  await page.goBack()
  await expect(unread).toHaveCount(1)
  await crm.button('Mark all read').click()
  await expect(unread).toHaveCount(0)
  await expect(crm.place('Inbox')).toHaveAccessibleName('Inbox')
})
