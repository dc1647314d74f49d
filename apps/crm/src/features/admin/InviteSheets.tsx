import { newMember, type Role } from '@leadcrm/contract/accounts'
import { setStringAsync } from 'expo-clipboard'
import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import { type ReactNode, useState } from 'react'
import { Controller } from 'react-hook-form'
import { inviteMember } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { ChipGroup } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import { Sheet } from '@/components/ui/Sheet'
import { TextField } from '@/components/ui/TextField'
import { FormSheet } from './FormSheet'

export const ROLE_LABELS: Record<Role, string> = { member: 'Member', owner: 'Owner' }
const ROLES = (['member', 'owner'] as const).map((value) => ({ value, label: ROLE_LABELS[value] }))

export interface InviteLink {
  name: string
  url: string
}

export function InviteForm({
  onInvited,
  onClose,
}: {
  onInvited: (link: InviteLink) => void
  onClose: () => void
}): ReactNode {
  return (
    <FormSheet
      title="Invite a member"
      saveLabel="Create link"
      schema={newMember}
      start={{ name: '', email: '', role: 'member' }}
      fields={[
        { name: 'name', label: 'Name' },
        {
          name: 'email',
          label: 'Email',
          inputMode: 'email',
          hint: 'If it has a login already, ask your chat service to add it.',
        },
      ]}
      more={(control) => (
        <Field label="Role" hint="Owners can also manage websites and members.">
          <Controller
            control={control}
            name="role"
            render={({ field }) => (
              <ChipGroup label="Role" choices={ROLES} value={field.value} onChange={field.onChange} />
            )}
          />
        </Field>
      )}
      save={(body) => inviteMember({ body })}
      onSaved={({ invite_url }, { name }) => onInvited({ name, url: invite_url })}
      onClose={onClose}
    />
  )
}

export function InviteLinkSheet({ link, onClose }: { link: InviteLink; onClose: () => void }): ReactNode {
  const [copied, setCopied] = useState(false)
  const footer = (
    <>
      <Button label="Done" onPress={onClose} />
      <Button
        variant="primary"
        icon={copied ? Check : Copy}
        label={copied ? 'Copied' : 'Copy link'}
        onPress={() => setStringAsync(link.url).then(setCopied)}
      />
    </>
  )
  return (
    <Sheet open title={`Send this link to ${link.name}`} onClose={onClose} footer={footer}>
      <TextField
        label="Invite link"
        hint="No email is sent. The link works once, for 72 hours, and whoever opens it sets the password."
        readOnly
        selectTextOnFocus
        value={link.url}
      />
    </Sheet>
  )
}
