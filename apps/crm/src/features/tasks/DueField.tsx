import type { ReactNode } from 'react'
import { View } from 'react-native'
import { DateTimeField } from '@/components/ui/DateTimeField'
import type { DateTimeFieldProps } from '@/components/ui/DateTimeField.types'
import { QuickTimeChips } from './QuickTimeChips'

/** A due date and time, with the quick choices under it. */
export function DueField(field: Omit<DateTimeFieldProps, 'label'>): ReactNode {
  return (
    <View>
      <DateTimeField label="Due" {...field} />
      <QuickTimeChips label="Quick due times" value={field.value} onChange={field.onChange} />
    </View>
  )
}
