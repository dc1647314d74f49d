import { idParams } from '@leadcrm/contract/fields'
import { pageOf } from '@leadcrm/contract/paging'
import { newTask, task, taskParams, taskPatch, tasksQuery } from '@leadcrm/contract/tasks'
import { route, type Route } from '../../http/route'
import { createTask, deleteTask, getTask, listTasks, restoreTask, updateTask } from './service'

const ofLead = { path: '/leads/:id/tasks', access: 'member', params: idParams } as const
const one = { path: '/leads/:id/tasks/:task_id', access: 'member', params: taskParams } as const

export const taskRoutes: Route[] = [
  route({
    ...ofLead,
    name: 'listTasks',
    summary: "A lead's tasks, soonest due first",
    method: 'GET',
    query: tasksQuery,
    reply: pageOf(task),
    handle: ({ caller, params, query }) => listTasks(caller.scope, params.id, query),
  }),
  route({
    ...ofLead,
    name: 'createTask',
    summary: 'Add a task. It is yours unless you name an assignee.',
    method: 'POST',
    body: newTask,
    reply: task,
    creates: true,
    handle: ({ caller, params, body }) => createTask(caller, params.id, body),
  }),
  route({
    ...one,
    name: 'getTask',
    summary: 'One task',
    method: 'GET',
    reply: task,
    handle: ({ caller, params }) => getTask(caller.scope, params.id, params.task_id),
  }),
  route({
    ...one,
    name: 'updateTask',
    summary: 'Rename, reschedule, reassign, snooze, complete or reopen a task',
    method: 'PATCH',
    body: taskPatch,
    reply: task,
    handle: ({ caller, params, body }) => updateTask(caller, params.id, params.task_id, body),
  }),
  route({
    ...one,
    name: 'deleteTask',
    summary: 'Delete a task',
    method: 'DELETE',
    handle: ({ caller, params }) => deleteTask(caller, params.id, params.task_id),
  }),
  route({
    ...one,
    name: 'restoreTask',
    summary: 'Bring back a task that was deleted in the last 24 hours',
    method: 'POST',
    path: `${one.path}/restore`,
    reply: task,
    handle: ({ caller, params }) => restoreTask(caller, params.id, params.task_id),
  }),
]
