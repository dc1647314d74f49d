import { type ReactNode, useId } from 'react'
import { Field, type FieldProps } from './Field'
import { TextBox, type TextBoxProps } from './TextBox'

export function TextField({ label, error, hint, ...box }: FieldProps & TextBoxProps): ReactNode {
  const noteId = useId()
  const note = error || hint
  return (
    <Field label={label} error={error} hint={hint} noteId={noteId}>
      <TextBox
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        invalid={Boolean(error)}
        {...box}
      />
    </Field>
  )
}
