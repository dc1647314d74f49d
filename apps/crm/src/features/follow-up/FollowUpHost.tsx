import { router } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { leadHref } from '@/components/common/lead-links'
import { takeOverPushes } from '@/features/alerts/delivery'
import { useLead } from '@/features/leads/lead-queries'
import { NoteSheet } from '@/features/notes/NoteSheet'
import { useSnoozing } from '@/features/reminders/answers'
import { TaskSheet } from '@/features/tasks/TaskSheet'
import { watchForReturn } from './contact-return'
import { ContactSheet } from './ContactSheet'
import { useLeadDrafts } from './drafts'
import { OpenTasksSheet } from './OpenTasksSheet'
import { type SheetRequest, useSheet } from './sheets'

takeOverPushes('task_assigned', {
  open: ({ lead_id, task_id }) => lead_id && router.navigate(leadHref(lead_id, { tab: 'activity', task: task_id })),
})

/** Mounted once, so that a sheet can open over any screen. */
export function FollowUpHost(): ReactNode {
  const { request, serial } = useSheet()
  // A notification's Snooze can come at any time, and iOS presents one sheet at once. The form waits as a draft.
  const snoozing = useSnoozing(({ task }) => task !== null)
  useEffect(() => watchForReturn(), [])
  return request && !snoozing && <RequestedSheet key={serial} request={request} />
}

function RequestedSheet({ request }: { request: SheetRequest }): ReactNode {
  const drafts = useLeadDrafts(request.leadId)
  const lead = useLead(request.leadId).data
  if (!drafts) return null
  switch (request.kind) {
    case 'note':
      return <NoteSheet request={request} />
    case 'task':
      return <TaskSheet request={request} />
    case 'contact':
      return lead && <ContactSheet lead={lead} request={request} />
    case 'open-tasks':
      return lead && <OpenTasksSheet lead={lead} />
  }
}
