import { pageOf } from '@leadcrm/contract/paging'
import { agenda, reminder, reminderQuery, ringList } from '@leadcrm/contract/reminders'
import type { Backend } from '../../core/backend'
import { route, type Route } from '../../http/route'
import { dismissRings, getAgenda } from './agenda'
import { replaceArmed } from './devices'
import { listReminders } from './list'

export function reminderRoutes(backend: Backend): Route[] {
  return [
    route({
      name: 'listReminders',
      summary: 'Open tasks that have a reminder, by its time; with all=true, other open tasks too, by their due time',
      method: 'GET',
      path: '/reminders',
      access: 'member',
      query: reminderQuery,
      reply: pageOf(reminder),
      handle: ({ caller, query }) => listReminders(caller, query),
    }),
    route({
      name: 'getAgenda',
      summary: "The user's last 100 due reminders and next 120, and which of them their phones have armed",
      method: 'GET',
      path: '/reminders/agenda',
      access: 'member',
      reply: agenda,
      handle: ({ caller }) => getAgenda(backend, caller),
    }),
    route({
      name: 'putArmedReminders',
      summary: 'Report all that this phone has scheduled, so that the server pushes only the rest',
      method: 'PUT',
      path: '/reminders/armed',
      access: 'member',
      body: ringList,
      handle: ({ caller, body }) => replaceArmed(caller, body.items),
    }),
    route({
      name: 'dismissReminders',
      summary: "Take the banners of reminders that have rung off the user's devices, leaving the tasks open",
      method: 'POST',
      path: '/reminders/dismiss',
      access: 'member',
      body: ringList,
      handle: ({ caller, body }) => dismissRings(caller, body.items),
    }),
  ]
}
