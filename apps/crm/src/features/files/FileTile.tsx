import type { Attachment } from '@leadcrm/contract/attachments'
import { Image } from 'expo-image'
import FileImage from 'lucide-react-native/icons/file-image'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { type Glyph, Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Txt } from '@/components/ui/Txt'
import { radius, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { onServer, typeAndSize } from './file-facts'

function glyphOf({ kind, file_name }: Attachment): Glyph {
  if (kind === 'image') return FileImage
  return /\.xlsx?$/i.test(file_name) ? FileSpreadsheet : FileText
}

export function FileTile({ file, onPress }: { file: Attachment; onPress: () => void }): ReactNode {
  const styles = useStyles()
  return (
    <Tappable testID="file-tile" feedback="fade" onPress={onPress} frameStyle={styles.cell}>
      <View style={styles.face}>
        <Icon glyph={glyphOf(file)} size={28} />
        {file.thumbnail_url && (
          <Image
            testID="thumbnail"
            accessibilityLabel=""
            // The link changes every hour; the picture never does.
            source={{ uri: onServer(file.thumbnail_url), cacheKey: `${file.id} thumbnail` }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Txt variant="secondary" weight="medium" numberOfLines={1}>
        {file.file_name}
      </Txt>
      <Txt variant="caption" tone="secondary" tabular>
        {typeAndSize(file)}
      </Txt>
    </Tappable>
  )
}

const useStyles = themedStyles((colors, wide) => ({
  cell: { width: wide ? 168 : '50%', maxWidth: 220, justifyContent: 'flex-start', paddingHorizontal: space.sm },
  face: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
}))
