import type { Lead } from '@leadcrm/contract/leads'
import { useInfiniteQuery } from '@tanstack/react-query'
import Paperclip from 'lucide-react-native/icons/paperclip'
import Upload from 'lucide-react-native/icons/upload'
import { type ReactNode, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useCanSave } from '@/api/connection'
import { listAttachments } from '@/api/generated'
import { keys } from '@/api/query-keys'
import { MoreRows } from '@/components/common/MoreRows'
import { QueryFallback } from '@/components/common/QueryFallback'
import { Button } from '@/components/ui/Button'
import { BottomBar } from '@/components/ui/Page'
import { EmptyState } from '@/components/ui/States'
import { showToast } from '@/components/ui/Toast'
import { byCursor, rowsOf } from '@/lib/paging'
import { space } from '@/theme/tokens'
import { themedStyles, useWide } from '@/theme/use-theme'
import { FileSheet } from './FileSheet'
import { FileTile } from './FileTile'
import { UploadRows } from './UploadRows'
import { UploadSheet } from './UploadSheet'

/** A file's link is good for at least an hour. */
const RENEW_LINKS_MS = 30 * 60_000

export function FilesTab({ lead }: { lead: Lead }): ReactNode {
  const styles = useStyles()
  const wide = useWide()
  const online = useCanSave()
  const [uploading, setUploading] = useState(false)
  const [shownId, setShownId] = useState<string>()
  const query = useInfiniteQuery({
    ...byCursor,
    queryKey: keys.attachments(lead.id),
    queryFn: ({ pageParam }) => listAttachments({ path: { id: lead.id }, query: { cursor: pageParam } }),
    refetchInterval: RENEW_LINKS_MS,
  })
  const files = rowsOf(query.data)
  const shown = files.find(({ id }) => id === shownId)

  const upload = (
    <Button
      icon={Upload}
      label="Upload"
      grow={!wide}
      frameStyle={wide && styles.start}
      onPress={() => (online ? setUploading(true) : showToast("You can't upload while offline"))}
    />
  )

  return (
    <>
      <ScrollView contentContainerStyle={styles.column}>
        {wide && upload}
        {!uploading && <UploadRows leadId={lead.id} />}
        {!query.data ? (
          <QueryFallback query={query} />
        ) : files.length === 0 ? (
          <EmptyState icon={Paperclip} message="No files yet. Keep photos, quotes and contracts with this lead." />
        ) : (
          <View style={styles.grid}>
            {files.map((file) => (
              <FileTile key={file.id} file={file} onPress={() => setShownId(file.id)} />
            ))}
          </View>
        )}
        <MoreRows query={query} />
      </ScrollView>
      {!wide && <BottomBar>{upload}</BottomBar>}
      {uploading && <UploadSheet leadId={lead.id} onClose={() => setUploading(false)} />}
      {shown && <FileSheet key={shown.id} file={shown} onClose={() => setShownId(undefined)} />}
    </>
  )
}

const useStyles = themedStyles((_colors, wide) => ({
  column: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: wide ? space.lg : space.md,
    paddingVertical: wide ? 12 : space.md,
  },
  start: { alignSelf: 'flex-start' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, marginHorizontal: -space.sm },
}))
