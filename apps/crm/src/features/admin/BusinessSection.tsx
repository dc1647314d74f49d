import { type Account, accountPatch } from '@leadcrm/contract/accounts'
import { type ReactNode, useState } from 'react'
import { updateAccount } from '@/api/generated'
import { Button } from '@/components/ui/Button'
import { Fact, Section } from '@/components/ui/Section'
import { FormSheet } from './FormSheet'
import { TimeZoneSheet } from './TimeZoneSheet'

export function BusinessSection({ account }: { account: Account }): ReactNode {
  const [editing, setEditing] = useState<'name' | 'timezone'>()
  const close = (): void => setEditing(undefined)
  const zone = account.timezone ?? 'UTC'
  return (
    <Section title="Business">
      <Fact main={account.name} detail="The account’s name">
        <Button variant="plain" label="Rename" onPress={() => setEditing('name')} />
      </Fact>
      <Fact main={zone.replaceAll('_', ' ')} detail="The time zone of reports, exports and times in chats">
        <Button variant="plain" label="Change" onPress={() => setEditing('timezone')} />
      </Fact>
      {editing === 'name' && (
        <FormSheet
          title="Rename the account"
          saveLabel="Save"
          schema={accountPatch}
          start={{ name: account.name }}
          fields={[{ name: 'name', label: 'Name' }]}
          save={(body) => updateAccount({ body })}
          onSaved={close}
          onClose={close}
        />
      )}
      {editing === 'timezone' && <TimeZoneSheet current={zone} onClose={close} />}
    </Section>
  )
}
