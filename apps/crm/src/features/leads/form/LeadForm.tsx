import type { Lead } from '@leadcrm/contract/leads'
import { useIsFocused } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import PenLine from 'lucide-react-native/icons/pen-line'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { Platform, type ScrollView } from 'react-native'
import { useMe, useWebsites } from '@/api/account-queries'
import { useCanSave } from '@/api/connection'
import { SavingOffline } from '@/components/common/SavingOffline'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ConfirmDialog } from '@/components/ui/ConfirmDialog'
import { Page } from '@/components/ui/Page'
import { useHotkeys } from '@/lib/use-hotkeys'
import type { Draft } from '@/platform/drafts'
import { completionHaptic } from '@/theme/haptics'
import { useWide } from '@/theme/use-theme'
import { ConflictNotice } from './ConflictNotice'
import { LeadFields } from './LeadFields'
import { type Basis, type LeadDraft, useLeadDraft, useLeadForm } from './use-lead-form'

interface LeadFormProps {
  title: string
  /** Where the form begins when there is no draft. */
  fresh: Basis
  onSaved: (lead: Lead) => void
  onCancelled: () => void
}

export function LeadForm(props: LeadFormProps): ReactNode {
  const storage = useLeadDraft(props.fresh.base?.id)
  const currency = useMe().data?.account.currency
  if (!storage.ready || !currency) return <Page title={props.title} />
  return <LeadFormBody {...props} storage={storage} currency={currency} />
}

function LeadFormBody({
  title,
  fresh,
  storage,
  currency,
  onSaved,
  onCancelled,
}: LeadFormProps & { storage: Draft<LeadDraft>; currency: string }): ReactNode {
  const wide = useWide()
  const online = useCanSave()
  const scroller = useRef<ScrollView>(null)
  const [asking, setAsking] = useState(false)
  const websites = (useWebsites().data ?? []).filter(({ id, active }) => active || id === fresh.base?.website_id)
  const form = useLeadForm({
    fresh,
    storage,
    currency,
    onSaved: (lead) => {
      completionHaptic()
      onSaved(lead)
    },
  })
  const { setAside, failure } = form
  // Until the user has settled a conflict, saving would silently drop their changes.
  const canSave = online && !setAside

  const cancel = (): void => (form.hasUnsaved() ? setAsking(true) : onCancelled())
  useHotkeys({ Escape: cancel }, useIsFocused())
  useEffect(() => {
    if (setAside || failure || !online) scroller.current?.scrollTo({ y: 0, animated: false })
  }, [setAside, failure, online])

  return (
    <Page
      title={title}
      scroll
      scrollRef={scroller}
      footer={
        <>
          <Button label="Cancel" grow={!wide} onPress={cancel} />
          <Button
            label="Save"
            variant="primary"
            grow={!wide}
            busy={form.saving}
            disabled={!canSave}
            onPress={form.submit}
          />
        </>
      }
    >
      <SavingOffline />
      {failure && online && <Banner icon={CircleAlert} tone="danger" title="Not saved" message={failure} />}
      {setAside && <ConflictNotice mine={setAside} onReapply={form.reapply} onDrop={form.dropSetAside} />}
      {form.restored && !setAside && (
        <Banner
          icon={PenLine}
          title="Your unsaved draft is back"
          action={{ label: 'Start over', onPress: form.startOver }}
        />
      )}
      <LeadFields
        control={form.control}
        websites={websites}
        currency={currency}
        readOnly={form.saving}
        autoFocus={!fresh.base && !form.restored}
        onEnter={Platform.OS === 'web' && canSave && !form.saving ? form.submit : undefined}
      />
      <ConfirmDialog
        open={asking}
        destructive
        title="Discard your changes?"
        message="What you typed here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false)
          form.discard()
          onCancelled()
        }}
      />
    </Page>
  )
}
