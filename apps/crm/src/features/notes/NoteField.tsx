import { LIMITS } from '@leadcrm/contract/limits'
import { codePointLength } from '@leadcrm/contract/text'
import { type ReactNode, useState } from 'react'
import { Platform, useWindowDimensions } from 'react-native'
import type { FieldProps } from '@/components/ui/Field'
import type { TextBoxProps } from '@/components/ui/TextBox'
import { TextField } from '@/components/ui/TextField'

const COUNTED_FROM = LIMITS.noteLength - 500
/** Taller than this share of the screen, the field and Save would not both fit above a keyboard. */
const SHARE_OF_SCREEN = 0.25

interface NoteFieldProps extends Omit<FieldProps, 'hint'>, TextBoxProps {
  value: string
  minHeight?: number
}

/** Grows with its text. It has no `maxLength`, which would silently cut what is pasted. */
export function NoteField({ error, minHeight = 112, ...field }: NoteFieldProps): ReactNode {
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN
  // A phone's field grows by itself, and a browser's has to be told.
  const [height, setHeight] = useState<number>()
  // A browser would put the caret before text that is already there.
  const [atEnd] = useState({ start: field.value.length, end: field.value.length })
  const length = codePointLength(field.value.trim())
  const count = `${length.toLocaleString()} / ${LIMITS.noteLength.toLocaleString()}`
  const excess = length - LIMITS.noteLength
  return (
    <TextField
      {...field}
      multiline
      selection={Platform.OS === 'web' && field.autoFocus ? atEnd : undefined}
      error={excess > 0 ? `${count}. Too long to save: take out ${excess.toLocaleString()}.` : error}
      hint={length >= COUNTED_FROM ? count : undefined}
      onContentSizeChange={({ nativeEvent }) => Platform.OS === 'web' && setHeight(nativeEvent.contentSize.height)}
      style={{ minHeight, maxHeight, height }}
    />
  )
}
