import { readFile } from 'node:fs/promises'
import { ChatPane, lines, said } from './support/chat'
import { expect, test } from './support/fixtures'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

const LITERAL = '   a_b_c@example.test 20*30*2 <b>hi</b>\nsecond line'
const LONG_URL = `https://photos.example.test/${'0123456789'.repeat(12)}`

test('a chat reads in order and literally, and can be searched, copied and downloaded', async ({
  crm,
  page,
  account,
}) => {
  const chat = new ChatPane(page)
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText())
  const at = (time: string) => `2025-03-12T${time}:00-05:00`
  const lead = await account.sendChat({
    page_url: 'https://roofing.example.test/repairs',
    messages: [
      said('visitor', 'C', at('10:02')),
      said('visitor', 'A', at('10:00')),
      said('visitor', 'B', at('10:00')),
      said('system', 'Sam joined the chat', at('10:03')),
      said('operator', 'Is it the Café roof?', at('10:03')),
      said('visitor', LITERAL, at('10:04')),
      said('visitor', 'مرحبا، رقمي 312-555-0142 👍🏽', at('10:04')),
      said(
        'visitor',
        `The CAFE: ${LONG_URL} javascript:alert(1) ftp://files.example.test`,
        '2025-03-13T10:30:00-05:00',
      ),
    ],
  })
  await crm.open(account.owner, `/leads/${lead.id}`)

  await test.step('order, runs, dividers and the header', async () => {
    await expect.poll(async () => (await chat.texts()).slice(0, 4)).toEqual(['A', 'B', 'C', 'Is it the Café roof?'])
    await expect(page.getByTestId('chat-header')).toContainText('Mar 12, 2025, 10:00 AM · 24 h · 8 messages')
    await expect(page.getByTestId('chat-header')).toContainText('Began on roofing.example.test/repairs')
    await expect(chat.list.getByText(/^Dana Ruiz · 10:0[0-2]/)).toHaveText(['Dana Ruiz · 10:02 AM'])
    await expect(chat.line('Sam, operator · 10:03 AM')).toBeVisible()
    await expect(chat.list.getByTestId('system-message')).toHaveText('Sam joined the chat')
    await expect(chat.list.getByTestId('divider')).toHaveText(['Mar 13, 2025'])
  })

  await test.step('text is literal, wraps, and links only to what is safe', async () => {
    expect(await chat.texts()).toContain(LITERAL)
    await expect(chat.list.getByText('مرحبا')).toHaveCSS('direction', 'rtl')
    await expect(chat.list.getByRole('link')).toHaveText(['a_b_c@example.test', '312-555-0142', LONG_URL])
    const phone = chat.list.getByRole('link', { name: '312-555-0142' })
    await expect(phone).toHaveCSS('direction', 'ltr')
    await expect(phone).toHaveCSS('unicode-bidi', 'isolate')
    const link = chat.list.getByRole('link', { name: LONG_URL })
    await expect(link).toHaveAttribute('href', LONG_URL)
    await expect(link).toHaveAttribute('rel', 'noopener noreferrer')
    const [box, list] = [(await link.boundingBox())!, (await chat.list.boundingBox())!]
    expect(box.x + box.width).toBeLessThan(list.x + list.width)
    await crm.expectAccessible()
  })

  await test.step('a message is copied unchanged', async () => {
    const text = chat.list.getByText('second line')
    await expect(text).toHaveCSS('user-select', 'text')
    await text.scrollIntoViewIfNeeded()
    await (crm.wide ? text.hover() : chat.longPress(text))
    await crm.button('Copy message').click()
    await expect.poll(clipboard).toBe(LITERAL)

    await page.mouse.move(0, 0)
    await chat.list.focus()
    await page.keyboard.press('Tab')
    await page.keyboard.press('Tab')
    await expect(crm.button(crm.wide ? 'Copy message' : 'Message actions')).toBeFocused()
    await page.keyboard.press('Shift+Tab')
    await page.keyboard.press('Enter')
    await page.getByRole('dialog').getByRole('button', { name: 'Copy message' }).press('Enter')
    await expect.poll(clipboard).toBe('A')
  })

  await test.step('find ignores case and accents, and goes round', async () => {
    await crm.button('Find in this chat').click()
    await crm.field('Find in this chat').fill('cafe')
    await expect(crm.text('1 of 2')).toBeVisible()
    await expect(chat.list.getByTestId('match')).toHaveText(['Café', 'CAFE'])
    await page.keyboard.press('Enter')
    await expect(crm.text('2 of 2')).toBeVisible()
    await expect(chat.pointed.getByText('CAFE', { exact: true })).toBeInViewport()
    await crm.button('Next match').click()
    await expect(chat.pointed).toContainText('Is it the Café roof?')
    await crm.expectAccessible()
    await crm.field('Find in this chat').fill('.*')
    await expect(crm.text('No matches')).toBeVisible()
    await page.keyboard.press('Escape')
    await expect(crm.field('Find in this chat')).toBeHidden()
  })

  await test.step('the whole chat is copied and downloaded', async () => {
    await crm.button('Share this chat').click()
    await crm.button('Copy whole chat').click()
    await expect.poll(clipboard).toContain(`Dana Ruiz · 10:04 AM\n${LITERAL}\n`)
    await crm.button('Share this chat').click()
    const [download] = await Promise.all([page.waitForEvent('download'), crm.button('Download as text').click()])
    expect(download.suggestedFilename()).toBe('Chat with Dana Ruiz.txt')
    expect(await readFile(await download.path(), 'utf8')).toBe(await clipboard())
  })
})

test('key details lead to their messages and are saved by a tap, which links a returning visitor', async ({
  crm,
  page,
  account,
}) => {
  const chat = new ChatPane(page)
  const stored = (id: string) => account.api(account.owner, 'GET', `/leads/${id}`)
  const friday = (minute: number) => `2027-03-12T10:0${minute}:00-06:00`
  await page.clock.setSystemTime(friday(9))
  const earlier = await account.addLead({ name: 'D. Ruiz', phone: '+1 312-555-0142', status: 'closed' })
  const lead = await account.sendChat({
    email: 'dana@example.test',
    messages: [
      ...lines(30),
      said('operator', 'What day suits you? Our office is on (312) 555-0100.', friday(0)),
      said('visitor', 'Monday', friday(1)),
      said('visitor', '2pm', friday(2)),
      said('visitor', 'Ring (312) 555-0142 or write to work@example.test', friday(3)),
    ],
  })
  await crm.open(account.owner, `/leads/${lead.id}`)
  await expect(page.getByTestId('key-detail')).toContainText(['Mon, 2:00 PM', '(312) 555-0142', 'work@example.test'])
  await expect(page.getByTestId('key-detail')).toHaveCount(3)
  await expect(chat.line('Line 1')).toBeInViewport()

  await crm.button('Mon, 2:00 PM. Show in chat').click()
  await expect(chat.pointed.getByText('2pm')).toBeInViewport({ ratio: 1 })
  await expect(chat.list.getByRole('link', { name: '(312) 555-0142' })).toHaveAttribute('href', /^tel:/)
  await account.updateChat(lead.id, { messages: [said('visitor', 'actually Tuesday', friday(4))] })
  await expect(chat.detail('Tue, 2:00 PM')).toBeVisible()
  await chat.scrollUntil('bottom', 'actually Tuesday')
  await chat.list.getByRole('button', { name: 'Tuesday', exact: true }).click()
  await expect(page.getByRole('dialog').getByRole('textbox').first()).toHaveValue('Follow up with Dana Ruiz')
  await page.keyboard.press('Escape')
  await expect(page.getByRole('dialog')).toBeHidden()

  await expect(crm.button('Use as email')).toBeHidden()
  expect((await stored(lead.id)).phone).toBeNull()
  await crm.button('Use as phone').click()
  await expect(crm.button('Call (312) 555-0142')).toBeVisible()
  await expect(crm.button('Call')).toBeEnabled()
  expect(await stored(lead.id)).toMatchObject({ phone: '(312) 555-0142', email: 'dana@example.test' })

  await expect(chat.detail('Returning visitor · 1 other lead')).toBeVisible({ visible: !crm.wide })

  await test.step('a time that has passed is shown, and not offered', async () => {
    await page.clock.setSystemTime('2027-03-17T10:00:00-05:00')
    await page.reload()
    await expect(chat.detail('Yesterday, 2:00 PM · passed').getByRole('button')).toHaveCount(1)
  })

  const other = (await crm.tab('Info')).getByTestId('same-visitor')
  await expect(other).toContainText(['D. Ruiz'])
  await expect(other).toContainText('Closed')
  await other.click()
  await expect(page).toHaveURL(new RegExp(earlier.id))
  await expect(await crm.tab('Transcript')).toContainText('No chat for this lead')
})

test('live messages move only a reader who is at the end, and a chat reopens at what is new', async ({
  crm,
  page,
  account,
}) => {
  const chat = new ChatPane(page)
  const lead = await account.sendChat()
  const append = (count: number, from: number) => account.updateChat(lead.id, { messages: lines(count, from) })
  const untilAllSeen = async () => {
    const { last_arrival } = await account.api(account.owner, 'GET', `/leads/${lead.id}/transcript/summary`)
    await expect.poll(() => chat.hasStored('seen-messages', `",${last_arrival}]`)).toBe(true)
  }
  // Refused until the first click, so that only Retry can bring the chat.
  await page.addInitScript(() => addEventListener('click', () => (window.name = 'clicked'), true))
  await page.route('**/transcript?*', async (route) =>
    (await page.evaluate(() => window.name))
      ? route.continue()
      : route.fulfill({ status: 403, json: { code: 'forbidden', message: 'Not now' } }),
  )
  await crm.open(account.owner, `/leads/${lead.id}`)
  await expect(crm.text('Not now')).toBeVisible()
  await crm.button('Retry').click()
  await expect(crm.text('This chat has no messages.')).toBeVisible()
  await page.unrouteAll({ behavior: 'wait' })

  await append(3, 1)
  await expect(chat.line('Line 3')).toBeInViewport()
  await untilAllSeen()
  await append(27, 4)
  await expect(chat.line('Line 30')).toBeInViewport({ ratio: 1 })
  await untilAllSeen()

  await chat.scrollUntil('top', 'Line 1')
  await expect(crm.button('Go to the last message')).toBeVisible()
  const place = await chat.line('Line 2').boundingBox()
  await append(2, 31)
  await expect(crm.button('2 new messages')).toBeVisible()
  expect(await chat.line('Line 2').boundingBox()).toEqual(place)
  await crm.button('2 new messages').click()
  await expect(chat.line('Line 32')).toBeInViewport({ ratio: 1 })
  await untilAllSeen()
  await append(1, 33)
  await expect(chat.line('Line 33')).toBeInViewport({ ratio: 1 })

  await test.step('reading the lead is not reading its chat', async () => {
    await untilAllSeen()
    await crm.tab('Files')
    await append(30, 34)
    await expect.poll(async () => (await account.api(account.owner, 'GET', `/leads/${lead.id}`)).unread).toBe(false)
    await page.reload()
    await crm.tab('Transcript')
    await expect(chat.newDivider).toBeInViewport()
    await expect(chat.line('Line 34')).toBeInViewport({ ratio: 1 })
    const top = async (what: typeof chat.list) => (await what.boundingBox())!.y
    expect(await top(chat.line('Line 33'))).toBeLessThan(await top(chat.newDivider))
    expect(await top(chat.newDivider)).toBeLessThan(await top(chat.line('Line 34')))
  })
})

test('a search hit opens deep in a long chat, which pages both ways and is searched whole', async ({
  crm,
  page,
  account,
}) => {
  const chat = new ChatPane(page)
  const messages = lines(900)
  messages[4]!.text = 'cafe 5'
  messages[449]!.text = 'The skylight by the Café leaks'
  // Many screens tall, with its match nowhere near where its share of the letters would put it.
  messages[879]!.text = `${'.\n'.repeat(100)}cafe ${'and so on '.repeat(300)}cafe`
  // Sent last to first, and each pair at one time, so that both rules of order cross every page's edge.
  const pairs = Array.from({ length: 450 }, (_, pair) => messages.slice(2 * pair, 2 * pair + 2))
  const sent = pairs.reverse().flatMap((pair) => pair.map((message) => ({ ...message, sent_at: pair[0]!.sent_at })))
  const lead = await account.sendChat({ messages: sent })
  await account.api(account.owner, 'PUT', `/leads/${lead.id}/read`, {})
  const noted = await account.addLead({ name: 'Tom Becker', company: 'Skylight Bakery' })
  const note = await account.api(account.owner, 'POST', `/leads/${noted.id}/notes`, { body: 'Wants two skylights' })
  await crm.open(account.owner)

  await crm.field('Search leads').fill('SKYLIGHT')
  const hits = page.getByRole('region', { name: 'In chats and notes' }).getByRole('link')
  await expect(hits).toHaveCount(2)
  await expect.poll(() => crm.listed()).toEqual(['Tom Becker'])
  await expect(hits.filter({ hasText: 'Wants two' })).toHaveAttribute(
    'href',
    `/leads/${noted.id}?tab=activity&note=${note.id}`,
  )
  await crm.expectAccessible()
  await hits.filter({ hasText: 'Dana Ruiz' }).getByText('skylight', { exact: true }).click()
  await expect(chat.pointed.getByText('The skylight by the Café leaks')).toBeInViewport({ ratio: 1 })
  await expect(page.getByTestId('chat-header')).toContainText('900 messages')
  expect(await chat.messages.count()).toBeLessThan(60)

  await test.step('earlier pages load above the reader without moving them', async () => {
    let release = () => {}
    const held = new Promise<void>((resolve) => (release = resolve))
    await page.route('**/transcript?cursor=-*', (route) => held.then(() => route.continue()))
    await chat.scrollUntil('top', 'Line 350')
    await expect(page.getByLabel('Loading more')).toBeInViewport()
    release()
    await expect(chat.line('Line 349')).toBeVisible()
    await expect(chat.line('Line 352')).toBeInViewport()
    const numbers = (await chat.texts())
      .map((text) => Number(text.slice('Line '.length)))
      .filter((n) => n > 345 && n < 355)
    expect(numbers).toEqual([346, 347, 348, 349, 350, 351, 352, 353, 354])
  })

  await crm.button('Find in this chat').click()
  await crm.field('Find in this chat').fill('café')
  await expect(crm.text('1 of 4')).toBeVisible()
  await expect(chat.pointed.getByText('cafe 5')).toBeInViewport({ ratio: 1 })
  await crm.button('Previous match').click()
  await expect(crm.text('4 of 4')).toBeVisible()
  await expect(chat.pointed.getByTestId('match').last()).toBeInViewport({ ratio: 1 })
  await crm.button('Previous match').click()
  await expect(crm.text('3 of 4')).toBeVisible()
  await expect(chat.pointed.getByTestId('match').first()).toBeInViewport({ ratio: 1 })
  await crm.button('Next match').click()
  await crm.button('Next match').click()
  await expect(chat.pointed.getByText('cafe 5')).toBeInViewport({ ratio: 1 })
  await crm.button('Close find').click()
  await crm.button('Go to the last message').click()
  await expect(chat.line('Line 900')).toBeInViewport({ ratio: 1 })

  await crm.button('Share this chat').click()
  await crm.button('Copy whole chat').click()
  await expect(crm.text('Chat copied')).toBeVisible()
  const copied = await page.evaluate(() => navigator.clipboard.readText())
  expect(
    copied
      .split('\n\n')
      .slice(2)
      .map((block) => block.slice(block.indexOf('\n') + 1).trimEnd()),
  ).toEqual(messages.map(({ text }) => text.trimEnd()))
})

test('unread leads and those due today can be read and searched offline without having been opened', async ({
  crm,
  page,
  context,
  account,
}) => {
  const chat = new ChatPane(page)
  const { owner, api } = account
  const chatOf = (name: string) =>
    account.sendChat({ name, messages: [said('visitor', `${name} here, on 312-555-0142`, '2026-03-12T15:00:00Z')] })
  const [due, read] = [await chatOf('Priya Nair'), await chatOf('Lena Fischer')]
  await page.clock.setSystemTime('2090-03-12T09:00:00-05:00')
  await api(owner, 'POST', `/leads/${due.id}/tasks`, { title: 'Call back', due_at: '2090-03-12T20:00:00-05:00' })
  for (const { id } of [due, read]) await api(owner, 'PUT', `/leads/${id}/read`, {})
  const fetched = (id: string) => chat.hasStored('fetched-ahead', `"${id}":`)
  await crm.open(owner)
  await expect.poll(() => fetched(due.id)).toBe(true)
  const unread = await chatOf('Omar Haddad')
  await expect.poll(() => fetched(unread.id)).toBe(true)
  await crm.button('Dismiss alert').click()
  expect((await api(owner, 'GET', `/leads/${unread.id}`)).unread).toBe(true)

  await context.setOffline(true)
  for (const name of ['Priya Nair', 'Omar Haddad']) {
    await crm.openLead(name)
    await expect(await crm.tab('Transcript')).toContainText(`${name} here`)
    await expect(chat.detail('(312) 555-0142')).toBeVisible()
    await crm.button('Find in this chat').click()
    await crm.field('Find in this chat').fill('HERE')
    await expect(crm.text('1 of 1')).toBeVisible()
    await crm.backToList()
  }
  await crm.openLead('Lena Fischer')
  await expect(await crm.tab('Transcript')).toContainText('Not available offline')
  await context.setOffline(false)
  await expect(chat.messages).toContainText('Lena Fischer here')
})
