import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Txt } from './Txt'

export interface FieldProps {
  label: string
  error?: string
  /** Shown under the control while there is no error. */
  hint?: string
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  const note = error || hint
  return (
    <View style={styles.field}>
      <Txt variant="secondary" weight="medium" tone="secondary">
        {label}
      </Txt>
      {children}
      {note ? (
        <Txt id={noteId} role={error ? 'alert' : undefined} variant="secondary" tone={error ? 'danger' : 'secondary'}>
          {note}
        </Txt>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({ field: { gap: 6 } })
