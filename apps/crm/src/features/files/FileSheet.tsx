import type { Attachment } from '@leadcrm/contract/attachments'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { type ReactNode, useState } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { useCanSave } from '@/api/connection'
import { deleteAttachment } from '@/api/generated'
import { messageOf } from '@/api/problem'
import { keys } from '@/api/query-keys'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { Txt } from '@/components/ui/Txt'
import { formatMoment } from '@/lib/time'
import { useNow } from '@/lib/use-now'
import { deviceFiles } from '@/platform/files'
import { useWide } from '@/theme/use-theme'
import { onServer, typeAndSize } from './file-facts'

/** One file. It asks about deleting in place, since iOS cannot show one sheet while another is leaving. */
export function FileSheet({ file, onClose }: { file: Attachment; onClose: () => void }): ReactNode {
  const client = useQueryClient()
  const now = useNow()
  const grow = !useWide()
  const disabled = !useCanSave()
  const [asking, setAsking] = useState(false)
  const url = onServer(file.url)
  const open = useMutation({ mutationFn: () => deviceFiles.open({ ...file, url }) })
  const remove = useMutation({
    mutationFn: () => deleteAttachment({ path: { id: file.id } }),
    // The sheet closes when its file has left the list.
    onSettled: () => client.invalidateQueries({ queryKey: keys.attachments(file.lead_id) }),
  })

  if (asking) {
    const footer = (
      <>
        <Button key="keep" label="Keep" grow={grow} onPress={() => setAsking(false)} />
        <Button
          key="confirm"
          label="Delete"
          variant="danger"
          {...{ grow, disabled }}
          busy={remove.isPending}
          onPress={() => remove.mutate()}
        />
      </>
    )
    return (
      <Sheet open title="Delete this file?" onClose={onClose} footer={footer}>
        <Txt tone="secondary">This removes {file.file_name} for everyone. It cannot be undone.</Txt>
        {remove.error && <Banner tone="danger" title={`Not deleted. ${messageOf(remove.error)}`} />}
      </Sheet>
    )
  }

  const footer = (
    <>
      <Button label="Delete" tone="danger" {...{ grow, disabled }} onPress={() => setAsking(true)} />
      <Button
        label={Platform.OS === 'web' ? 'Download' : 'Open'}
        variant="primary"
        {...{ grow, disabled }}
        busy={open.isPending}
        onPress={() => open.mutate()}
      />
    </>
  )
  return (
    <Sheet open title={file.file_name} onClose={onClose} footer={footer}>
      {file.thumbnail_url && (
        <Image
          accessibilityLabel={file.file_name}
          source={{ uri: url, cacheKey: file.id }}
          contentFit="contain"
          style={styles.picture}
        />
      )}
      <Txt variant="secondary" tone="secondary">
        {typeAndSize(file)} · {file.uploader_name} · {formatMoment(file.created_at, now)}
      </Txt>
      {disabled && <Banner title="Files can’t be opened or deleted while offline" />}
      {open.error && <Banner tone="danger" title="The file could not be opened. Try again." />}
    </Sheet>
  )
}

const styles = StyleSheet.create({ picture: { width: '100%', aspectRatio: 4 / 3 } })
