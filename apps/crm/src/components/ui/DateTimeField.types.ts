import type { FieldProps } from './Field'

export interface DateTimeFieldProps extends FieldProps {
  /** An ISO 8601 instant, shown in the device's zone. Null while what is typed in a browser is incomplete. */
  value: string | null
  onChange: (value: string | null) => void
}
