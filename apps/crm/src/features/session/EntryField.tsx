import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ComponentProps, ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { messageOf } from '@/api/problem'
import { Banner } from '@/components/ui/Banner'
import { TextField } from '@/components/ui/TextField'

interface EntryFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>
  name: Path<Values>
}

/** A field for an email or a password, which the keyboard must not correct. */
export function EntryField<Values extends FieldValues>({ control, name, ...text }: EntryFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <TextField
      {...text}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error?.message}
      autoCapitalize="none"
      autoCorrect={false}
    />
  )
}

export function EntryProblem({ problem }: { problem: Error | null }): ReactNode {
  return problem && <Banner icon={CircleAlert} tone="danger" title={messageOf(problem)} />
}
