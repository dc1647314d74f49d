import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Txt } from '@/components/ui/Txt'
import { radius, size, space } from '@/theme/tokens'
import { themedStyles } from '@/theme/use-theme'
import { formatSize } from './file-facts'
import { dropUpload, sendUpload, type Upload, useUploads } from './uploads'

/** This lead's uploads that are under way, or did not arrive. */
export function UploadRows({ leadId }: { leadId: string }): ReactNode {
  return useUploads(leadId).map((upload) => <UploadRow key={upload.id} upload={upload} />)
}

function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const styles = useStyles()
  const online = useCanSave()
  const { file, stage, percent, problem } = upload
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <View style={styles.line}>
          <Txt variant="secondary" weight="medium" numberOfLines={1} style={styles.name}>
            {file.name}
          </Txt>
          <Txt variant="caption" tone="secondary" tabular>
            {problem ? formatSize(file.size) : stage === 'waiting' ? 'Waiting' : `${percent}%`}
          </Txt>
        </View>
        {problem ? (
          <Txt role="alert" variant="secondary" tone="danger">
            {problem}
          </Txt>
        ) : (
          <View role="progressbar" accessible aria-label={file.name} aria-valuenow={percent} style={styles.track}>
            <View style={[styles.sent, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
      {stage === 'failed' && (
        <Button variant="plain" label="Retry" disabled={!online} onPress={() => sendUpload(upload)} />
      )}
      {stage === 'done' ? (
        <View style={styles.tick}>
          <Icon glyph={Check} tone="success" label="Uploaded" />
        </View>
      ) : (
        <IconButton
          icon={X}
          label={`${problem ? 'Dismiss' : 'Cancel'} ${file.name}`}
          onPress={() => dropUpload(upload)}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: {
    maxWidth: size.reading,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, gap: 6, paddingVertical: 12, paddingRight: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  track: { height: space.xs, borderRadius: radius.full, backgroundColor: colors.hairline, overflow: 'hidden' },
  sent: { height: '100%', backgroundColor: colors.text },
  tick: { width: size.target, alignItems: 'center' },
}))
