import type { Page, WebSocketRoute } from '@playwright/test'
import type { Account } from './support/account'
import { Crm, textsFromTop } from './support/crm'
import { expect, test } from './support/fixtures'

const SECOND = 1000
const MINUTE = 60 * SECOND
const DAY = 24 * 60 * MINUTE
const fromNow = (milliseconds: number) => new Date(Date.now() + milliseconds).toISOString()

const bannerIn = (page: Page) => page.getByTestId('ring-banner').filter({ visible: true })
const rowsIn = (page: Page) => page.getByTestId('task-row').filter({ visible: true })

function addTask(account: Account, leadId: string, title: string, due_at: string, fields: object = {}) {
  return account.api(account.owner, 'POST', `/leads/${leadId}/tasks`, {
    title,
    due_at,
    remind_offset_min: 0,
    ...fields,
  })
}

/** Makes a task's reminder ring now, for real. On a busy machine the time may pass on the way; then it is set again. */
async function ringNow(account: Account, task: any) {
  const path = `/leads/${task.lead_id}/tasks/${task.id}`
  const lead = task.remind_offset_min * MINUTE
  await expect(() => account.api(account.owner, 'PATCH', path, { due_at: fromNow(lead + SECOND) })).toPass()
}

/** Headless Chromium shows no notifications, so the page's are recorded in their place. */
function recordNotifications(permission: string) {
  const shown: any[] = []
  class Recorded {
    static permission = permission
    open = true
    constructor(
      readonly title: string,
      readonly options: NotificationOptions,
    ) {
      shown.push(this)
    }
    close() {
      this.open = false
    }
  }
  Object.assign(window, { Notification: Recorded, shown })
}

async function notificationsIn(...pages: Page[]) {
  const read = () => (window as any).shown.map(({ title, options, open }: any) => ({ title, body: options.body, open }))
  return (await Promise.all(pages.map((page) => page.evaluate(read)))).flat()
}

test('check 7: a reminder shows in Reminders, rings once across tabs, and stays until answered', async ({
  crm,
  page,
  context,
  account,
}) => {
  await context.addInitScript(recordNotifications, 'granted')
  const sockets: WebSocketRoute[] = []
  await page.routeWebSocket(/socket\.io/, (socket) => void sockets.push(socket.connectToServer()))
  const lead = await account.sendChat()
  await addTask(account, lead.id, 'Yearly check', fromNow(60 * DAY))
  const task = await addTask(account, lead.id, 'Call back', fromNow(20 * MINUTE), { remind_offset_min: 15 })
  await crm.open(account.owner, '/reminders')
  await expect(rowsIn(page).filter({ hasText: 'Call back' })).toContainText(/Dana Ruiz.*Rings.*In your browser/)

  const second = new Crm(await context.newPage())
  await second.page.goto('/reminders')
  await expect(second.text(/In your browser/).first()).toBeVisible()
  await ringNow(account, task)
  await expect(bannerIn(second.page)).toContainText(/Call back.*Dana Ruiz/)
  await expect(crm.place('Reminders, 1 due')).toBeVisible()
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible()
  await expect(bannerIn(page)).toHaveCount(0)
  const notification = { title: 'Call back', body: 'Reminder for Dana Ruiz', open: true }
  await expect.poll(() => notificationsIn(page, second.page)).toEqual([notification])
  await second.expectAccessible()

  await test.step('a snooze is stored, leaves the due time alone, and clears the notification', async () => {
    const stored = () => account.api(account.owner, 'GET', `/leads/${lead.id}/tasks/${task.id}`)
    const { due_at } = await stored()
    await bannerIn(second.page).getByRole('button', { name: 'Snooze' }).click()
    await second.button(/^1 hour/).click()
    await expect(rowsIn(page).filter({ hasText: 'Call back' })).toContainText('Snoozed to')
    await expect(bannerIn(second.page)).toHaveCount(0)
    await expect.poll(() => notificationsIn(page, second.page)).toEqual([{ ...notification, open: false }])
    const snoozed = await stored()
    expect(snoozed).toMatchObject({ due_at, remind_at: snoozed.snoozed_until })
    expect(Math.round((Date.parse(snoozed.remind_at) - Date.parse(due_at)) / (15 * MINUTE))).toBe(3)
  })

  await test.step('one whose push was missed rings on reconnecting, and is still there after a reload', async () => {
    await second.page.close()
    await context.setOffline(true)
    for (const socket of sockets) await socket.close()
    await ringNow(account, task)
    await expect
      .poll(async () => (await account.api(account.owner, 'GET', '/reminders/agenda')).due)
      .toMatchObject([{ unanswered: true }])
    await context.setOffline(false)
    await expect.poll(async () => (await notificationsIn(page)).at(-1)).toEqual(notification)
    await page.reload()
  })

  await test.step('a double tap on Done answers one reminder, and not the next too', async () => {
    await ringNow(account, await addTask(account, lead.id, 'Send quote', fromNow(DAY)))
    await expect(bannerIn(page)).toContainText(/Send quote.*1 more/)
    const done = bannerIn(page).getByRole('button', { name: 'Done' })
    await page.clock.setFixedTime(Date.now() + MINUTE)
    await done.click()
    await expect(bannerIn(page)).toContainText('Call back')
    await done.click()
    await expect(rowsIn(page)).toHaveText([/Call back/, /Yearly check/])
    await expect(bannerIn(page)).toContainText('Call back')
    await page.clock.setSystemTime(Date.now() + 2 * MINUTE)
    await done.click()
    await expect(rowsIn(page)).toHaveText([/Yearly check/])
    await expect(bannerIn(page)).toHaveCount(0)
    await expect(crm.place('Reminders')).toHaveAccessibleName('Reminders')
  })

  await crm.goTo('Settings')
  await crm.button('Send a test reminder').click()
  await expect.poll(() => notificationsIn(page)).toMatchObject([{ title: 'Send quote' }, { title: 'Test reminder' }])
})

test('Remind me fills the Reminders screen, which sorts, filters, snoozes and reads offline', async ({
  crm,
  page,
  context,
  account,
}) => {
  await context.addInitScript(recordNotifications, 'denied')
  const lead = await account.sendChat({ phone: '312 555 0142' })
  await crm.open(account.owner, '/reminders')
  await expect(crm.text('No reminders set.')).toBeVisible()
  await expect(crm.text(/Click the icon beside the address, and allow/)).toBeVisible()

  await crm.button('Choose a lead').click()
  await crm.openLead('Dana Ruiz')
  await crm.button('Remind me').click()
  await crm.button(/^Tomorrow morning/).click()
  await expect(crm.text(/Reminder set for Tomorrow 9:00/)).toBeVisible()
  await crm.backToList()
  await crm.goTo('Reminders')

  await addTask(account, lead.id, 'Send quote', fromNow(4 * DAY))
  await addTask(account, lead.id, 'Order shingles', fromNow(5 * DAY), { remind_offset_min: null })
  await addTask(account, lead.id, 'Site visit', fromNow(6 * DAY), { assignee_id: account.member.id })
  await ringNow(account, await addTask(account, lead.id, 'Call back', fromNow(DAY)))
  await crm.button('Dismiss reminder').click()
  const listed = async () => {
    const items = rowsIn(page).or(page.getByRole('heading', { level: 2 }))
    return (await textsFromTop(items)).map((text) => text.split('\n')[0]).join(', ')
  }
  const mine = 'Overdue, Call back, Tomorrow, Follow up, Later, Send quote'
  await expect.poll(listed).toBe(mine)
  await crm.expectAccessible()

  await page.getByRole('radio', { name: 'Everyone' }).click()
  await page.getByRole('switch', { name: 'Show tasks with no reminder' }).click()
  await expect.poll(listed).toBe(`${mine}, Order shingles, Site visit`)
  await expect(rowsIn(page).filter({ hasText: 'Site visit' })).toContainText('Maria Lopez')

  await test.step('a picked time must be in the future', async () => {
    await crm.button('Snooze Call back').click()
    await crm.button('Pick a time').click()
    await page.getByLabel('Ring at').fill('2020-01-01T09:00')
    await crm.button('Snooze').click()
    await expect(crm.text('Reminder time has passed')).toBeVisible()
    await crm.expectAccessible()
    await page.getByLabel('Ring at').fill('2099-01-01T09:00')
    await crm.button('Snooze').click()
    await page.getByRole('checkbox', { name: 'Complete Send quote' }).click()
    await expect.poll(listed).toBe('Tomorrow, Follow up, Later, Order shingles, Site visit, Call back')
    await expect.poll(async () => (await account.api(account.owner, 'GET', '/reminders')).items.length).toBe(2)
  })

  await test.step('offline it can be read and called from, but not changed', async () => {
    await context.setOffline(true)
    await expect(crm.button('Snooze Follow up')).toBeDisabled()
    await expect(crm.button('Call Dana Ruiz').first()).toBeEnabled()
    await context.setOffline(false)
  })

  await page.getByRole('link', { name: /^Follow up/ }).click()
  await expect(page).toHaveURL(new RegExp(`/leads/${lead.id}\\?tab=activity&task=`))
})
