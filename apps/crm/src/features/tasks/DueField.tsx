import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { ChipGroup } from '@/components/ui/Chip'
import { DateTimeField } from '@/components/ui/DateTimeField'
import type { DateTimeFieldProps } from '@/components/ui/DateTimeField.types'
import { quickTimes } from './quick-times'

/** A due date and time, with the quick choices under it. */
export function DueField(field: Omit<DateTimeFieldProps, 'label'>): ReactNode {
  // Held from when the form opened, so that "In 1 hour" stays chosen as the minutes pass.
  const [choices] = useState(() => quickTimes(Date.now()).map(({ label, at }) => ({ label, value: at })))
  return (
    <View>
      <DateTimeField label="Due" {...field} />
      <ChipGroup label="Quick due times" choices={choices} value={field.value} onChange={field.onChange} />
    </View>
  )
}
