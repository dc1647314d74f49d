import { readFileSync } from 'node:fs'
import { Platform } from 'react-native'
import { FILE_PACKAGES, files } from './fakes/files'
import { network, real } from './fakes/network'
import { opened } from './fakes/system'
import { appModule, launch, press, screen, signIn, waitFor } from './harness/phone'
import { elsewhere, newTeam, sendChat } from './harness/stage'

for (const [name, fake] of Object.entries(FILE_PACKAGES)) jest.doMock(name, () => fake)

const MB = 1024 * 1024
const uploads = () => network.log.filter((line) => line.startsWith('UPLOAD'))

function choose(source: string, uri: string, name: string, content: Buffer) {
  files.stored.set(uri, content)
  files.nextPick = [{ uri, name, fileName: name }]
  return press(source)
}

test('checks 8 and 9: a 30 MB PDF is refused on the phone, and a 2 MB photo arrives with its thumbnail', async () => {
  const team = await newTeam()
  const onTheWeb = await elsewhere(team.member)
  const lead = await sendChat(team)
  const stored = async () => (await onTheWeb('GET', `/leads/${lead.id}/attachments`)).items
  launch()
  await signIn(team.owner)
  await press(/Reports/, 'link')
  await screen.findByLabelText('Chat leads: 1')
  await press(/Inbox/, 'link')
  await press(/Dana Ruiz/, 'link')
  await press('Files', 'tab')
  await press('Upload')

  await choose('Choose a document', 'file:///cache/1.pdf', 'Survey.pdf', Buffer.alloc(30 * MB))
  await screen.findByText('This file is too large. The limit is 25 MB.')
  await press('Dismiss Survey.pdf')

  files.cameraAllowed = false
  await press('Take a photo')
  await press('Open settings')
  expect(opened).toEqual(['settings'])

  // The picker has converted the photo, and still reports its old name.
  const photo = Buffer.concat([readFileSync('assets/icon.png')], 2 * MB)
  const choosePhoto = () => choose('Choose a photo', 'file:///cache/2.png', 'Toit été.HEIC', photo)
  let loseSignal!: (error: Error) => void
  files.halfway = new Promise((_, reject) => (loseSignal = reject))
  await choosePhoto()
  await screen.findByText('50%')
  await press('Cancel Toit été.png')
  await waitFor(() => expect(screen.queryByText('50%')).toBeNull())
  await choosePhoto()
  await screen.findByText('50%')
  loseSignal(new Error('The network connection was lost'))
  await screen.findByText(/Can’t reach the server/)
  expect([uploads(), await stored()]).toEqual([[], []])

  files.halfway = null
  await press('Retry')
  await screen.findByText('100%')
  await press('Close')
  const [source] = (await screen.findByTestId('thumbnail')).props.source
  expect((await real.fetch(source.uri)).headers.get('content-type')).toBe('image/webp')
  expect(await stored()).toMatchObject([{ file_name: 'Toit été.png', size_bytes: 2 * MB }])

  await press(/PNG · 2 MB/)
  await press('Open')
  await waitFor(() => expect(opened).toHaveLength(2))
  const [, how, copy] = /^(\S+) (.*\/Toit été\.png)$/.exec(opened[1]!)!
  expect(how).toBe(Platform.OS === 'ios' ? 'share' : 'android.intent.action.VIEW')
  expect(photo.equals(files.stored.get(copy!)!)).toBe(true)

  await appModule<typeof import('@/features/session/session')>('@/features/session/session').signOut()
  expect(files.stored.has(copy!)).toBe(false)
})
