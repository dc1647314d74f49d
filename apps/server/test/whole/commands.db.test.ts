import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { readSettings } from '../../src/core/settings'
import { clientOf } from '../client'
import { freshEnvironment } from '../harness'
import { launch, leadcrm, leadcrmJson } from '../processes'

const env = await freshEnvironment()
const server = await launch(env)
afterAll(() => server.stop())
const anonymous = clientOf(() => server.url)
const run = (line: string, input?: string) => leadcrmJson(line.split(' '), env, input)
const signIn = async (email: string, password: string) =>
  clientOf(() => server.url, (await anonymous.post('/auth/sign-in', { email, password })).body.access_token)

const account = await run('account create --name Summit --timezone America/Chicago --country ca --currency cad')
const website = await run(`website add --account ${account.id} --domain https://Roofing.Example.test/contact`)
await run(
  `user add --email Alex@example.test --name Alex --account ${account.id} --role owner --password-stdin`,
  'long enough\r\n',
)
const owner = await signIn('alex@example.test', 'long enough')
const sendChat = (key = account.intake_key) => ['send-chat', '--url', server.url, '--key', key, '--website', website.id]

test('the commands set up an account beside a running server', async () => {
  expect(await run('account list')).toEqual({ items: [{ id: account.id, name: 'Summit' }] })
  expect(website).toMatchObject({
    account_id: account.id,
    domain: 'roofing.example.test',
    label: 'roofing.example.test',
  })
  expect((await owner.get('/me')).body).toMatchObject({
    membership: { role: 'owner', push_new: true, push_updated: true },
    account: { name: 'Summit', timezone: 'America/Chicago', country: 'CA', currency: 'CAD' },
  })
})

test('a login is invited, attached and reset by links', async () => {
  const setPassword = ({ invite_url }: { invite_url: string }, password: string) =>
    anonymous.post('/auth/set-password', { token: invite_url.split('/set-password#token=')[1], password })
  await setPassword(await run('user add --email pat@example.test --name Pat'), 'first password')
  const pat = await signIn('pat@example.test', 'first password')
  expect((await pat.get('/me')).body.code).toBe('no_membership')

  expect(await run(`user add --email pat@example.test --name Pat --account ${account.id}`)).not.toHaveProperty(
    'invite_url',
  )
  expect((await pat.get('/me')).body.membership.role).toBe('member')

  await setPassword(await run('user reset --email pat@example.test'), 'second password')
  expect((await (await signIn('pat@example.test', 'second password')).get('/me')).status).toBe(200)
})

test('send-chat fills in ids and times, from a file saved on Windows or from a pipe', async () => {
  const file = path.join(env.DATA_DIR, 'chat.json')
  const messages = [
    { sender: 'visitor', text: 'Hola' },
    { sender: 'operator', text: 'Hello', sent_at: '2027-01-11T10:00:00-0600' },
    { sender: 'visitor', text: 'A leak' },
  ]
  const json = JSON.stringify({ name: 'José', messages }, null, 2)
  writeFileSync(file, `\ufeff${json.replaceAll('\n', '\r\n')}\r\n`)

  for (const lead of [await leadcrmJson([...sendChat(), file], {}), await leadcrmJson(sendChat(), {}, json)]) {
    expect(lead.name).toBe('José')
    expect(await owner.all(`/leads/${lead.id}/transcript`)).toMatchObject(
      messages.map(({ text }) => ({ text, sent_at: '2027-01-11T16:00:00.000Z' })),
    )
  }
  expect((await leadcrm(sendChat(), {}, Buffer.from(json, 'latin1'))).stderr).toBe(
    'leadcrm: The content is not UTF-8 text\n',
  )
})

test.each([
  ['account create --name X --timezone Chicago', 'Use a time zone name such as America/Chicago'],
  ['account create --name X --country UK', 'Use an ISO country code such as US or GB'],
  ['account create --name X --currency UDS', 'Use an ISO currency code such as USD'],
  ['website add --account nope --domain a.example.test', 'Account not found'],
  ['user add --email alex@example.test --name A', 'This email already has a login'],
])('"%s" fails with one line', async (line, message) => {
  expect(await leadcrm(line.split(' '), env)).toEqual({ code: 1, stdout: '', stderr: `leadcrm: ${message}\n` })
})

test('a taken port or a bad setting stops start-up with one line', async () => {
  const { port } = new URL(server.url)
  expect(await leadcrm(['serve'], { ...env, PORT: port })).toEqual({
    code: 1,
    stdout: '',
    stderr: `leadcrm: Cannot listen on 127.0.0.1 port ${port}: it is already in use. Set PORT to a free one.\n`,
  })
  expect((await leadcrm(['serve'], { ...env, PORT: 'eighty' })).stderr).toBe(
    'leadcrm: PORT must be a number from 0 to 65535\n',
  )
  expect((await leadcrm(['serve'], { ...env, DATABASE_URL: 'postgres://me:se#cret@127.0.0.1/crm' })).stderr).toBe(
    'leadcrm: Cannot use DATABASE_URL: Invalid URL\n',
  )
  expect(() => readSettings({ PUSH_RELAY_URL: 'http://me:secret@127.0.0.1' })).toThrow(
    'PUSH_RELAY_URL must not hold a user name or password',
  )
})

test('a new intake key replaces the old one at once', async () => {
  const { intake_key } = await run(`account rotate-key --account ${account.id}`)
  expect(await leadcrm(sendChat(), {})).toMatchObject({ code: 1, stderr: expect.stringContaining('intake key') })
  expect(await leadcrmJson(sendChat(intake_key), {})).toMatchObject({
    source: 'chat',
    email: expect.stringMatching(/@example\.test$/),
  })
})
