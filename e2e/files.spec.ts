import { readFile, rm, writeFile } from 'node:fs/promises'
import type { FileChooser } from '@playwright/test'
import { noisyPhoto } from '../apps/server/test/photo'
import type { Crm } from './support/crm'
import { expect, test } from './support/fixtures'

const UPLOAD = '**/attachments'
const pdf = (size: number) => Buffer.concat([Buffer.from('%PDF-1.7\n')], size)

async function choose(crm: Crm, source: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = crm.page.waitForEvent('filechooser')
  await crm.button(source).click()
  await (await chooser).setFiles(files)
}

const named = (name: string, buffer: Buffer) => ({ name, buffer, mimeType: 'application/octet-stream' })

test('check 8: a 30 MB PDF is refused with a size message, and nothing is added', async ({
  crm,
  page,
  account,
}, info) => {
  const lead = await account.sendChat()
  const posts: string[] = []
  page.on(
    'request',
    (request) => request.method() === 'POST' && request.url().endsWith('/attachments') && posts.push(request.url()),
  )
  await crm.open(account.owner, `/leads/${lead.id}?tab=files`)
  await crm.button('Upload').click()

  const big = info.outputPath('Survey.pdf')
  await writeFile(big, pdf(30 * 1024 * 1024))
  await choose(crm, 'Choose a document', big)
  await expect(crm.text('This file is too large. The limit is 25 MB.')).toBeVisible()
  await rm(big)
  await choose(crm, 'Choose a document', named('setup.exe', pdf(100)))
  await expect(crm.text('This type of file is not allowed')).toBeVisible()
  expect(posts).toEqual([])

  await choose(crm, 'Choose a photo', named('page.png', Buffer.from('<html></html>')))
  await expect(crm.text('The content of this file is not PNG')).toBeVisible()
  await expect(crm.button('Retry')).toHaveCount(0)
  await crm.expectAccessible()
  await crm.button('Close').click()
  await expect(crm.text('No files yet')).toBeVisible()
  expect((await account.api(account.owner, 'GET', `/leads/${lead.id}/attachments`)).items).toEqual([])
})

test('check 9: a 2 MB photo reaches 100% and gets a thumbnail; cancel, retry, download and delete work', async ({
  crm,
  page,
  account,
}) => {
  const lead = await account.sendChat()
  const tiles = page.getByTestId('file-tile')
  await crm.open(account.owner, `/leads/${lead.id}?tab=files`)
  await crm.button('Upload').click()

  // Watched from within the page, since the finished row stays only for a moment.
  const finished = page.waitForFunction(
    () => document.querySelector('[role=progressbar][aria-valuenow="100"]') !== null,
  )
  await choose(crm, 'Choose a photo', named('Roof.JPG', await noisyPhoto()))
  await finished
  await expect(tiles).toContainText(/Roof\.JPG.*JPG · 2(\.\d)? MB/)
  await expect(tiles.locator('img')).toHaveJSProperty('naturalWidth', 480)
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await test.step('a cancelled upload adds nothing, and a failed one can be retried', async () => {
    const quote = named('Devis été (1).pdf', pdf(5000))
    await page.route(UPLOAD, (route) => route.request().method() === 'POST' || route.fallback())
    await crm.button('Upload').click()
    await choose(crm, 'Choose a document', named('Stalled.pdf', pdf(100)))
    await crm.button('Cancel Stalled.pdf').click()
    await page.route(UPLOAD, (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()))
    await choose(crm, 'Choose a document', quote)
    await expect(crm.text('Can’t reach the server')).toBeVisible()
    await crm.button('Close').click()
    await page.unrouteAll()
    await crm.button('Retry').click()
    await expect(tiles).toHaveText([/Devis été/, /Roof/])
    await crm.expectAccessible()

    await tiles.first().click()
    const saving = page.waitForEvent('download')
    await crm.button('Download').click()
    const saved = await saving
    expect(saved.suggestedFilename()).toBe(quote.name)
    expect(quote.buffer.equals(await readFile(await saved.path()))).toBe(true)
  })

  await crm.button('Delete').click()
  await expect(crm.text('Delete this file?')).toBeVisible()
  await crm.button('Delete').click()
  await expect(tiles).toHaveText([/Roof/])
})
