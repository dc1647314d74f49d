import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { startOfMinute } from 'date-fns/startOfMinute'
import Calendar from 'lucide-react-native/icons/calendar'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { Keyboard, Platform, StyleSheet, View } from 'react-native'
import { formatClock, formatDay } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { size, space } from '@/theme/tokens'
import { Button } from './Button'
import type { DateTimeFieldProps } from './DateTimeField.types'
import { Field } from './Field'

/** The system's own picker: inline on iOS, and on Android a dialog each for the day and the time. */
export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const now = useNow()
  const shown = value ?? now
  const picker = {
    value: new Date(shown),
    onValueChange: (_event: unknown, picked: Date): void => onChange(startOfMinute(picked).toISOString()),
  }
  const dialog = (mode: 'date' | 'time', label: string): ReactNode => (
    <Button
      grow
      icon={mode === 'date' ? Calendar : Clock}
      label={label}
      aria-label={`${field.label} ${mode}: ${label}`}
      onPress={() => {
        Keyboard.dismiss()
        DateTimePickerAndroid.open({ ...picker, mode })
      }}
    />
  )
  return (
    <Field {...field}>
      <View style={styles.row}>
        {Platform.OS === 'android' ? (
          <>
            {dialog('date', formatDay(shown, now))}
            {dialog('time', formatClock(shown))}
          </>
        ) : (
          <DateTimePicker {...picker} mode="datetime" display="compact" accessibilityLabel={field.label} />
        )}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
})
