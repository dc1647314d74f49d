import { network } from './fakes/network'
import { disk } from './fakes/storage'
import { opened } from './fakes/system'
import { fireEvent, launch, leaveApp, press, returnToApp, screen, signIn, waitFor } from './harness/phone'
import { newTeam, sendChat, updateChat } from './harness/stage'

const copy = jest.fn(async (_text: string) => true)
const shareInline = jest.fn(async (_content: { message: string }) => ({}))
const shareFile = jest.fn(async (_uri: string, _options: object) => {})
jest.doMock('expo-clipboard', () => ({ setStringAsync: copy }))
jest.doMock('expo-sharing', () => ({ shareAsync: shareFile }))
jest.doMock('react-native/Libraries/Share/Share', () => ({ __esModule: true, default: { share: shareInline } }))

const LITERAL = '   a_b_c@example.test 20*30*2 <b>hi</b>\nsecond line'
const said = (text: string, minute: number) => ({ sender: 'visitor', text, sent_at: `2026-03-12T15:0${minute}:00Z` })

test('a chat fetched ahead is read after a restart offline: long press, links and sharing', async () => {
  const team = await newTeam()
  const lead = await sendChat(team, {
    messages: [
      said(LITERAL, 0),
      said('رقمي 312-555-0142', 0),
      said('Ring 312-555-0188 ext 4, see https://photos.example.test/roof or javascript:alert(1)', 1),
    ],
  })
  launch()
  await signIn(team.owner)
  await waitFor(() => expect([...disk.asyncStorage.keys()].join()).toContain(`${lead.id}","mentions`))

  network.connected = false
  launch(`/leads/${lead.id}?tab=transcript`)
  fireEvent(await screen.findByText(/second line/), 'longPress')
  await press('Copy message')
  await screen.findByText('Message copied')
  expect(copy.mock.calls).toEqual([[LITERAL]])

  // A link keeps the touch from its bubble, and must open the same sheet itself.
  const phone = screen.getByRole('link', { name: '312-555-0188 ext 4' })
  phone.props.onLongPress()
  await press('Copy message')
  expect(copy).toHaveBeenLastCalledWith(expect.stringMatching(/^Ring 312/))
  expect(opened).toEqual([])

  // Isolated, or its groups would be drawn from right to left.
  expect(screen.getByText('\u2066312-555-0142\u2069')).toBeTruthy()

  await press('Share this chat')
  await press('Share as text')
  expect(shareInline.mock.calls).toEqual([[{ message: expect.stringContaining(`\n${LITERAL}\n`) }]])
  await waitFor(() => expect(screen.queryByText('Share as text')).toBeNull())

  network.setConnected(true)
  await updateChat(team, lead.id, { messages: [2, 3, 4].map((minute) => said('long '.repeat(4000), minute)) })
  await screen.findByText(/6 messages/)
  await press('Share this chat')
  await press('Share as text')
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1))
  const [uri] = shareFile.mock.calls[0]!
  expect(decodeURI(uri)).toMatch(/Chat with Dana Ruiz\.txt$/)
  expect(await new (require('expo-file-system').File)(uri).text()).toContain(LITERAL)

  expect(screen.queryByRole('link', { name: /javascript/ })).toBeNull()
  await press('https://photos.example.test/roof', 'link')
  await press('a_b_c@example.test', 'link')
  await press('312-555-0188 ext 4', 'link')
  expect(opened).toEqual(['https://photos.example.test/roof', 'mailto:a_b_c@example.test', 'tel:+13125550188,4'])
  leaveApp()
  returnToApp()
  await screen.findByText('Voicemail')
})
