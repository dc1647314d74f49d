import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { KeyboardEvent, ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { SavingOffline } from '@/components/common/SavingOffline'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { Quote } from '@/features/activity/Quote'
import { space } from '@/theme/tokens'
import { useWide } from '@/theme/use-theme'
import type { FormDraft } from './drafts'
import type { DraftForm } from './use-draft-form'

interface FormSheetProps {
  title: string
  form: Omit<DraftForm<FormDraft>, 'change'>
  /** The button beside Save while there is nothing to discard. */
  cancelLabel?: string
  onSave: () => void
  children: ReactNode
}

/** The frame of the note, task and contact forms. Save stays above the keyboard, and Ctrl or Cmd+Enter presses it. */
export function FormSheet({ title, form, cancelLabel = 'Cancel', onSave, children }: FormSheetProps): ReactNode {
  const grow = !useWide()
  const online = useCanSave()
  const { failure, message, base } = form.draft
  const quoted = message?.text ?? base?.quote

  const onKeyDownCapture = (event: KeyboardEvent): void => {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return
    event.preventDefault()
    event.stopPropagation()
    onSave()
  }

  return (
    <Sheet
      open
      roomy
      title={title}
      onClose={form.close}
      footer={
        <>
          <Button
            label={form.unsaved ? 'Discard' : cancelLabel}
            grow={grow}
            disabled={form.saving}
            onPress={form.unsaved ? form.discard : form.close}
          />
          <Button label="Save" variant="primary" grow={grow} busy={form.saving} disabled={!online} onPress={onSave} />
        </>
      }
    >
      <View style={styles.fields} {...(Platform.OS === 'web' && ({ onKeyDownCapture } as object))}>
        <SavingOffline />
        {failure && online ? <Banner icon={CircleAlert} tone="danger" title="Not saved" message={failure} /> : null}
        {quoted ? <Quote text={quoted} /> : null}
        {children}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ fields: { gap: space.md } })
