import { network } from './fakes/network'
import { centre } from './fakes/notifications'
import { disk } from './fakes/storage'
import { opened } from './fakes/system'
import {
  appModule,
  connections,
  currentPath,
  fireEvent,
  kill,
  launch,
  leaveApp,
  press,
  returnToApp,
  rowsFromTop,
  screen,
  signIn,
  suspendApp,
  type,
  waitFor,
  within,
} from './harness/phone'
import { control, elsewhere, newTeam, refreshWith, sendChat, updateChat } from './harness/stage'

const relayed = (): Promise<any[]> => control('relay', { token: centre.deviceToken })
const trayTitles = () => [...centre.tray.values()].map(({ request }) => request.content.title)
const stored = () => JSON.stringify([...disk.asyncStorage])

async function relayedNumber(count: number) {
  await waitFor(async () => expect(await relayed()).toHaveLength(count))
  return (await relayed())[count - 1]
}

async function openRow(name: string) {
  fireEvent.press(await screen.findByRole('link', { name: new RegExp(name) }))
}

async function signOut() {
  await press(/Settings/, 'link')
  await press('Sign out')
  await screen.findByText('Sign out?')
  await press('Sign out')
}

test('checks 2, 5 and 10: a live chat lead, a refused form and a conflict', async () => {
  const team = await newTeam({ websites: 1 })
  const onTheWeb = await elsewhere(team.member)
  await sendChat(team, { name: 'Omar Haddad' })
  launch()
  await signIn(team.owner)
  await screen.findByText('Omar Haddad')

  const said = ['Water is coming through the ceiling', 'When can we call you?', 'Any time today']
  const messages = said.map((text, at) => ({
    sender: at === 1 ? 'operator' : 'visitor',
    text,
    sent_at: `2027-01-04T10:0${at}:00Z`,
  }))
  const lead = await sendChat(team, { messages: [messages[2], messages[0], messages[1]] })
  await waitFor(() => expect(rowsFromTop('lead-row')[0]).toHaveTextContent(/Dana Ruiz/))
  expect(within(rowsFromTop('lead-row')[0]!).getByLabelText('Unread')).toBeOnTheScreen()
  expect(await screen.findByTestId('alert-banner')).toHaveTextContent(/Dana Ruiz/)

  await press('Add lead')
  await type('Name', 'Walk-in')
  await press('Save')
  await screen.findByText('Add an email or phone')
  expect((await onTheWeb('GET', '/leads')).items).toHaveLength(2)
  await press('Cancel')
  await press('Discard')

  await openRow('Dana Ruiz')
  await press('Transcript', 'tab')
  await screen.findByText(said[2]!)
  const bubbles = screen.getAllByText(new RegExp(`^(${said.join('|').replace('?', '\\?')})$`))
  said.forEach((text, at) => expect(bubbles[at]).toHaveTextContent(text))

  await press('Info', 'tab')
  await press('Edit')
  await type('Company', 'Ruiz Bakery')
  await onTheWeb('PATCH', `/leads/${lead.id}`, { version: lead.version, name: 'Dana Ruiz-Ortega' })
  await press('Save')
  await screen.findByText('This lead was changed elsewhere')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Ruiz-Ortega')
  await press('Re-apply my changes')
  await press('Save')
  await waitFor(() => expect(currentPath()).toBe(`/leads/${lead.id}`))
  expect(await onTheWeb('GET', `/leads/${lead.id}`)).toMatchObject({ name: 'Dana Ruiz-Ortega', company: 'Ruiz Bakery' })
})

test('check 3: a relayed push opens its lead, when suspended, killed or expired, and alerts once', async () => {
  const team = await newTeam()
  launch()
  await signIn(team.owner)
  await press(/Settings/, 'link')
  await screen.findByText('Alerts arrive even when the app is closed')

  // On screen it comes both ways, and only the banner shows.
  await sendChat(team, { name: 'Omar Haddad' })
  await screen.findByTestId('alert-banner')
  await press('Dismiss alert')
  await centre.deliverRelayed(await relayedNumber(1))

  // Just off screen the socket still lives, and only the system shows it.
  leaveApp()
  await sendChat(team, { name: 'Priya Nair' })
  await centre.deliverRelayed(await relayedNumber(2))

  suspendApp()
  const dana = await sendChat(team)
  await centre.deliverRelayed(await relayedNumber(3))
  expect(trayTitles()).toEqual([expect.stringContaining('Priya Nair'), expect.stringContaining('Dana Ruiz')])
  const before = connections()
  centre.tap(centre.history[1]!)
  returnToApp()
  await screen.findByRole('heading', { name: 'Dana Ruiz' })
  expect(currentPath()).toBe(`/leads/${dana.id}`)
  await waitFor(() => expect(connections()).toBeGreaterThan(before))
  expect(screen.queryByTestId('alert-banner')).toBeNull()

  suspendApp()
  kill()
  const tom = await sendChat(team, { name: 'Tom Becker' })
  await centre.deliverRelayed(await relayedNumber(4))
  await control('end-sessions', { user_id: team.owner.id })
  centre.tap(centre.history[2]!)
  launch()
  await screen.findByText('Your session has ended')
  await signIn(team.owner)
  await screen.findByRole('heading', { name: 'Tom Becker' })
  expect(currentPath()).toBe(`/leads/${tom.id}`)
  expect(centre.history).toHaveLength(3)
  expect(centre.lastResponse).toBeNull()
})

test('without a native token: notifications from the socket, and what was missed, once', async () => {
  const team = await newTeam()
  centre.answer = 'denied'
  centre.hasPushKeys = false
  launch()
  await signIn(team.owner)
  await press(/Settings/, 'link')
  await screen.findByText('Notification permission was refused')
  await press('Open settings')
  expect(opened).toEqual(['settings'])
  leaveApp()
  centre.permission = 'granted'
  returnToApp()
  await screen.findByText('Alerts arrive only while the app is open')
  await waitFor(() => expect(connections()).toBe(2))

  leaveApp()
  const dana = await sendChat(team)
  await updateChat(team, dana.id, { company: 'Ruiz Bakery' })
  await waitFor(() => expect(centre.history).toHaveLength(2))
  await updateChat(team, dana.id, { company: 'Ruiz and Daughters' })
  await waitFor(() => expect(centre.history).toHaveLength(3))
  expect(centre.history.map(({ request }) => request.content.sound)).toEqual([true, true, false])
  expect(centre.tray.size).toBe(2)

  // Dana's pushes are still unread, so the server offers them again, with these two.
  suspendApp()
  kill()
  await sendChat(team, { name: 'Omar Haddad' })
  await sendChat(team, { name: 'Priya Nair' })
  launch()
  expect(await screen.findByTestId('alert-banner')).toHaveTextContent(/^2 new leads(?! and)/)
  await press('Dismiss alert')

  // A feature can take a type of push for itself.
  const taken = { show: jest.fn(), open: jest.fn() }
  appModule<typeof import('@/features/alerts/delivery')>('@/features/alerts/delivery').takeOverPushes('updated', taken)
  suspendApp()
  await updateChat(team, dana.id, { company: 'Ruiz Ltd' })
  returnToApp()
  await waitFor(() => expect(taken.show).toHaveBeenCalledTimes(1))
  expect(screen.queryByTestId('alert-banner')).toBeNull()
  centre.tap(centre.history[2]!, 'snooze')
  expect(taken.open).toHaveBeenCalledWith(expect.objectContaining({ lead_id: dana.id, action: 'snooze' }))
})

test('check 11: leads stay readable offline, after a restart too; then the phone changes hands', async () => {
  const [team, otherTeam] = await Promise.all([newTeam(), newTeam()])
  await sendChat(team, { company: 'Ruiz Bakery' })
  launch()
  await signIn(team.owner)
  await screen.findByText('Dana Ruiz')
  await press('Add lead')
  await type('Name', 'Half-typed name')
  await waitFor(() => expect(stored()).toMatch(/Half-typed name/))
  await sendChat(team, { name: 'Omar Haddad' })
  await waitFor(() => expect(stored()).toMatch(/Omar Haddad/))
  suspendApp()
  await centre.deliverRelayed(await relayedNumber(1))

  network.setConnected(false)
  launch()
  await openRow('Dana Ruiz')
  await press('Info', 'tab')
  await screen.findByText('Ruiz Bakery')
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled()
  network.setConnected(true)
  await waitFor(() => expect(screen.getByRole('button', { name: 'Edit' })).toBeEnabled())
  network.setConnected(false)
  await waitFor(() => expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled())
  await press('Back')

  const cleanUp = jest.fn()
  appModule<typeof import('@/features/session/sign-out-hooks')>('@/features/session/sign-out-hooks').onSignOut(cleanUp)
  const { refreshToken } = JSON.parse(disk.keychain.get('session')!)
  expect(centre.tray.size).toBe(1)
  await signOut()
  await screen.findByText('Sign in to Lead CRM')
  await waitFor(() => expect(stored()).toBe('[]'))
  expect(centre.tray.size).toBe(0)
  expect(cleanUp).toHaveBeenCalledTimes(1)

  // The server hears of it once the network is back.
  network.setConnected(true)
  await waitFor(() => expect(disk.keychain.size).toBe(0))
  await expect(refreshWith(refreshToken)).rejects.toThrow('401')

  await signIn(otherTeam.owner)
  await press(/Settings/, 'link')
  await screen.findByText('Alerts arrive even when the app is closed')
  await sendChat(team, { name: 'For the first user' })
  await sendChat(otherTeam, { name: 'For the second user' })
  expect((await relayedNumber(2)).title).toContain('For the second user')
  await press(/Leads/, 'link')
  await waitFor(() => expect(screen.getByTestId('lead-row')).toHaveTextContent(/For the second user/))
  await press('Add lead')
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('')
  expect(stored()).not.toMatch(new RegExp(`${team.owner.id}|Dana|Half-typed`))
})
