import { describe, expect, test } from 'vitest'
import { chat, CHICAGO, inChicago } from '../../../test/chat-scripts'
import { readChat } from './read-chat'

const CASES = {
  'sloppy typing': [
    ['wensday 4pm', '03-17 16:00'],
    ['thrusday at 5:30', '03-18 17:30'],
    ['next tuseday @ 1115', '03-16 11:15'],
    ['3/15 @ 2', '03-15 14:00'],
    ['thurs 1400', '03-18 14:00'],
    ['mon 8a', '03-15 08:00'],
    ['2 tomoro ok?', '03-13 14:00'],
    ['could you pop round half 2 tomorrow', '03-13 14:30'],
    ['monday week at 9', '03-22 09:00'],
    ['I need a table for 12 people, 1pm', '03-12 13:00'],
  ],
  'times that arrange nothing': [
    ['I have a dentist appointment tomorrow at 2', ''],
    ['I’ll be in surgery tomorrow at 8am', ''],
    ['my flight leaves thursday at 6am', ''],
    ['I need to cancel my appointment on thursday at 3', ''],
    ['Your guy was supposed to come Thursday at 2', ''],
    ['they said someone would call at 9', ''],
    ['i sat on my glasses at 11', ''],
    ['I take 2 pills at 8am every day', ''],
    ['is the 2pm class still running?', ''],
    ['> When can we call? | before 5', ''],
    ['I work until 5 tomorrow', '03-13 17:00'],
  ],
  'talk that leaves a settled time alone': [
    ['Monday 2pm | can I pay on the 20th', '03-15 14:00'],
    ['Monday 2pm | please email me the quote today', '03-15 14:00'],
    ['Monday 2pm | if it rains we can do Wednesday', '03-15 14:00'],
    ['Monday 2pm | what if I need to reschedule', '03-15 14:00'],
    ['Monday 2pm | it stopped and an hour later it leaked again', '03-15 14:00'],
    ['Monday 2pm | > Your address? | 415 Friday Harbor Rd', '03-15 14:00'],
    ['Monday 2pm | > You will get a reminder text on Sunday. | ok', '03-15 14:00'],
    ['Monday 2pm | > Please arrive by 1:45 for the paperwork. | ok', '03-15 14:00'],
  ],
  'changes of mind': [
    ['Monday 2pm | can we say 11', '03-15 11:00'],
    ['Monday 2pm | *3', '03-15 15:00'],
    ['Monday 2pm | sorry 3 not 2', '03-15 15:00'],
    ['Monday 2pm | can we push it back an hour', '03-15 15:00'],
    ['Monday 2pm | > Will 3PM work? | yes | make it 4', '03-15 16:00'],
    ['Monday 2pm | > The earliest we could be there is 4pm, sorry. | ok', '03-15 16:00'],
    ['Monday 2pm | ok never mind then', ''],
    ['Monday 2pm | something came up, I can’t make it', ''],
    ['I have an appt Monday at 3 and need to reschedule', ''],
    ['I have an appt Monday at 3 and need to reschedule | Tuesday same time', '03-16 15:00'],
  ],
  'answers to an offer': [
    ['> Monday at 10? | go on then', '03-15 10:00'],
    ['> Monday at 10? | half an hour earlier?', '03-15 09:30'],
    ['> Monday at 10? | the following Monday would be better', '03-22 10:00'],
    ['> Monday at 10? | Yeah no', ''],
    ['> Monday at 10? | Good to know', ''],
    ['> Monday at 9 or Tuesday at 1? | first one', '03-15 09:00'],
    ['> We have 10:15 or 2:45 on Monday | 245', '03-15 14:45'],
  ],
}

describe.each(Object.entries(CASES))('%s', (_kind, cases) => {
  test.each(cases)('%s', async (script, expected) => {
    expect(inChicago((await readChat(chat(script), CHICAGO)).follow_up?.at)).toBe(expected)
  })
})

test('the words of the follow-up are those asked for, and not those ruled out', async () => {
  const wordsOf = async (script: string) => (await readChat(chat(script), CHICAGO)).follow_up_words
  expect(await wordsOf('Monday 2pm | Tuesday, not Monday')).toEqual({ start: 0, end: 7 })
  expect(await wordsOf('> Monday at 2? | yes')).toBeNull()
})

test('reading on from any message gives what one reading gives, and leaves the earlier reading as it was', async () => {
  const messages = chat('Monday | > What time? | 2 | > Will 3PM or 4PM work? | the later one | 312-555-0142')
  const whole = await readChat(messages, CHICAGO)
  for (const cut of messages.keys()) {
    const earlier = await readChat(messages.slice(0, cut), CHICAGO)
    expect(await readChat(messages.slice(cut), CHICAGO, earlier)).toEqual(whole)
    expect(earlier).toEqual(await readChat(messages.slice(0, cut), CHICAGO))
  }
})
