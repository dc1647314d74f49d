import { createQueue } from '@/platform/turns'
import { userStorage } from '@/platform/user-storage'

/** A lead's id and the highest `arrival` that has been on screen, the most recently read last. */
type Marks = [leadId: string, arrival: number][]

const NAME = 'seen-messages'
const REMEMBERED_CHATS = 1000
const inTurn = createQueue()

async function readMarks(): Promise<Map<string, number>> {
  return new Map(await userStorage.read<Marks>(NAME))
}

/** Null for a chat that was never read on this device. Storage that fails costs only the divider. */
export function readSeenMark(leadId: string): Promise<number | null> {
  return inTurn(async () => (await readMarks()).get(leadId) ?? null).catch(() => null)
}

export function raiseSeenMark(leadId: string, arrival: number): void {
  inTurn(async () => {
    const marks = await readMarks()
    if (arrival <= (marks.get(leadId) ?? 0)) return
    marks.delete(leadId)
    await userStorage.write(NAME, [...marks.set(leadId, arrival)].slice(-REMEMBERED_CHATS))
  }).catch(() => undefined)
}
