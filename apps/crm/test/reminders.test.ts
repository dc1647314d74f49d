import { background, BackgroundTask } from './fakes/background'
import { network } from './fakes/network'
import { centre } from './fakes/notifications'
import { opened } from './fakes/system'
import {
  currentPath,
  kill,
  launch,
  leaveApp,
  press,
  returnToApp,
  rowsFromTop,
  runInBackground,
  screen,
  signIn,
  type,
  waitFor,
} from './harness/phone'
import { elsewhere, newTeam, sendChat } from './harness/stage'

const MINUTE = 60_000
const { Success, Failed } = BackgroundTask.BackgroundTaskResult
const serverNow = Date.now
const inMinutes = (minutes: number) => new Date(serverNow() + minutes * MINUTE).toISOString()
const armedTitles = () => centre.waiting().map(({ content }) => content.title)
const rungTitles = () => centre.history.map(({ request }) => request.content.title)

/** Moves the phone's clock alone, so the server must cope with a phone that is ahead of it. */
async function phoneClockAt(minutes: number) {
  Date.now = () => serverNow() + minutes * MINUTE
  await centre.ringDue()
}
afterEach(() => void (Date.now = serverNow))

async function withLead() {
  const team = await newTeam()
  const lead = await sendChat(team)
  const web = await elsewhere(team.owner)
  const tasks = `/leads/${lead.id}/tasks`
  const add = (title: string, minutes: number) =>
    web('POST', tasks, { title, due_at: inMinutes(minutes), remind_offset_min: 0 })
  const shownFor = (task: any) => centre.tray.get(task.local_notification_id)!
  return { team, lead, web, tasks, add, shownFor }
}

test('check 7: a task due in 20 minutes with a 15-minute reminder rings 5 minutes later, and its buttons work', async () => {
  const { team, lead, web, tasks, add, shownFor } = await withLead()
  launch()
  await signIn(team.owner)
  await press(/Dana Ruiz/, 'link')
  await press('Activity', 'tab')
  await press('Add task')
  await type('Title', 'Call back in 20 minutes')
  await press(/^Set due to/)
  await press('15 min before', 'radio')
  await press('Save')
  await screen.findByText(/Set on your phone/)
  const [task] = (await web('GET', tasks)).items
  expect(centre.waiting()).toMatchObject([
    {
      identifier: task.local_notification_id,
      content: { title: task.title, body: 'Reminder for Dana Ruiz', categoryIdentifier: 'reminder' },
      trigger: { date: new Date(task.remind_at), channelId: 'reminders' },
    },
  ])
  const opensApp = { options: { opensAppToForeground: true } }
  expect(centre.categories.get('reminder')).toMatchObject(
    ['Done', 'Snooze', 'Call'].map((buttonTitle) => ({ buttonTitle, ...opensApp })),
  )

  // Made on the web, they are armed here; completed there, one is cancelled.
  const [quote, visit, dropped] = [await add('Send quote', 7), await add('Visit', 8), await add('Dropped', 9)]
  await waitFor(() => expect(armedTitles()).toEqual([task.title, 'Send quote', 'Visit', 'Dropped']))
  await web('PATCH', `${tasks}/${dropped.id}`, { done: true })
  await waitFor(() => expect(armedTitles()).not.toContain('Dropped'))
  await press('Back')
  await press(/Reminders/, 'link')
  await screen.findByText('Show tasks with no reminder')
  await waitFor(() => expect(screen.getAllByTestId('task-row')).toHaveLength(3))
  expect(rowsFromTop('task-row')[0]).toHaveTextContent(/Call back.*Dana Ruiz.*Rings/)

  kill()
  network.setConnected(false)
  await phoneClockAt(3.5)
  expect(rungTitles()).toEqual([])
  await phoneClockAt(6)
  expect(rungTitles()).toEqual([task.title])
  await phoneClockAt(10)

  // From a cold start with no network, Done says that it was not saved.
  centre.tap(shownFor(task), 'done')
  launch()
  await screen.findByText('Not marked as done. You are offline.')
  expect(currentPath()).toBe(`/leads/${lead.id}`)
  expect(await screen.findByRole('tab', { name: 'Activity' })).toBeSelected()
  network.setConnected(true)
  await press('Retry')
  await waitFor(async () => expect((await web('GET', `${tasks}/${task.id}`)).done).toBe(true))

  const quoteNotification = shownFor(quote)
  centre.tap(quoteNotification, 'call')
  await waitFor(() => expect(opened).toEqual(['tel:3125550142']))
  // The question after the call is about that reminder's task, though another is due sooner. It gives way to Snooze.
  await web('POST', tasks, { title: 'Long overdue', due_at: inMinutes(-600) })
  leaveApp()
  returnToApp()
  const completesQuote = { name: 'Complete “Send quote”', checked: true }
  await screen.findByRole('switch', completesQuote)
  centre.tap(quoteNotification, 'snooze')
  await screen.findByText('Dana Ruiz · Send quote')
  expect(screen.queryByRole('switch', completesQuote)).toBeNull()
  await press(/^1 hour/)
  await screen.findByText(/^How did it go/)
  await press('Not now')
  await waitFor(() => expect(armedTitles()).toEqual(['Send quote']))
  const snoozed = await web('GET', `${tasks}/${quote.id}`)
  expect(snoozed.due_at).toBe(quote.due_at)
  expect(centre.waiting()[0]!.trigger.date).toEqual(new Date(snoozed.snoozed_until))

  // A colleague finishes one that is on show: it is cleared, and a tap that came just before says who did it.
  const visitNotification = shownFor(visit)
  await (
    await elsewhere(team.member)
  )('PATCH', `${tasks}/${visit.id}`, { done: true })
  await waitFor(() => expect(centre.tray.size).toBe(0))
  centre.tap(visitNotification, 'done')
  await screen.findByText('Already done by Maria Lopez')
  expect(rungTitles()).toEqual([task.title, 'Send quote', 'Visit'])
})

test('once allowed, the soonest 60 of 100 are armed, refilled in the background, and cancelled at sign-out', async () => {
  const { team, web, tasks, add } = await withLead()
  const titles = Array.from({ length: 100 }, (_, index) => `Call ${index}`)
  const all = await Promise.all(titles.map((title, index) => add(title, 60 + index * 10)))
  const agenda = () => web('GET', '/reminders/agenda')
  centre.answer = 'denied'
  launch()
  const { Platform } = require('react-native')
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  await signIn(team.owner)
  await press(/Reminders/, 'link')
  await press('Open settings')
  expect(opened).toEqual(['settings'])
  await waitFor(async () => expect(await agenda()).toMatchObject({ phone: 'without_push', armed: [] }))
  expect(armedTitles()).toEqual([])

  // With notifications off, the app itself shows what falls due.
  const soon = await add('Very soon', 10)
  await waitFor(() => web('PATCH', `${tasks}/${soon.id}`, { due_at: inMinutes(1 / 60) }))
  await screen.findByRole('link', { name: 'Reminders, 1 due' })
  await press('Dismiss reminder')
  await waitFor(async () => expect((await agenda()).due).toMatchObject([{ unanswered: false }]))

  leaveApp()
  centre.permission = 'granted'
  returnToApp()
  await waitFor(async () => expect((await agenda()).armed).toHaveLength(60))
  expect(armedTitles()).toEqual(titles.slice(0, 60))
  if (Platform.OS === 'android') {
    await press('Alarm settings')
    expect(opened.at(-1)).toBe('android.settings.REQUEST_SCHEDULE_EXACT_ALARM package:app.leadcrm')
  } else {
    expect(screen.queryByText('Alarm settings')).toBeNull()
  }

  kill()
  await phoneClockAt(85)
  await web('DELETE', `${tasks}/${all[3].id}`)
  expect(await runInBackground()).toEqual([Success])
  expect(armedTitles()).toEqual(titles.slice(4, 64))

  network.setConnected(false)
  await phoneClockAt(115)
  expect(await runInBackground()).toEqual([Failed])
  expect(armedTitles()).toEqual(titles.slice(6, 66))
  expect(rungTitles()).toEqual(['Call 0', 'Call 1', 'Call 2', 'Call 4', 'Call 5'])

  // Offline, the list can be read, the test reminder rings, and signing out silences the phone.
  launch()
  await press(/Reminders/, 'link')
  await screen.findByText('Overdue')
  await screen.findByText('Very soon')
  await press(/Settings/, 'link')
  await press('Send a test reminder')
  await screen.findByText(/will ring in 5 seconds/)
  await phoneClockAt(115.1)
  expect(rungTitles().at(-1)).toBe('Test reminder')
  await press('Sign out')
  await screen.findByText('Sign out?')
  await press('Sign out')
  await waitFor(() => expect([centre.scheduled.size, centre.tray.size, background.registered.size]).toEqual([0, 0, 0]))
})
