import { type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { radius, size, space } from '@/theme/tokens'
import { themedStyles, useColors, useTypeScale } from '@/theme/use-theme'

export interface TextBoxProps extends TextInputProps {
  invalid?: boolean
  /** Inside the box, before the text: an icon or a currency sign. */
  leading?: ReactNode
  /** Inside the box, after the text: usually an `IconButton`. */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

/** An input with no visible label; give it an `aria-label`. Forms use `TextField`. */
export function TextBox({ invalid, leading, trailing, style, onFocus, onBlur, ...input }: TextBoxProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const scale = useTypeScale()
  const [focused, setFocused] = useState(false)
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={colors.secondary}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          // A line height pushes single-line text off centre on iOS.
          input.multiline ? [scale.input, styles.multiline] : { ...scale.input, lineHeight: undefined },
          leading ? styles.afterLeading : null,
          style,
        ]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.content,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: wide ? 34 : size.target,
    paddingHorizontal: 12,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: 10, textAlignVertical: 'top' },
  leading: { paddingLeft: 12 },
  afterLeading: { paddingLeft: space.sm },
  trailing: { marginVertical: -space.sm },
}))
