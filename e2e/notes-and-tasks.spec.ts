import type { Route } from '@playwright/test'
import { ActivityPane } from './support/activity'
import { ChatPane, said } from './support/chat'
import { Crm } from './support/crm'
import { expect, test } from './support/fixtures'

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString()
const activityOf = (lead: { id: string }) => `/leads/${lead.id}?tab=activity`

test('two colleagues keep notes and tasks on one lead', async ({ crm, secondCrm, page, account }) => {
  const [alex, maria] = [new ActivityPane(crm), new ActivityPane(secondCrm)]
  const lead = await account.sendChat()
  const api = (method: string, path: string, body?: object) =>
    account.api(account.owner, method, `/leads/${lead.id}${path}`, body)
  const late = await api('POST', '/tasks', { title: 'Send the quote', due_at: inHours(-30) })
  await Promise.all([crm.open(account.owner, activityOf(lead)), secondCrm.open(account.member, activityOf(lead))])

  await test.step('a note is counted, never cut, and seen live', async () => {
    await alex.start('Add note')
    await crm.field('Note').fill('   ')
    await crm.button('Save').click()
    await expect(alex.sheet).toContainText('Write something before saving')
    await crm.field('Note').fill('🏠'.repeat(5000))
    await expect(alex.sheet).toContainText('5,000 / 5,000')
    await crm.field('Note').fill('x'.repeat(5001))
    await crm.button('Save').click()
    await expect(alex.sheet).toContainText('5,001 / 5,000. Too long to save')
    await expect(crm.field('Note')).toHaveValue('x'.repeat(5001))
    await crm.field('Note').fill('Gate code 4471\nPartner: (312) 555-0177 https://example.test/roof')
    await page.keyboard.press('ControlOrMeta+Enter')
    await expect(maria.entry('Gate code')).toContainText('Alex Morgan added a note')
    await expect(maria.entry('added a note').getByRole('link')).toHaveText([
      '(312) 555-0177',
      'https://example.test/roof',
    ])
  })

  await test.step('its author edits it, anyone pins it, and a delete is undone', async () => {
    await alex.act(alex.entry('Gate code'), 'Edit')
    await crm.field('Note').fill('Gate code 4417')
    await alex.save()
    await expect(maria.entry('Gate code 4417')).toContainText('edited')
    await maria
      .entry('Gate code')
      .getByRole('button', { name: /^Actions/ })
      .click()
    await expect(maria.sheet.getByRole('button', { name: /Edit|Delete|Pin/ })).toHaveText(['Pin to top'])
    await secondCrm.button('Pin to top').click()
    await alex.act(alex.panel.getByTestId('pinned-note'), 'Delete')
    await crm.button('Undo').click()
    for (const { panel } of [alex, maria])
      await expect(panel.getByTestId('pinned-note')).toContainText('Gate code 4417')
  })

  await test.step('a task takes its time from its title, and is given to a colleague', async () => {
    await alex.start('Add task')
    await alex.choose('In 1 hour')
    await alex.choose('1 day before')
    await expect(alex.sheet).toContainText('Reminder time has passed')
    await crm.field('Title').fill('Call back tomorrow 2pm')
    await crm.button(/^Set due to Tomorrow 2:00/).click()
    await expect(crm.field('Title')).toHaveValue('Call back')
    await expect(page.getByLabel('Due', { exact: true })).toHaveValue(/T14:00$/)
    await alex.choose('15 min before')
    await expect(alex.sheet).toContainText(/Rings Tomorrow 1:45/)
    await alex.choose('Maria Lopez')
    await alex.expectUsable(alex.sheet)
    await crm.button('Save').dblclick()
    await expect(maria.task('Call back')).toContainText(/Tomorrow 2:00.PM · You.*Rings 1:45/)
    await expect(alex.sheet).toBeHidden()
    expect(await alex.taskTitles()).toEqual(['Send the quote', 'Call back'])
    await alex.expectUsable(alex.panel)
  })

  await test.step('an overdue task is moved and moved back, then renamed while it is being completed', async () => {
    await alex.act(alex.task('Send the quote'), 'Due tomorrow morning')
    await expect(alex.task('Send the quote')).toContainText('Tomorrow 9:00')
    await crm.button('Undo').click()
    await expect(alex.task('Send the quote')).toContainText('Overdue')
    await alex
      .task('Send the quote')
      .getByRole('button', { name: /^Send the quote/ })
      .click()
    await crm.field('Title').fill('Post the quote')
    await maria.task('Send the quote').getByRole('checkbox').press('Space')
    await expect(alex.entry('Maria Lopez completed a task')).toBeVisible()
    await alex.save()
    await expect(maria.entry('You completed a task')).toContainText('Post the quote')
    expect(await api('GET', `/tasks/${late.id}`)).toMatchObject({ done: true, due_at: late.due_at })
  })

  await test.step('filters, reopening and deleting', async () => {
    await alex.choose('History')
    await expect(alex.panel.getByTestId('history-entry')).toHaveText([/Chat lead from/])
    await alex.choose('Notes')
    await expect(alex.panel.getByTestId(/history-entry|task-row|pinned-note/)).toHaveText([/Gate code/])
    await alex.choose('Tasks')
    await alex.act(alex.entry('Post the quote'), 'Reopen')
    await expect(maria.task('Post the quote')).toBeVisible()
    await alex.act(alex.task('Post the quote'), 'Delete')
    await expect.poll(() => maria.taskTitles()).toEqual(['Call back'])
  })
})

test('nothing typed is lost, and a long history pages and can be linked into', async ({
  crm,
  page,
  context,
  account,
  stage,
}) => {
  const pane = new ActivityPane(crm)
  const [dana, omar] = [await account.sendChat(), await account.sendChat({ name: 'Omar Haddad' })]
  const notes = async () => (await account.api(account.member, 'GET', `/leads/${dana.id}/notes`)).items
  const old = []
  for (let n = 0; n < 60; n++) {
    old.push(await account.api(account.member, 'POST', `/leads/${omar.id}/notes`, { body: `Visit ${n}.` }))
  }
  const nextSave = (answer: (route: Route) => Promise<void>) =>
    page.route(`**/api/leads/${dana.id}/notes`, answer, { times: 1 })
  await crm.open(account.owner, activityOf(dana))

  await test.step('a draft is on its own lead alone, after a restart too', async () => {
    await pane.start('Add note')
    await crm.field('Note').fill('Wants slate')
    await crm.button('Close').click()
    await pane.start('Add task')
    await crm.field('Title').fill('Order slate')
    await page.goto(`${activityOf(omar)}&note=${old[20].id}`)
    await expect(pane.highlighted).toContainText('Visit 20.')
    await expect(pane.highlighted).toBeInViewport()
    await pane.start('Add note')
    await expect(crm.field('Note')).toHaveValue('')
  })

  await test.step('a link reaches past the first page, and the rest loads on scrolling', async () => {
    await page.goto(`${activityOf(omar)}&note=${old[2].id}`)
    await expect(pane.highlighted).toContainText('Visit 2.')
    await expect(pane.highlighted).toBeInViewport()
    await expect(pane.drafts).toHaveCount(0)
    await expect(async () => {
      await pane.panel
        .locator('div[tabindex="0"]:not([role])')
        .first()
        .evaluate((list) => void (list.scrollTop = 1e6))
      await expect(pane.entry('Chat lead from')).toBeInViewport({ timeout: 400 })
    }).toPass({ intervals: [0], timeout: 30_000 })
  })

  await test.step('drafts outlast the session and the network', async () => {
    await stage.control('end-sessions', { user_id: account.owner.id })
    await expect(crm.button('Sign in')).toBeVisible()
    await crm.open(account.owner, activityOf(dana))
    await expect(pane.drafts).toHaveCount(2)
    await pane.drafts.filter({ hasText: 'Order slate' }).click()
    await crm.button('Discard').click()
    await pane.start('Add note')
    await expect(crm.field('Note')).toHaveValue('Wants slate')
    await context.setOffline(true)
    await expect(pane.sheet).toContainText("You can't save while offline")
    await expect(crm.button('Save')).toBeDisabled()
    await context.setOffline(false)
  })

  await test.step('a save shows at once, and a refusal gives the text back', async () => {
    const held = new Promise<Route>((hold) => void nextSave(async (route) => hold(route)))
    await pane.save()
    await expect(pane.entry('Wants slate')).toBeVisible()
    await expect(pane.drafts).toHaveCount(0)
    await (await held).fulfill({ status: 429, json: { code: 'rate_limited', message: 'Too many requests.' } })
    await expect(crm.text('Note not saved. Too many requests.')).toBeVisible()
    await expect(pane.entry('Wants slate')).toHaveCount(0)
    await expect(pane.drafts).toContainText('Wants slate')
  })

  await test.step('a retry after a lost reply makes one note, with the latest text', async () => {
    const held = new Promise<Route>((hold) => void nextSave(async (route) => hold(route)))
    await pane.drafts.click()
    await pane.save()
    await (await held).fetch()
    await (await held).abort()
    await pane.drafts.click()
    await expect(crm.field('Note')).toBeFocused()
    await page.keyboard.type(', in grey')
    await pane.save()
    await expect.poll(notes).toMatchObject([{ body: 'Wants slate, in grey' }])
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft/')
    await page.reload()
    await expect(pane.entry('Wants slate')).toHaveCount(1)
    await expect(pane.drafts).toHaveCount(0)
  })

  await test.step('a draft that was saved after all, or in another tab, is not offered again', async () => {
    const held = new Promise<Route>((hold) => void nextSave(async (route) => hold(route)))
    await pane.start('Add note')
    await crm.field('Note').fill('Dog in the yard')
    await pane.save()
    await (await held).fetch()
    await page.reload()
    await expect(pane.entry('Dog in the yard')).toBeVisible()
    await expect(pane.drafts).toHaveCount(0)

    const other = new ActivityPane(new Crm(await context.newPage()))
    await other.crm.page.goto(activityOf(dana))
    await other.start('Add note')
    await other.crm.field('Note').fill('Ladder is in the shed')
    await expect(pane.drafts).toContainText('Ladder is in the shed')
    await other.save()
    await expect(pane.drafts).toHaveCount(0)
    await pane.start('Add note')
    await expect(crm.field('Note')).toHaveValue('')
  })
})

test('from an alert to a logged call, and from the chat to the next step', async ({
  crm,
  secondCrm,
  page,
  account,
}) => {
  const [pane, chat] = [new ActivityPane(crm), new ChatPane(page)]
  // The browser has no dialler to hand a call to.
  await page.addInitScript(() =>
    (window as any).navigation.addEventListener(
      'navigate',
      (event: any) => event.destination.url.startsWith('tel:') && event.preventDefault(),
    ),
  )
  await account.addLead()
  await account.api(account.member, 'PATCH', '/me', { push_new: false, push_updated: false })
  await Promise.all([crm.open(account.owner), secondCrm.open(account.member)])
  await expect(crm.row('Tom Becker')).toContainText('Waiting')
  const lead = await account.sendChat({
    phone: '312 555 0142',
    messages: [
      said('visitor', 'The roof is 18 years old.', inHours(0), { id: 'age' }),
      said('visitor', 'Please call me tomorrow at 2pm', inHours(0), { id: 'when' }),
    ],
  })
  const row = secondCrm.row('Dana Ruiz')

  await test.step('five taps', async () => {
    await page.getByTestId('alert-banner').getByText('New lead: Dana Ruiz').click()
    await crm.button('Call').click()
    await pane.choose('Voicemail')
    await pane.choose('Tomorrow morning')
    await pane.expectUsable(pane.sheet)
    await pane.save()
    for (const words of ['Voicemail · Alex', 'Call again · Tomorrow', 'Prospecting'])
      await expect(row).toContainText(words)
    const { next_task } = await account.api(account.owner, 'GET', `/leads/${lead.id}`)
    expect(next_task).toMatchObject({ remind_at: next_task.due_at, assignee_id: account.owner.id })
    await expect(await crm.tab('Info')).toContainText(/Call againTomorrow 9:00.*Last contact: Voicemail · Alex Morgan/)
  })

  await test.step('completing the last task offers the next, and a colleague who is given it is alerted', async () => {
    await crm.tab('Activity')
    await expect(pane.entry('You called · Voicemail')).toBeVisible()
    await expect(pane.entry('You moved New to Prospecting')).toBeVisible()
    await pane.task('Call again').getByRole('checkbox').click()
    await crm.button('Add next task').click()
    await crm.field('Title').fill('Visit')
    await page.getByLabel('Due', { exact: true }).fill('2099-05-04T10:30')
    await pane.choose('Maria Lopez')
    await crm.button('Save').click()
    await secondCrm.text('Alex Morgan gave you a task').click()
    await expect(new ActivityPane(secondCrm).highlighted).toContainText(/VisitMay 4, 2099, 10:30.AM · You/)
    await secondCrm.backToList()
    await expect(row).toContainText('Visit · May 4, 2099')
  })

  await test.step('a message becomes a note and a task, each linked both ways', async () => {
    await crm.tab('Transcript')
    await crm.button('Create task').click()
    await pane.save()
    await expect(page.getByRole('link', { name: 'View task' })).toBeVisible()
    const message = chat.line('The roof is 18 years old.')
    await (crm.wide ? message.hover() : chat.longPress(message))
    await crm.button('Add as note').click()
    await crm.field('Your comment (optional)').fill('Likely a full replacement')
    await pane.save()
    await page.getByRole('link', { name: 'In a note' }).click()
    await expect(pane.highlighted).toContainText('Likely a full replacement')
    await pane.highlighted.getByRole('link', { name: 'The roof is 18 years old.' }).click()
    await expect(chat.pointed).toContainText('The roof is 18 years old.')
    await page.getByRole('link', { name: 'In a task' }).click()
    await expect(pane.highlighted).toContainText(/Follow up with Dana RuizTomorrow 2:00.*Please call me/)
  })

  await test.step('closing the lead asks about its open tasks', async () => {
    await crm
      .button(/^Status/)
      .first()
      .click()
    await pane.choose('Closed')
    await crm.button('Mark them done').click()
    await expect(pane.entry('You completed a task')).toHaveCount(3)
    await expect(row).not.toContainText(/Visit|Follow up/)
    await expect(row).toContainText('Voicemail · Alex')
  })
})
