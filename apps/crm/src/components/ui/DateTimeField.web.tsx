import { lightFormat } from 'date-fns/lightFormat'
import { type ReactNode, useId } from 'react'
import { useColorScheme } from 'react-native'
import { radius, size } from '@/theme/tokens'
import { useColors, useTypeScale } from '@/theme/use-theme'
import type { DateTimeFieldProps } from './DateTimeField.types'
import { Field } from './Field'

/** The browser's own date and time input, with its calendar, its keyboard and the user's locale. */
export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const colors = useColors()
  const { fontFamily, fontSize } = useTypeScale().input
  const scheme = useColorScheme()
  const noteId = useId()
  return (
    <Field {...field} noteId={noteId}>
      <input
        type="datetime-local"
        max="9999-12-31T00:00"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={field.error || field.hint ? noteId : undefined}
        value={value ? lightFormat(value, "yyyy-MM-dd'T'HH:mm") : ''}
        onChange={({ target }) => onChange(new Date(target.value).toJSON())}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: size.target,
          padding: '0 12px',
          border: `1px solid ${field.error ? colors.danger : colors.edge}`,
          borderRadius: radius.control,
          background: colors.content,
          color: colors.text,
          colorScheme: scheme === 'dark' ? 'dark' : 'light',
          fontFamily,
          fontSize,
        }}
      />
    </Field>
  )
}
