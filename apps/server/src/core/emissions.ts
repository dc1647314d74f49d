import type { ServerEvents, SyncKind } from '@leadcrm/contract/realtime'

export const rooms = {
  account: (id: string): string => `account:${id}`,
  user: (id: string): string => `user:${id}`,
  session: (id: string): string => `session:${id}`,
}

type SocketEvent = {
  [Name in keyof ServerEvents]: { event: Name; payload: Parameters<ServerEvents[Name]>[0] }
}[keyof ServerEvents]

/** What a transaction owes to the sockets in a room: an event, or closing them. */
export type Emission = { room: string } & (SocketEvent | { event: 'disconnect' })

export function syncNotice(room: string, kind: SyncKind, leadId: string | null = null): Emission {
  return { room, event: 'sync', payload: { kind, lead_id: leadId } }
}
