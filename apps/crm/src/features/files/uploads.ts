import { allowedEnding, FILE_MESSAGES } from '@leadcrm/contract/attachments'
import { LIMITS } from '@leadcrm/contract/limits'
import { router } from 'expo-router'
import { create } from 'zustand'
import { withAccessToken } from '@/api/credentials'
import { deleteAttachment } from '@/api/generated'
import { hasCode, messageOf, problemFrom } from '@/api/problem'
import { queryClient } from '@/api/query-client'
import { keys } from '@/api/query-keys'
import { noAnswer } from '@/api/transport'
import { leadHref } from '@/components/common/lead-links'
import { showToast } from '@/components/ui/Toast'
import { onSignOut } from '@/features/session/sign-out-hooks'
import { BACKEND_URL } from '@/platform/backend'
import type { PickedFile } from '@/platform/files.types'
import { newId } from '@/platform/ids'
import { createQueue } from '@/platform/turns'
import { completionHaptic } from '@/theme/haptics'

/** Long enough to see that it reached 100%. */
const DONE_SHOWN_MS = 3000

export interface Upload {
  /** Becomes the attachment's id, so a retry cannot store the file twice. */
  id: string
  leadId: string
  file: PickedFile
  /** Only `failed` is worth retrying. */
  stage: 'waiting' | 'sending' | 'done' | 'failed' | 'refused'
  percent: number
  problem?: string
  cancel: AbortController
}

/** Uploads outlive the Files tab, so the user can go on working. */
const useAll = create<{ uploads: Upload[] }>(() => ({ uploads: [] }))
const inTurn = createQueue()

export function useUploads(leadId: string): Upload[] {
  return useAll((all) => all.uploads).filter((upload) => upload.leadId === leadId)
}

function update(id: string, changes: Partial<Upload>): void {
  useAll.setState(({ uploads }) => ({ uploads: uploads.map((one) => (one.id === id ? { ...one, ...changes } : one)) }))
}

/** Takes it off the list, and stops it if it is under way. */
export function dropUpload({ id, cancel }: Upload): void {
  cancel.abort()
  useAll.setState(({ uploads }) => ({ uploads: uploads.filter((one) => one.id !== id) }))
}

onSignOut(() => useAll.getState().uploads.forEach(dropUpload))

function refusalOf({ name, size }: PickedFile): string | undefined {
  if (!allowedEnding(name)) return FILE_MESSAGES.wrongType
  if (size > LIMITS.fileBytes) return FILE_MESSAGES.tooLarge
  return size === 0 ? FILE_MESSAGES.empty : undefined
}

/** Resolves to whether the file was stored. */
export async function startUpload(leadId: string, file: PickedFile): Promise<boolean> {
  const problem = refusalOf(file)
  const stage = problem ? 'refused' : 'waiting'
  const upload: Upload = { id: newId(), leadId, file, stage, percent: 0, problem, cancel: new AbortController() }
  useAll.setState(({ uploads }) => ({ uploads: [...uploads, upload] }))
  return !problem && sendUpload(upload)
}

export async function sendUpload(upload: Upload): Promise<boolean> {
  const { id, leadId, cancel } = upload
  update(id, { stage: 'waiting', percent: 0, problem: undefined })
  try {
    await inTurn(async () => cancel.signal.aborted || transfer(upload))
  } catch (error) {
    // It may have been cancelled just as the server stored it.
    if (cancel.signal.aborted) void deleteAttachment({ path: { id } }).catch(() => undefined)
    else reportFailure(upload, error)
    return false
  }
  if (cancel.signal.aborted) return false
  update(id, { stage: 'done', percent: 100 })
  setTimeout(() => dropUpload(upload), DONE_SHOWN_MS)
  completionHaptic()
  void queryClient.invalidateQueries({ queryKey: keys.attachments(leadId) })
  return true
}

function transfer({ id, leadId, file, cancel }: Upload): Promise<void> {
  update(id, { stage: 'sending' })
  return withAccessToken(async (token) => {
    const { status, body } = await file
      .post(`${BACKEND_URL}/leads/${leadId}/attachments`, {
        headers: { Authorization: `Bearer ${token}` },
        fields: { id, file_name: file.name },
        signal: cancel.signal,
        // The last percent is the server's word that the file is stored.
        onProgress: (share) => update(id, { percent: Math.min(99, Math.floor(share * 100) || 0) }),
      })
      .catch(() => Promise.reject(noAnswer(false)))
    // A Wi-Fi login page answers 200 too, but not with this id.
    if (status >= 300 || !body.includes(id)) throw problemFrom(status, body)
  })
}

function reportFailure({ id, leadId, file }: Upload, error: unknown): void {
  const refused = (['too_large', 'file_type', 'invalid', 'not_found'] as const).some((code) => hasCode(error, code))
  update(id, { stage: refused ? 'refused' : 'failed', problem: messageOf(error) })
  if (
    queryClient
      .getQueryCache()
      .find({ queryKey: keys.attachments(leadId) })
      ?.isActive()
  )
    return
  showToast(`${file.name} was not uploaded`, {
    label: 'Show',
    onPress: () => router.navigate(leadHref(leadId, { tab: 'files' })),
  })
}
