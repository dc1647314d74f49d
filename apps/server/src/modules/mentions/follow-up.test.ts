import { describe, expect, test } from 'vitest'
import { chat, CHICAGO, inChicago } from '../../../test/chat-scripts'
import { readChat } from './read-chat'

describe('the follow-up', () => {
  test('names the instant, across a clock change, and the message that settled it', async () => {
    const { follow_up } = await readChat(chat('Monday | 2pm | > Booked. | Great, see you Monday'), CHICAGO)
    expect(follow_up).toEqual({ at: '2027-03-15T19:00:00.000Z', message_id: '1' })
  })

  test.each([
    ['Monday | 2pm | actually Tuesday', '03-16 14:00'],
    ['2pm | > Which day? | Monday', '03-15 14:00'],
    ['Monday | > What time? | 3', '03-15 15:00'],
    ['Monday 2pm | make it 4', '03-15 16:00'],
    ['Monday at 2pm, sorry I mean Tuesday', '03-16 14:00'],
    ['Monday 2pm | Tuesday, not Monday', '03-16 14:00'],
    ['Monday 2pm | not Monday, Wednesday', '03-17 14:00'],
    ['Monday 2pm | Tuesday instead of Monday', '03-16 14:00'],
    ['Monday 2pm | Monday doesn’t work Tuesday does', '03-16 14:00'],
    ['Monday 2pm | can we move it from Monday to Thursday?', '03-18 14:00'],
    ['Monday 2pm | can we move it from 2pm to 4pm?', '03-15 16:00'],
    ['Monday 2pm | Tuesday please, I can’t do Monday', '03-16 14:00'],
    ['Monday 2pm | I can’t do Friday', '03-15 14:00'],
    ['Monday 2pm | I can’t do Monday after all', ''],
    ['Monday 2pm | Monday is no good | Wednesday?', '03-17 14:00'],
    ['Monday 2pm | please cancel that', ''],
    ['Monday or Tuesday at 3', '03-15 15:00'],
    ['Monday at 2, or else Tuesday at 3', '03-15 14:00'],
    ['I’m busy Monday and Tuesday but Wednesday at 10 works', '03-17 10:00'],
    ['Monday, but not before 3', '03-15 15:00'],
    ['My heater is not working can someone come Monday at 8', '03-15 08:00'],
    ['I was hoping for Monday at 8', '03-15 08:00'],
    ['I need it fixed by Monday at 8', '03-15 08:00'],
    ['call me at 3pm', '03-12 15:00'],
    ['call me at 9am', '03-13 09:00'],
    ['tomorrow evening | > What time? | 8', '03-13 20:00'],
    ['Monday at 7 | > am or pm? | am', '03-15 07:00'],
    ['next week | Saturday at 10', '03-20 10:00'],
    ['next week | 3pm', ''],
    ['Monday 2pm | > Will 3PM work?', '03-15 14:00'],
    ['Monday 2pm | > Will 3PM work? | yes', '03-15 15:00'],
    ['Monday 2pm | > Will 3PM work? | That should work', '03-15 15:00'],
    ['Monday 2pm | > Will 3PM work? | let me check | > Sure. | yes', '03-15 15:00'],
    ['Monday 2pm | > Will 3PM work? | No, sorry', '03-15 14:00'],
    ['Monday 2pm | > Will 3PM work? | 3pm doesn’t work', '03-15 14:00'],
    ['Monday 2pm | > Will 3PM work? | ok that is too late', '03-15 14:00'],
    ['Monday 2pm | > Will 3PM work? | How much is it? | > $90. Shall I email a quote? | yes', '03-15 14:00'],
    ['Monday 2pm | > Will 3PM work? | no | > Anything else? | yes, a quote', '03-15 14:00'],
    ['Monday 2pm | > Monday is full, how about Tuesday? | sure', '03-16 14:00'],
    ['Monday 2pm | > We are open Monday to Friday, 9am to 5pm. | ok', '03-15 14:00'],
    ['Monday 2pm | > We close at 5pm. | ok', '03-15 14:00'],
    ['> We have an opening on Thursday at 3pm. | > Does that work? | Yes', '03-18 15:00'],
    ['> We can come Thursday. | > What time is best? | 4', '03-18 16:00'],
    ['> Thursday at 3pm? | No, 4pm would be better', '03-18 16:00'],
    ['> Tuesday at 10am or Thursday at 3pm? | Thursday', '03-18 15:00'],
    ['> Tuesday at 10am or Thursday at 3pm? | 3 works', '03-18 15:00'],
    ['> Tuesday at 10am or Thursday at 3pm? | the second one', '03-18 15:00'],
    ['> I have Tuesday at 10, 11:30 or 2. | 2 please', '03-16 14:00'],
    ['> Someone will call you tomorrow at 10. | Great, thanks', '03-13 10:00'],
    ['> How can I help you today? | Yes hi | 3pm Monday', '03-15 15:00'],
    ['it started leaking last Friday at 3pm', ''],
    ['It broke on Tuesday around 6pm', ''],
    ['It broke this morning', ''],
    ['Monday 2pm | Isn’t the weather lovely today?', '03-15 14:00'],
    ['Tuesday? | > Sure, morning or afternoon? | afternoon', '03-16 14:00'],
    ['Tuesday? | > Yes, 10 or 2? | 2', '03-16 14:00'],
    ['Tues. at 9:30a.m.', '03-16 09:30'],
    ['the 16th, 2ish', '03-16 14:00'],
    ['ten past two on Monday', '03-15 14:10'],
    ['I’m free Monday but not Tuesday. 2pm', '03-15 14:00'],
    ['call me tomorrow at 6, I get off work at 5', '03-13 18:00'],
    ['My son is turning 5 on Saturday, can you do 3pm?', '03-13 15:00'],
    ['Monday 2pm | we have guests arriving on the 20th', '03-15 14:00'],
    ['Monday 2pm | you know I think Tuesday is better', '03-16 14:00'],
    ['Monday 2pm | oh wait, 2pm won’t work. 4?', '03-15 16:00'],
    ['Monday 2pm | > Monday at 3? | No, I said Monday', '03-15 14:00'],
    ['Today 2pm | > Anything else? | No, not today', '03-12 14:00'],
    ['What time do you open? | > 8am. | ok', ''],
    ['> Reach us Mon-Fri 9-5 | ok', ''],
    ['> What day did you have in mind? | Tuesday at noon', '03-16 12:00'],
    ['Tuesday at noon | > When do you expect it to end? | 5pm', '03-16 12:00'],
    ['Monday 2pm | it is 10am now', '03-15 14:00'],
    ['> When did it start? | Tuesday at 6pm', ''],
    ['Monday 2pm | It has been leaking since Wednesday', '03-15 14:00'],
    ['Monday 2pm | My wedding is on Saturday', '03-15 14:00'],
    ['Monday 2pm | It is really cold today', '03-15 14:00'],
    ['Monday 2pm | Have a good evening', '03-15 14:00'],
    ['Monday 2pm | > How many skylights? | maybe 3', '03-15 14:00'],
    ['Monday 2pm | I need skylights, maybe 3', '03-15 14:00'],
    ['It broke Tuesday, can you come tomorrow at 9?', '03-13 09:00'],
    ['I need 2 skylights, about 10-12 feet', ''],
  ])('%s', async (script, expected) => {
    expect(inChicago((await readChat(chat(script), CHICAGO)).follow_up?.at)).toBe(expected)
  })

  test('a part of the day is marked as such, and a day alone gets no invented hour', async () => {
    expect((await readChat(chat('Monday morning'), CHICAGO)).follow_up).toEqual({
      at: '2027-03-15T14:00:00.000Z',
      message_id: '0',
      part_of_day: 'morning',
    })
    expect(await readChat(chat('call me Monday'), CHICAGO)).toMatchObject({
      follow_up: null,
      follow_up_day: { date: '2027-03-15', message_id: '0' },
    })
  })
})
