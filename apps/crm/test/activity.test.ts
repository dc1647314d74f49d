import { Platform } from 'react-native'
import { opened, setAppState } from './fakes/system'
import { fireEvent, launch, leaveApp, press, returnToApp, screen, signIn, type, waitFor } from './harness/phone'
import { elsewhere, newTeam, sendChat } from './harness/stage'

const PICKED = new Date(2099, 4, 4, 10, 30)
const MINUTE = 60_000
const realNow = Date.now
afterEach(() => void (Date.now = realNow))
const QUESTION = 'How did it go with Dana Ruiz?'

// Android's two dialogs. Each sets its own part of the time that it was opened with, and leaves the rest.
const NATIVE = '@react-native-community/datetimepicker/src/specs'
const dialog = (answer: (shown: Date) => object) => () => ({
  __esModule: true,
  default: { open: async ({ value }: { value: number }) => answer(new Date(value)) },
})
jest.doMock(
  `${NATIVE}/NativeModuleDatePicker`,
  dialog((shown) => ({ action: 'dateSetAction', timestamp: shown.setFullYear(2099, 4, 4) })),
)
jest.doMock(
  `${NATIVE}/NativeModuleTimePicker`,
  dialog((shown) => ({ action: 'timeSetAction', timestamp: shown.setHours(10, 30, 41) })),
)

async function pickDue() {
  if (Platform.OS === 'ios') {
    return fireEvent(screen.getByLabelText('Due'), 'change', { nativeEvent: { timestamp: PICKED.getTime() + 41_000 } })
  }
  await press(/^Due date/)
  await screen.findByRole('button', { name: /^Due date.*2099/ })
  await press(/^Due time/)
  await screen.findByRole('button', { name: /^Due time.*10:30/ })
}

/** The drag itself runs in native code. This is what the library reports once it has gone far enough. */
async function swipeTask(direction: 'left' | 'right') {
  fireEvent(await screen.findByTestId('task-row'), 'swipeableWillOpen', direction)
}

async function save() {
  await press('Save')
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull())
}

test('a task is timed with the system’s picker and swiped, and a call is logged on coming back', async () => {
  const team = await newTeam()
  const lead = await sendChat(team)
  const colleague = await elsewhere(team.member)
  const tasks = async () => (await colleague('GET', `/leads/${lead.id}/tasks`)).items
  const tasksBecome = (expected: object[]) => waitFor(async () => expect(await tasks()).toMatchObject(expected))
  launch()
  await signIn(team.owner)
  await press(/Dana Ruiz/, 'link')
  await press('Activity', 'tab')

  await press('Add task')
  await type('Title', 'Site visit')
  await pickDue()
  await save()
  await tasksBecome([{ title: 'Site visit', due_at: PICKED.toISOString(), remind_at: PICKED.toISOString() }])

  await swipeTask('left')
  await tasksBecome([])
  await press('Undo')
  await tasksBecome([{ done: false }])
  await swipeTask('right')
  await tasksBecome([{ done: true }])
  await screen.findByRole('button', { name: 'Add next task' })

  // An iPhone may stay merely inactive while another app's sheet is up.
  await press('Text')
  await waitFor(() => expect(opened).toEqual(['sms:3125550142']))
  setAppState('inactive')
  expect(screen.queryByText(QUESTION)).toBeNull()
  returnToApp()
  await screen.findByRole('radio', { name: 'Texted', checked: true })
  await press('Not now')

  // The system closes the app during this call.
  await press('Call')
  await waitFor(() => expect(opened).toContain('tel:3125550142'))
  leaveApp()
  launch()
  await screen.findByText(QUESTION)
  await press('No answer', 'radio')

  // The hour counts from the tap, however long the question has been waiting.
  leaveApp()
  Date.now = () => realNow() + 40 * MINUTE
  returnToApp()
  await press('In 1 hour', 'radio')
  await screen.findByRole('radio', { name: 'In 1 hour', checked: true })
  await save()
  await waitFor(async () =>
    expect(await colleague('GET', `/leads/${lead.id}`)).toMatchObject({
      status: 'prospecting',
      last_contact: { outcome: 'no_answer', author_name: 'Alex Morgan' },
      next_task: { title: 'Call again', remind_offset_min: 0 },
    }),
  )
  expect(Date.parse((await tasks()).find(({ done }: any) => !done).due_at)).toBeGreaterThan(realNow() + 80 * MINUTE)
  expect((await colleague('GET', `/leads/${lead.id}/notes`)).items).toHaveLength(1)
})
