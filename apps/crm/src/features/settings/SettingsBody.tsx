import type { Me, MePatch } from '@leadcrm/contract/accounts'
import LogOut from 'lucide-react-native/icons/log-out'
import { type ReactNode, useState } from 'react'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { Page } from '@/components/ui/Page'
import { Fact, Section } from '@/components/ui/Section'
import { Toggle } from '@/components/ui/Toggle'
import { Txt } from '@/components/ui/Txt'
import { themedStyles } from '@/theme/use-theme'

interface SettingsBodyProps {
  me: Me
  canSave: boolean
  canAdminister: boolean
  alertStatus: ReactNode
  onChange: (change: MePatch) => void
  onSignOut: () => void
}

export function SettingsBody({
  me,
  canSave,
  canAdminister,
  alertStatus,
  onChange,
  onSignOut,
}: SettingsBodyProps): ReactNode {
  const styles = useStyles()
  const [leaving, setLeaving] = useState(false)
  const { user, account, membership } = me
  return (
    <Page title="Settings" scroll>
      <Section title="Signed in as">
        <Fact main={user.name} detail={user.email} />
      </Section>
      <Section title="Account">
        <Fact main={account.name} detail={membership.role === 'owner' ? 'You are an owner' : 'You are a member'}>
          {canAdminister && <Button variant="plain" label="Manage" href="/account" />}
        </Fact>
      </Section>
      <Section title="Alerts on all your devices">
        <Toggle
          label="New leads"
          hint="From the chat service or a colleague"
          value={membership.push_new}
          disabled={!canSave}
          onChange={(push_new) => onChange({ push_new })}
        />
        <Toggle
          label="Lead updates"
          hint="New messages, edits, status changes, notes and files"
          value={membership.push_updated}
          disabled={!canSave}
          onChange={(push_updated) => onChange({ push_updated })}
        />
        {!canSave && (
          <Txt variant="secondary" tone="secondary">
            These can’t be changed while you are offline.
          </Txt>
        )}
      </Section>
      <Section title="This device">{alertStatus}</Section>
      <Button label="Sign out" icon={LogOut} frameStyle={styles.signOut} onPress={() => setLeaving(true)} />
      <ConfirmDialog
        open={leaving}
        title="Sign out?"
        message="Alerts and reminders stop on this device, and unsaved drafts are removed."
        confirmLabel="Sign out"
        onConfirm={onSignOut}
        onCancel={() => setLeaving(false)}
      />
    </Page>
  )
}

const useStyles = themedStyles((_colors, wide) => ({
  signOut: { alignSelf: wide ? 'flex-start' : 'stretch' },
}))
