import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { type Control, type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form'
import type { z } from 'zod'
import { useCanSave } from '@/api/connection'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { EntryField, EntryProblem } from '@/features/session/EntryField'
import { useAdminChange } from './use-admin-change'

interface FormSheetProps<Values extends FieldValues, Checked, Result> {
  title: string
  saveLabel: string
  /** The server's own rules for this change. */
  schema: z.ZodType<Checked, Values>
  start: DefaultValues<Values>
  fields: { name: Path<Values>; label: string; hint?: string; inputMode?: 'email' | 'url' }[]
  /** Anything that is no text field. */
  more?: (control: Control<Values>) => ReactNode
  save: (values: Checked) => Promise<Result>
  onSaved: (result: Result, values: Checked) => void
  onClose: () => void
}

/** A short form. It stays open, with what was typed, until the server has accepted it. */
export function FormSheet<Values extends FieldValues, Checked extends FieldValues, Result>({
  title,
  saveLabel,
  schema,
  start,
  fields,
  more,
  save,
  onSaved,
  onClose,
}: FormSheetProps<Values, Checked, Result>): ReactNode {
  const online = useCanSave()
  const form = useForm<Values, unknown, Checked>({ resolver: zodResolver(schema), defaultValues: start })
  const control = form.control as unknown as Control<Values>
  const change = useAdminChange(save)

  const send = (values: Checked): void =>
    change.mutate(values, {
      onSuccess: (result) => onSaved(result, values),
      onError: (problem) => {
        for (const { name } of fields) {
          const message = problem.fields?.[name]
          if (message) form.setError(name, { message }, { shouldFocus: true })
        }
      },
    })
  const submit = (): void => {
    if (online && !change.isPending) void form.handleSubmit(send)()
  }

  const footer = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button label={saveLabel} variant="primary" disabled={!online} busy={change.isPending} onPress={submit} />
    </>
  )
  return (
    <Sheet open title={title} onClose={onClose} footer={footer}>
      {fields.map((field, index) => (
        <EntryField key={field.name} {...field} control={control} autoFocus={index === 0} onSubmitEditing={submit} />
      ))}
      {more?.(control)}
      {!online && <Banner title="You can't save while offline" />}
      {!fields.some(({ name }) => change.error?.fields?.[name]) && <EntryProblem problem={change.error} />}
    </Sheet>
  )
}
