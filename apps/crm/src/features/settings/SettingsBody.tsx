import type { Me, MePatch } from '@leadcrm/contract/accounts'
import LogOut from 'lucide-react-native/icons/log-out'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { Page } from '@/components/ui/Page'
import { Toggle } from '@/components/ui/Toggle'
import { Txt } from '@/components/ui/Txt'
import { space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'

interface SettingsBodyProps {
  me: Me
  canSave: boolean
  alertStatus: ReactNode
  onChange: (change: MePatch) => void
  onSignOut: () => void
}

export function SettingsBody({ me, canSave, alertStatus, onChange, onSignOut }: SettingsBodyProps): ReactNode {
  const styles = useStyles()
  const [leaving, setLeaving] = useState(false)
  const { user, account, membership } = me
  return (
    <Page title="Settings" scroll>
      <Group title="Signed in as">
        <Fact main={user.name} detail={user.email} />
      </Group>
      <Group title="Account">
        <Fact main={account.name} detail={membership.role === 'owner' ? 'You are an owner' : 'You are a member'} />
      </Group>
      <Group title="Alerts on all your devices">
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
      </Group>
      <Group title="This device">{alertStatus}</Group>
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

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      <Txt role="heading" aria-level={2} variant="secondary" weight="medium" tone="secondary">
        {title}
      </Txt>
      {children}
    </View>
  )
}

function Fact({ main, detail }: { main: string; detail: string }): ReactNode {
  return (
    <View>
      <Txt selectable>{main}</Txt>
      <Txt selectable variant="secondary" tone="secondary">
        {detail}
      </Txt>
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  group: { gap: space.sm, paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.hairline },
  signOut: { alignSelf: wide ? 'flex-start' : 'stretch' },
}))
