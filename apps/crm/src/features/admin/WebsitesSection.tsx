import { newWebsite, type Website, websitePatch } from '@leadcrm/contract/accounts'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { Controller } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useWebsites } from '@/api/account-queries'
import { createWebsite, updateWebsite } from '@/api/generated'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Button } from '@/components/ui/Button'
import { Fact, Section } from '@/components/ui/Section'
import { Toggle } from '@/components/ui/Toggle'
import { Txt } from '@/components/ui/Txt'
import { FormSheet } from './FormSheet'

export function WebsitesSection(): ReactNode {
  const query = useWebsites()
  const [editing, setEditing] = useState<Website | 'new'>()
  const close = (): void => setEditing(undefined)
  return (
    <Section title="Websites">
      {query.data?.map((website) => (
        <Fact
          key={website.id}
          main={website.label}
          detail={website.active ? website.domain : `${website.domain} · Deactivated`}
        >
          <Button variant="plain" label="Edit" onPress={() => setEditing(website)} />
        </Fact>
      )) ?? <QueryFallback query={query} />}
      <Button icon={Plus} label="Add website" frameStyle={styles.add} onPress={() => setEditing('new')} />
      {editing === 'new' ? (
        <FormSheet
          title="Add a website"
          saveLabel="Add"
          schema={newWebsite}
          start={{ domain: '', label: '' }}
          fields={[
            { name: 'domain', label: 'Domain', inputMode: 'url' },
            { name: 'label', label: 'Label', hint: 'Its name in the app. Left empty, the domain is used.' },
          ]}
          save={(body) => createWebsite({ body })}
          onSaved={close}
          onClose={close}
        />
      ) : (
        editing && <EditWebsite website={editing} onClose={close} />
      )}
    </Section>
  )
}

function EditWebsite({ website, onClose }: { website: Website; onClose: () => void }): ReactNode {
  const { id, domain, label, active } = website
  return (
    <FormSheet
      title={domain}
      saveLabel="Save"
      schema={websitePatch}
      start={{ label, active }}
      fields={[{ name: 'label', label: 'Label' }]}
      more={(control) => (
        <>
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <Toggle
                label="Active"
                hint="When off, it is not offered for leads that you add. Its leads stay, and any from the chat service still arrive."
                value={Boolean(field.value)}
                onChange={field.onChange}
              />
            )}
          />
          <Txt selectable variant="caption" tone="secondary">
            Its id, for your chat service: {id}
          </Txt>
        </>
      )}
      save={(body) => updateWebsite({ path: { id }, body })}
      onSaved={onClose}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start' } })
