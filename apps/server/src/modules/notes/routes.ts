import { idParams } from '@leadcrm/contract/fields'
import { newNote, note, noteParams, notePatch, notesQuery } from '@leadcrm/contract/notes'
import { pageOf } from '@leadcrm/contract/paging'
import { route, type Route } from '../../http/route'
import { createNote, deleteNote, getNote, listNotes, restoreNote, updateNote } from './service'

const ofLead = { path: '/leads/:id/notes', access: 'member', params: idParams } as const
const one = { path: '/leads/:id/notes/:note_id', access: 'member', params: noteParams } as const

export const noteRoutes: Route[] = [
  route({
    ...ofLead,
    name: 'listNotes',
    summary: "A lead's notes, newest first",
    method: 'GET',
    query: notesQuery,
    reply: pageOf(note),
    handle: ({ caller, params, query }) => listNotes(caller.scope, params.id, query),
  }),
  route({
    ...ofLead,
    name: 'createNote',
    summary: 'Add a note, or with an outcome, a record of a call, text or email',
    method: 'POST',
    body: newNote,
    reply: note,
    creates: true,
    handle: ({ caller, params, body }) => createNote(caller, params.id, body),
  }),
  route({
    ...one,
    name: 'getNote',
    summary: 'One note',
    method: 'GET',
    reply: note,
    handle: ({ caller, params }) => getNote(caller.scope, params.id, params.note_id),
  }),
  route({
    ...one,
    name: 'updateNote',
    summary: 'Edit your own note, or pin any',
    method: 'PATCH',
    body: notePatch,
    reply: note,
    handle: ({ caller, params, body }) => updateNote(caller, params.id, params.note_id, body),
  }),
  route({
    ...one,
    name: 'deleteNote',
    summary: 'Delete your own note. An owner can delete any.',
    method: 'DELETE',
    handle: ({ caller, params }) => deleteNote(caller, params.id, params.note_id),
  }),
  route({
    ...one,
    name: 'restoreNote',
    summary: 'Bring back a note that was deleted in the last 24 hours',
    method: 'POST',
    path: `${one.path}/restore`,
    reply: note,
    handle: ({ caller, params }) => restoreNote(caller, params.id, params.note_id),
  }),
]
