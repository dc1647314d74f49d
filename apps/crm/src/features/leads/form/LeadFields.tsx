import type { Website } from '@leadcrm/contract/accounts'
import { type EditableField, FIELD_LABELS, LEAD_STATUSES, STATUS_LABELS } from '@leadcrm/contract/leads'
import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { type Choice, ChipGroup } from '@/components/ui/Chip'
import { Field } from '@/components/ui/Field'
import type { TextBoxProps } from '@/components/ui/TextBox'
import { TextField } from '@/components/ui/TextField'
import { Txt } from '@/components/ui/Txt'
import { currencySign } from '@/lib/money'
import type { FormValues } from './form-values'

const STATUS_CHOICES = LEAD_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }))

interface LeadFieldsProps {
  control: Control<FormValues>
  websites: Website[]
  currency: string
  autoFocus: boolean
  /** While saving, when anything more that was typed would be lost. */
  readOnly: boolean
  /** Enter in a single-line field. */
  onEnter?: () => void
}

export function LeadFields({ control, websites, currency, autoFocus, readOnly, onEnter }: LeadFieldsProps): ReactNode {
  // These are someone else's details, so the device should not offer its owner's.
  const line = { control, readOnly, autoComplete: 'off', autoCorrect: false, onSubmitEditing: onEnter } as const
  return (
    <>
      <TypedField {...line} name="name" autoCapitalize="words" autoFocus={autoFocus} />
      <TypedField {...line} name="email" inputMode="email" autoCapitalize="none" />
      <TypedField {...line} name="phone" inputMode="tel" rechecks="email" />
      <TypedField {...line} name="company" autoCapitalize="words" />
      <ChosenField
        control={control}
        name="website_id"
        hint={
          websites.length === 0 ? 'No website is active. An owner can add one under Account, in a browser.' : undefined
        }
        choices={websites.map(({ id, label }) => ({ value: id, label }))}
      />
      <ChosenField control={control} name="status" choices={STATUS_CHOICES} />
      <TypedField
        {...line}
        name="value_cents"
        label="Estimated value"
        inputMode="decimal"
        leading={<Txt tone="secondary">{currencySign(currency)}</Txt>}
      />
      <TypedField control={control} name="details" readOnly={readOnly} multiline />
    </>
  )
}

interface Wired {
  control: Control<FormValues>
  name: EditableField
}

/** `rechecks` names another field whose error this one can put right. */
function TypedField({
  control,
  name,
  label = FIELD_LABELS[name],
  rechecks,
  ...box
}: Wired & TextBoxProps & { label?: string; rechecks?: EditableField }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: rechecks } })
  return (
    <TextField
      {...box}
      ref={ref}
      label={label}
      error={error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}

function ChosenField({
  control,
  name,
  choices,
  hint,
}: Wired & { choices: Choice<string>[]; hint?: string }): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={FIELD_LABELS[name]} hint={hint} error={hint ? undefined : fieldState.error?.message}>
      <ChipGroup label={FIELD_LABELS[name]} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  )
}
