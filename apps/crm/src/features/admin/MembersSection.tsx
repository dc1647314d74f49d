import type { Member } from '@leadcrm/contract/accounts'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useMembers } from '@/api/account-queries'
import { removeMember, renewInvite } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { Fact, Section } from '@/components/ui/Section'
import { showToast } from '@/components/ui/Toast'
import { InviteForm, type InviteLink, InviteLinkSheet, ROLE_LABELS } from './InviteSheets'
import { useAdminChange } from './use-admin-change'

export function MembersSection({ myId }: { myId: string }): ReactNode {
  const query = useMembers()
  const [invite, setInvite] = useState<InviteLink | 'form'>()
  const [leaving, setLeaving] = useState<Member>()
  const renew = useAdminChange((user_id: string) => renewInvite({ path: { user_id } }))
  const canLeave = query.data?.some(({ user_id, role, invited }) => user_id !== myId && role === 'owner' && !invited)
  const closeInvite = (): void => setInvite(undefined)

  const newLink = ({ user_id, name }: Member): void =>
    renew.mutate(user_id, {
      onSuccess: ({ invite_url }) => setInvite({ name, url: invite_url }),
      onError: (problem) => showToast(messageOf(problem)),
    })

  return (
    <Section title="Members">
      {query.data?.map((member) => {
        const { user_id, name, email, role, invited } = member
        const mine = user_id === myId
        const detail = [email, ROLE_LABELS[role], invited && 'Not joined yet', mine && 'You']
          .filter(Boolean)
          .join(' · ')
        return (
          <Fact key={user_id} main={name} detail={detail}>
            {invited && (
              <Button variant="plain" label="New link" disabled={renew.isPending} onPress={() => newLink(member)} />
            )}
            {(!mine || canLeave) && (
              <Button variant="plain" tone="secondary" label="Remove" onPress={() => setLeaving(member)} />
            )}
          </Fact>
        )
      }) ?? <QueryFallback query={query} />}
      <Button icon={UserPlus} label="Invite member" frameStyle={styles.add} onPress={() => setInvite('form')} />
      {invite === 'form' ? (
        <InviteForm onInvited={setInvite} onClose={closeInvite} />
      ) : (
        invite && <InviteLinkSheet link={invite} onClose={closeInvite} />
      )}
      {leaving && (
        <RemoveMember member={leaving} mine={leaving.user_id === myId} onClose={() => setLeaving(undefined)} />
      )}
    </Section>
  )
}

function consequence({ invited }: Member, mine: boolean): string {
  if (mine)
    return 'You lose access at once, and your open tasks pass to another owner. Only your chat service can add you back.'
  if (invited) return 'Their invite link stops working, and any tasks that they were given pass to you.'
  return 'They lose access and alerts at once. Their notes stay, and their open tasks pass to you. Only your chat service can add them back.'
}

function RemoveMember({ member, mine, onClose }: { member: Member; mine: boolean; onClose: () => void }): ReactNode {
  const remove = useAdminChange((user_id: string) => removeMember({ path: { user_id } }))
  return (
    <ConfirmDialog
      open
      destructive
      title={`Remove ${mine ? 'yourself' : member.name}?`}
      message={consequence(member, mine)}
      confirmLabel="Remove"
      busy={remove.isPending}
      onConfirm={() =>
        remove.mutate(member.user_id, {
          onError: (problem) => showToast(`Not removed. ${messageOf(problem)}`),
          onSettled: onClose,
        })
      }
      onCancel={onClose}
    />
  )
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } })
