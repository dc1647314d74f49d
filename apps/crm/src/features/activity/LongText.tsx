import { type ComponentProps, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { LinkedText } from '@/components/common/LinkedText'
import { Button } from '@/components/ui/Button'
import { space } from '@/theme/tokens'

const FOLDED_LINES = 6
const LONG_FROM = { characters: 600, lines: 10 }

/** Text that is folded when it would push the rest of the history off the screen. */
export function LongText({ unfolded, ...text }: ComponentProps<typeof LinkedText> & { unfolded?: boolean }): ReactNode {
  // Remembered by its text, since the list reuses this component for other entries.
  const [toggled, setToggled] = useState<string | null>(null)
  const long = !unfolded && (text.text.length > LONG_FROM.characters || text.text.split('\n').length > LONG_FROM.lines)
  const folded = long && toggled !== text.text
  return (
    <>
      <LinkedText selectable numberOfLines={folded ? FOLDED_LINES : undefined} {...text} />
      {long && (
        <Button
          variant="plain"
          label={folded ? 'Show more' : 'Show less'}
          aria-expanded={!folded}
          onPress={() => setToggled(folded ? text.text : null)}
          frameStyle={styles.toggle}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginLeft: -space.sm } })
