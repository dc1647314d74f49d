import { randomUUID } from 'node:crypto'
import { existsSync, readdirSync, writeFileSync } from 'node:fs'
import { open } from 'node:fs/promises'
import { request } from 'node:http'
import path from 'node:path'
import fc from 'fast-check'
import sharp from 'sharp'
import { expect, onTestFinished, test, vi } from 'vitest'
import type { Client } from '../../../test/client'
import { serverForTests } from '../../../test/harness'
import { HOUR } from '../../core/time'
import { filesFolder, pathsOf } from './disk'
import { eraseLooseFiles, reserveFile } from './loose-files'

const server = await serverForTests()
const { settings } = server.backend()
const MB = 1024 * 1024

const pdf = (size = 100) => Buffer.concat([Buffer.from('%PDF-1.7\n')], size)
const picture = (width = 900, height = 600) => sharp({ create: { width, height, channels: 3, background: 'teal' } })
const download = (url: string) => fetch(new URL(url, server.url()))
const filesOnDisk = () => (existsSync(filesFolder(settings)) ? readdirSync(filesFolder(settings)) : [])

const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=cut' }
const FORM_START = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n'
const FORM_END = '\r\n--cut--\r\n'

async function leadWithNoFiles() {
  const team = await server.team()
  const fields = { website_id: team.websites[0]!.id, name: 'Sam Reed', phone: '312 555 0142' }
  const lead = (await team.owner.post('/leads', fields)).body
  const route = `/leads/${lead.id}/attachments`
  const before = filesOnDisk()
  const added = () => filesOnDisk().filter((name) => !before.includes(name))
  return {
    ...team,
    lead,
    route,
    added,
    upload(
      name: string,
      content: Buffer | string,
      extra: Record<string, string> = {},
      by: Client = team.member,
      to = route,
    ) {
      const form = new FormData()
      for (const [field, value] of Object.entries(extra)) form.set(field, value)
      form.set('file', new File([content as string], name))
      return by.post(to, form)
    },
    /** Resolves once the server is writing it. */
    async beginUpload() {
      const headers = { ...FORM_TYPE, authorization: `Bearer ${team.member.token}` }
      const sending = request(`${server.url()}/api${route}`, { method: 'POST', headers })
      const status = new Promise((resolve) => {
        sending.on('response', (reply) => resolve(reply.resume().statusCode)).on('error', () => resolve(null))
      })
      sending.write(FORM_START + ' '.repeat(100_000))
      await expect.poll(added).toHaveLength(1)
      return { sending, status }
    },
    async expectNothingLeft() {
      await expect.poll(added).toEqual([])
      expect((await team.owner.get(route)).body.items ?? []).toEqual([])
    },
  }
}

test('a photo gets an upright thumbnail and an event, and comes back byte for byte', async () => {
  const { upload, owner, member, route, lead } = await leadWithNoFiles()
  const photo = await picture(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  const { status, body } = await upload('Roof.JPEG', photo)
  expect(status).toBe(201)
  expect(body).toMatchObject({
    file_name: 'Roof.JPEG',
    mime: 'image/jpeg',
    kind: 'image',
    size_bytes: photo.length,
    uploaded_by: member.id,
  })
  expect(body).not.toHaveProperty('file_key')
  expect(await owner.all(route)).toMatchObject([{ id: body.id }])
  expect(photo.equals(Buffer.from(await (await download(body.url)).arrayBuffer()))).toBe(true)
  const thumbnail = await sharp(await (await download(body.thumbnail_url)).arrayBuffer()).metadata()
  expect(thumbnail).toMatchObject({ format: 'webp', width: 200, height: 400 })
  expect(await owner.all('/events')).toMatchObject([{ type: 'file_added', lead_id: lead.id, read: false }])
})

test('exactly 25 MB is accepted, and one byte more is refused', async () => {
  const { upload, expectNothingLeft } = await leadWithNoFiles()
  for (const size of [25 * MB + 1, 30 * MB]) {
    expect(await upload('big.pdf', pdf(size))).toMatchObject({ status: 413, body: { code: 'too_large' } })
  }
  await expectNothingLeft()
  expect(await upload('big.pdf', pdf(25 * MB))).toMatchObject({ status: 201, body: { size_bytes: 25 * MB } })
})

test('a file is judged by its content as well as its name', async () => {
  const { upload, expectNothingLeft } = await leadWithNoFiles()
  const png = await picture().png().toBuffer()
  const page = '<!doctype html><script>alert(1)</script>'
  const refused = {
    'a.png': page,
    'a.pdf': page,
    'a.docx': page,
    'a.html': page,
    'a.txt': png,
    'a.jpg': pdf(),
    pdf: pdf(),
    'a.pdf.exe': pdf(),
  }
  for (const [name, content] of Object.entries(refused)) {
    expect(await upload(name, content), name).toMatchObject({ status: 415, body: { code: 'file_type' } })
  }
  expect((await upload('a.txt', '')).status).toBe(422)
  await expectNothingLeft()

  const office = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 512)
  for (const [name, content, expected] of [
    ['screenshot.jpg', png, { mime: 'image/png', thumbnail_url: expect.any(String) }],
    ['damaged.png', png.subarray(0, 80), { kind: 'image', thumbnail_url: null }],
    ['IMG_1.HEIC', Buffer.concat([Buffer.from('\0\0\0\x18ftypheic')], 64), { kind: 'image', thumbnail_url: null }],
    ['old.doc', office, { mime: 'application/msword', kind: 'document' }],
    ['old.xls', office, { mime: 'application/vnd.ms-excel' }],
    ['car.txt', 'BMW in the drive', { mime: 'text/plain' }],
    ['notepad.txt', Buffer.from('\ufeffCafé', 'utf16le'), { mime: 'text/plain' }],
  ] as const) {
    expect(await upload(name, content), name).toMatchObject({ status: 201, body: expected })
  }
})

test('a download keeps its name and can never run as a page', async () => {
  const { upload } = await leadWithNoFiles()
  const { body } = await upload('cache-1234.tmp', pdf(), { file_name: 'Devis été (1).pdf' })
  expect(Object.fromEntries((await download(body.url)).headers)).toMatchObject({
    'content-disposition': `attachment; filename="Devis _t_ (1).pdf"; filename*=UTF-8''Devis%20%C3%A9t%C3%A9%20%281%29.pdf`,
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
  })
  expect((await upload('見積書 été.pdf', pdf())).body.file_name).toBe('見積書 été.pdf')
  const odd = (await upload('a.pdf', pdf(), { file_name: '../up/"a"\r\n\u202eb.pdf' })).body
  expect(odd.file_name).toBe('"a"b.pdf')
  expect((await download(odd.url)).status).toBe(200)
})

test('a link works only as it was signed, and only until it expires', async () => {
  const { upload } = await leadWithNoFiles()
  const [first, second] = [(await upload('a.pdf', pdf())).body, (await upload('b.pdf', pdf())).body]
  for (const url of [
    first.url.split('?')[0],
    first.url.replace(first.id, second.id),
    first.url.replace('expires=', 'expires=9'),
    first.url.slice(0, -1),
  ]) {
    expect((await download(url)).status, url).toBe(403)
  }
  server.clock.advance(HOUR - 60_000)
  await server.restart()
  expect((await download(first.url)).status).toBe(200)
  server.clock.advance(HOUR + 60_000)
  expect((await download(first.url)).status).toBe(403)
})

test('a repeated id stores nothing more, and an id used elsewhere is refused', async () => {
  const { upload, added, chat, member } = await leadWithNoFiles()
  const id = randomUUID()
  const replies = await Promise.all([upload('a.pdf', pdf(), { id }), upload('a.pdf', pdf(), { id })])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201])
  expect((await upload('a.pdf', pdf(), { id }, member, `/leads/${(await chat()).id}/attachments`)).status).toBe(409)
  expect(added()).toHaveLength(1)
})

test('deleting a file, or its lead, removes it from the disk', async () => {
  const { upload, added, owner, lead, expectNothingLeft } = await leadWithNoFiles()
  const { body } = await upload('a.png', await picture().png().toBuffer())
  await upload('b.pdf', pdf())
  const { syncs } = await owner.listen()
  const stranger = (await server.team()).owner
  expect((await stranger.delete(`/attachments/${body.id}`)).status).toBe(404)
  expect((await upload('c.pdf', pdf(), {}, stranger)).status).toBe(404)
  expect(added()).toHaveLength(3)

  expect((await owner.delete(`/attachments/${body.id}`)).status).toBe(204)
  await expect.poll(added).toHaveLength(1)
  await expect.poll(() => syncs).toContainEqual({ kind: 'files', lead_id: lead.id })
  expect((await download(body.url)).status).toBe(404)
  await owner.delete(`/leads/${lead.id}`)
  await expectNothingLeft()
})

test('an upload leaves nothing if it is cancelled, or its lead or its sender goes meanwhile', async () => {
  const cancelled = await leadWithNoFiles()
  ;(await cancelled.beginUpload()).sending.destroy()
  await cancelled.expectNothingLeft()

  for (const [gone, refusal] of [
    ['lead', 404],
    ['member', 403],
  ] as const) {
    const scene = await leadWithNoFiles()
    const { sending, status } = await scene.beginUpload()
    await scene.owner.delete(`/${gone}s/${scene[gone].id}`)
    sending.end(FORM_END)
    expect(await status).toBe(refusal)
    await scene.expectNothingLeft()
  }
})

test('a form that is cut short, doubled or has no file is refused', async () => {
  const { member, route, expectNothingLeft } = await leadWithNoFiles()
  const form = `--cut\r\nContent-Disposition: form-data; name="file_name"\r\n\r\nb.pdf\r\n${FORM_START}`
  const send = async (body: string, headers = FORM_TYPE) => (await member.send('POST', route, body, headers)).status
  await fc.assert(
    fc.asyncProperty(fc.nat(form.length), async (length) => {
      expect([400, 422]).toContain(await send(form.slice(0, length)))
    }),
    { seed: 6, numRuns: 40, examples: [[0], [form.length]] },
  )
  expect(await send(`${FORM_START}\r\n${FORM_START}${FORM_END}`)).toBe(422)
  expect(await send(FORM_START.replace('name="file"', 'name="photo"') + FORM_END)).toBe(422)
  expect(await send('{}', { 'content-type': 'application/json' })).toBe(400)
  expect(await send(form, { 'content-type': 'multipart/form-data; no=boundary' })).toBe(400)
  await expectNothingLeft()
})

test('a full disk gives a clear error, leaves nothing, and the next upload works', async () => {
  const { upload, expectNothingLeft } = await leadWithNoFiles()
  const folder = await open(settings.dataDir)
  await folder.close()
  onTestFinished(() => void vi.restoreAllMocks())
  vi.spyOn(Object.getPrototypeOf(folder), 'sync').mockRejectedValueOnce(
    Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }),
  )
  expect(await upload('a.pdf', pdf(2 * MB))).toMatchObject({ status: 503, body: { code: 'unavailable' } })
  await expectNothingLeft()
  expect((await upload('a.pdf', pdf())).status).toBe(201)
})

test('tidying erases what a crash left behind, and nothing else', async () => {
  const { upload, added, account_id } = await leadWithNoFiles()
  await upload('kept.pdf', pdf())
  writeFileSync(path.join(filesFolder(settings), randomUUID()), 'known to another database')
  const kept = added()
  const abandoned = pathsOf(settings, await server.backend().write(account_id, reserveFile))
  for (const file of Object.values(abandoned)) writeFileSync(file, 'half')

  await eraseLooseFiles(server.backend())
  expect(added(), 'it may still be arriving at another server').toHaveLength(5)
  server.clock.advance(2 * HOUR)
  await eraseLooseFiles(server.backend())
  expect(added()).toEqual(kept)
})
