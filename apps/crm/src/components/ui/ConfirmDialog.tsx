import type { ReactNode } from 'react'
import { useWide } from '@/theme/use-theme'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Txt } from './Txt'

interface ConfirmDialogProps {
  open: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  busy?: boolean
  onConfirm: () => void
  onCancel: () => void
}

export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const grow = !useWide()
  return (
    <Sheet
      open={open}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={cancelLabel} grow={grow} onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            grow={grow}
            busy={busy}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Txt tone="secondary">{message}</Txt>
    </Sheet>
  )
}
